import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeConstraints } from '@/domain/exercise/filterExercises';
import { Chip } from '@/ui/Chip';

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
    <Chip
      key={constraint}
      role="checkbox"
      title={t(titleKey)}
      icon={value[constraint] ? Check : Plus}
      isSelected={value[constraint]}
      onPress={() => onChange({ ...value, [constraint]: !value[constraint] })}
    />
  ));
}
