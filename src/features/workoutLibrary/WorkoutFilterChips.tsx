import type { ReactElement } from 'react';

import { HomeConstraintChips } from '@/components/HomeConstraintChips';
import { TemplateTypeFilter } from '@/components/TemplateTypeFilter';
import type { WorkoutFilter } from '@/domain/library/libraryWorkouts';
import { levels } from '@/domain/library/workoutContent';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Flex';
import { ToggleChip } from '@/ui/ToggleChip';

interface WorkoutFilterChipsProps {
  value: WorkoutFilter;
  onChange: (value: WorkoutFilter) => void;
}

export function WorkoutFilterChips({ value, onChange }: WorkoutFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <TemplateTypeFilter value={value.type} onChange={(type) => onChange({ ...value, type })} />
      <ChipRow>
        <HomeConstraintChips value={value} onChange={onChange} />
        {levels.map((level) => (
          <ToggleChip
            key={level}
            title={t(`library.levels.${level}`)}
            value={level === value.level}
            onChange={(isSelected) => onChange({ ...value, level: isSelected ? level : null })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
