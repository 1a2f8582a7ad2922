import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import { ExerciseProgress } from '@/components/ExerciseProgress';
import { ExerciseSteps } from '@/components/ExerciseSteps';
import { getExercise } from '@/domain/exercise/catalog';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { RootScreenProps } from '@/routes';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { AddToTemplateButton } from './AddToTemplateButton';
import { ExerciseTips } from './ExerciseTips';

/** Leaves room for the name and the first step on a small phone. */
const demoHeightFraction = 0.38;

export function ExerciseDetailScreen({ route }: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const { exerciseId } = route.params;
  const exercise = getExercise(exerciseId);
  const { t, language } = useTranslation();
  const isFocused = useIsFocused();
  const demoHeight = Math.round(useWindowDimensions().height * demoHeightFraction);
  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>
        <ExerciseDemo
          exerciseId={exerciseId}
          variant={isFocused ? 'large' : 'still'}
          style={{ height: demoHeight }}
        />
        <Row align="baseline" wraps style={styles.names}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
            {exercise.name[language]}
          </Text>
          <Text color="textMuted">{exercise.name[language === 'en' ? 'ko' : 'en']}</Text>
        </Row>
        <Row gap="sm" wraps>
          {exercise.muscles.map((muscle) => (
            <Tag key={muscle} title={t(`exercises.muscles.${muscle}`)} dotColor="accent" />
          ))}
          <Tag title={t(`workout.equipment.${exercise.equipment}`)} />
        </Row>
        <Card>
          <ExerciseSteps exerciseId={exerciseId} />
        </Card>
        <ExerciseTips exerciseId={exerciseId} />
        <ExerciseProgress exerciseId={exerciseId} />
      </ScreenScrollView>
      <ScreenFooter>
        <AddToTemplateButton exercise={exercise} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { columnGap: spacing.md }, name: { flexShrink: 1 } });
