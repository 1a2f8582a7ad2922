import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { minTouchSize, radii, screenMargin, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` is one choice of several; `checkbox` toggles independently. */
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
}

export function Chip({
  title,
  isSelected,
  onPress,
  role = 'radio',
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="secondaryStrong" color={contentColor}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls to the screen edges. Its parent must have the screen margin as horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: minTouchSize, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  scrollRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -screenMargin },
  scrollRowContent: { gap: spacing.sm, paddingHorizontal: screenMargin },
}));
