import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />;
});
