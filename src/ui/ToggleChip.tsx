import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from './Chip';

interface ToggleChipProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A filter that a second tap turns off. Its icon distinguishes it from a single-choice chip. */
export function ToggleChip({ title, value, onChange }: ToggleChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      title={title}
      icon={value ? Check : Plus}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
