import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { BundledWorkout } from '@/domain/library/workoutContent';
import { Sheet } from '@/ui/Sheet';

import { WorkoutStructure } from './structure/WorkoutStructure';
import { useWorkoutDefinition } from './useWorkoutDefinition';

interface ProgramWorkoutSheetProps {
  workout: BundledWorkout;
  onClose: () => void;
}

export function ProgramWorkoutSheet({ workout, onClose }: ProgramWorkoutSheetProps): ReactElement {
  const navigation = useNavigation();
  const definition = useWorkoutDefinition(workout);
  const { segments, subtitle } = useTemplateSummary(definition);

  function openExercise(exerciseId: ExerciseId): void {
    onClose();
    navigation.navigate('ExerciseDetail', { exerciseId });
  }

  return (
    <Sheet title={definition.name} subtitle={subtitle} onClose={onClose}>
      <WorkoutProfile segments={segments} height={48} />
      <WorkoutStructure definition={definition} onExercisePress={openExercise} />
    </Sheet>
  );
}
