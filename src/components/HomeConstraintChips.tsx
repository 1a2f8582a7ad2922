import type { ReactElement } from 'react';

import type { HomeConstraints } from '@/domain/exercise/filterExercises';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ToggleChip } from '@/ui/ToggleChip';

interface HomeConstraintChipsProps<Filter> {
  value: Filter;
  onChange: (value: Filter) => void;
}

const chips = [
  { constraint: 'excludesEquipment', titleKey: 'workout.equipment.none' },
  { constraint: 'excludesJumping', titleKey: 'workout.noJumping' },
] as const;

/** The "No equipment" and "No jumping" toggles of a `ChipRow`. */
export function HomeConstraintChips<Filter extends HomeConstraints>({
  value,
  onChange,
}: HomeConstraintChipsProps<Filter>): ReactElement[] {
  const { t } = useTranslation();
  return chips.map(({ constraint, titleKey }) => (
    <ToggleChip
      key={constraint}
      title={t(titleKey)}
      value={value[constraint]}
      onChange={(isSelected) => onChange({ ...value, [constraint]: isSelected })}
    />
  ));
}
