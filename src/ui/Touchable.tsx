import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a name and a pressed state. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
