import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import { radii, type ColorName } from './tokens';

export function Dot({ color, size = 8 }: { color: ColorName; size?: number }): ReactElement {
  const backgroundColor = useColors()[color];
  return <View style={{ width: size, height: size, borderRadius: radii.full, backgroundColor }} />;
}
