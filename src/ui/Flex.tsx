import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({
  gap,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  wraps = false,
  style,
  ...flexProps
}: FlexProps & { wraps?: boolean }): ReactElement {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...flexProps}
    />
  );
}
