import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import type { Exercise } from '@/domain/exercise/exercise';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { TouchableCard } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { radii, spacing } from '@/ui/tokens';

/** Half of the gap between two cards. */
export const cardMargin = spacing.md / 2;
const maxMuscleCount = 2;

interface ExerciseCardProps {
  exercise: Exercise;
  isPlaying: boolean;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  isPlaying,
}: ExerciseCardProps): ReactElement {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const name = exercise.name[language];
  const muscles = joinDetails(
    ...exercise.muscles.slice(0, maxMuscleCount).map((muscle) => t(`exercises.muscles.${muscle}`)),
  );
  return (
    <TouchableCard
      label={name}
      accessibilityHint={muscles}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      style={styles.card}
    >
      <ExerciseDemo
        exerciseId={exercise.id}
        variant={isPlaying ? 'small' : 'still'}
        style={styles.demo}
      />
      <Column style={styles.caption}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="secondary" color="textMuted">
          {muscles}
        </Text>
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, margin: cardMargin, padding: 6 },
  demo: { width: '100%', aspectRatio: 1, borderRadius: radii.tile },
  caption: { padding: spacing.sm },
});
