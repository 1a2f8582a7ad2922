import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useButtonColors, type ButtonVariant } from '@/ui/buttonColors';
import { Icon } from '@/ui/Icon';
import { radii, spacing } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

import { PlayerText } from '../PlayerText';

export const transportControlSize = 64;

interface WideButtonProps extends TouchableProps {
  icon: LucideIcon;
  variant: ButtonVariant;
}

/** A full-width transport control that shows its `label`. */
export function WideButton({
  icon,
  variant,
  style,
  ...touchableProps
}: WideButtonProps): ReactElement {
  const { backgroundColor, contentColor } = useButtonColors(
    variant,
    touchableProps.disabled ?? false,
  );
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      <Icon icon={icon} size={22} color={contentColor} />
      <PlayerText variant="heading" color={contentColor}>
        {touchableProps.label}
      </PlayerText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: transportControlSize,
    borderRadius: radii.full,
  },
});
