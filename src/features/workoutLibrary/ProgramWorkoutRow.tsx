import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/ExerciseDemo';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { BundledWorkout } from '@/domain/library/workoutContent';
import type { Segment } from '@/domain/template/segment';
import { listExerciseIds } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';
import { useIsTextEnlarged } from '@/ui/useIsTextEnlarged';

import { useWorkoutDefinition } from './useWorkoutDefinition';

const thumbnailSize = 42;

interface WorkoutPreviewProps {
  exerciseIds: ExerciseId[];
  segments: Segment[];
}

function WorkoutPreview({ exerciseIds, segments }: WorkoutPreviewProps): ReactElement {
  if (exerciseIds.length === 0) {
    return (
      <View style={styles.profile}>
        <WorkoutProfile segments={segments} height={32} maxBarCount={24} />
      </View>
    );
  }
  return (
    <Row gap="xs">
      {exerciseIds.slice(0, 2).map((exerciseId) => (
        <ExerciseThumbnail key={exerciseId} exerciseId={exerciseId} size={thumbnailSize} />
      ))}
    </Row>
  );
}

interface ProgramWorkoutRowProps {
  workout: BundledWorkout;
  occurrenceCount: number;
  onPress: (workout: BundledWorkout) => void;
}

export function ProgramWorkoutRow({
  workout,
  occurrenceCount,
  onPress,
}: ProgramWorkoutRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextEnlarged = useIsTextEnlarged();
  const definition = useWorkoutDefinition(workout);
  const { segments, durationText } = useTemplateSummary(definition);
  return (
    <ListRow
      title={definition.name}
      titleVariant="action"
      subtitle={joinDetails(
        durationText,
        occurrenceCount > 1 ? t('programs.timesPerWeek', { count: occurrenceCount }) : null,
      )}
      leading={
        !isTextEnlarged && (
          <WorkoutPreview exerciseIds={listExerciseIds(definition)} segments={segments} />
        )
      }
      onPress={() => onPress(workout)}
    />
  );
}

const styles = StyleSheet.create({ profile: { width: 2 * thumbnailSize + spacing.xs } });
