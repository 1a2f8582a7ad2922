import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useButtonColors, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { minTouchSize, radii } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The diameter. */
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const iconSizeRatio = 0.45;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = minTouchSize,
  isIconFilled,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { backgroundColor, contentColor } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * iconSizeRatio)}
        color={contentColor}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.5 },
});
