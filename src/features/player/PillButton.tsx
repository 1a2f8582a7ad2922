import type { ReactElement } from 'react';

import type { ButtonProps } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { createThemedStyles } from '@/ui/theme';
import { minTouchSize, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { PlayerText } from './PlayerText';

type PillButtonProps = Pick<
  ButtonProps,
  'title' | 'label' | 'icon' | 'isDisabled' | 'onPress' | 'style'
>;

/** A narrow button that stays one line high at any font scale. */
export function PillButton({
  title,
  label = title,
  icon,
  isDisabled,
  onPress,
  style,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={label === title ? undefined : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon icon={icon} size={16} />}
      <PlayerText variant="action" numberOfLines={1} style={styles.title}>
        {title}
      </PlayerText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: minTouchSize,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  disabled: { opacity: 0.5 },
  title: { flexShrink: 1 },
}));
