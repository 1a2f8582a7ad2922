import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import type { Exercise, ExerciseId } from '@/domain/exercise/exercise';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface ExerciseOptionProps {
  exercise: Exercise;
  /** The one-based position in the selection, or 0 if unselected. Omit it for a plain button. */
  selectionNumber?: number;
  isPlaying: boolean;
  onPress: (exerciseId: ExerciseId) => void;
}

export const ExerciseOption = memo(function ExerciseOption({
  exercise,
  selectionNumber,
  isPlaying,
  onPress,
}: ExerciseOptionProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const name = exercise.name[language];
  const details = joinDetails(
    exercise.muscles.map((muscle) => t(`exercises.muscles.${muscle}`)).join(', '),
    exercise.equipment === 'none' ? null : t(`workout.equipment.${exercise.equipment}`),
  );
  const isCheckbox = selectionNumber !== undefined;
  const isSelected = isCheckbox && selectionNumber > 0;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      label={name}
      accessibilityHint={details}
      aria-checked={isCheckbox ? isSelected : undefined}
      onPress={() => onPress(exercise.id)}
      style={styles.option}
    >
      <ExerciseDemo
        exerciseId={exercise.id}
        variant={isPlaying ? 'small' : 'still'}
        style={styles.demo}
      />
      <Column flex={1}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary" color="textMuted">
          {details}
        </Text>
      </Column>
      {isCheckbox && (
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          <Text variant="secondaryStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {isSelected ? selectionNumber : null}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  demo: { width: 68, height: 68, borderRadius: radii.tile },
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: radii.full,
  },
  selectedBadge: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
