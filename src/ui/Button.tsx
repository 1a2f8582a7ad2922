import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useButtonColors, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { minTouchSize, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface ButtonProps {
  title: string;
  /** The accessible name, where `title` alone is ambiguous. */
  label?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, contentColor } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        variant === 'link' && styles.link,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={contentColor} isFilled={isIconFilled} />}
      <Text
        variant={size === 'small' ? 'action' : 'rowTitle'}
        color={contentColor}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: minTouchSize,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  regular: { minHeight: 56 },
  small: { minHeight: minTouchSize },
  link: { paddingHorizontal: 0 },
  title: { flexShrink: 1 },
});
