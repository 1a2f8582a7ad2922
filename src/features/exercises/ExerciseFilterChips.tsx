import type { ReactElement } from 'react';

import { HomeConstraintChips } from '@/components/HomeConstraintChips';
import { bodyAreas } from '@/domain/exercise/exercise';
import { filterExercises, type ExerciseFilter } from '@/domain/exercise/filterExercises';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column } from '@/ui/Flex';

interface ExerciseFilterChipsProps {
  value: ExerciseFilter;
  onChange: (value: ExerciseFilter) => void;
}

/** The parent must have the screen margin as horizontal padding. */
export function ExerciseFilterChips({ value, onChange }: ExerciseFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const allAreasTitle = t('exercises.allAreas', {
    count: filterExercises({ ...value, bodyArea: null }).length,
  });
  return (
    <Column>
      <ChipRow>
        {[null, ...bodyAreas].map((bodyArea) => (
          <Chip
            key={bodyArea}
            title={bodyArea === null ? allAreasTitle : t(`workout.bodyAreas.${bodyArea}`)}
            isSelected={bodyArea === value.bodyArea}
            onPress={() => onChange({ ...value, bodyArea })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <HomeConstraintChips value={value} onChange={onChange} />
      </ChipRow>
    </Column>
  );
}
