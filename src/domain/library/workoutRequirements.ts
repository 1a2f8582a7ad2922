import type { SpeedTarget } from './personalSpeeds';
import type { WorkoutContent } from './workoutContent';
import { getExercise } from '../exercise/catalog';
import type { Equipment, Exercise, ExerciseId } from '../exercise/exercise';

type WorkoutEquipment = Exclude<Equipment, 'none'> | 'treadmill' | 'bike';

export interface WorkoutRequirements {
  exerciseIds: ExerciseId[];
  equipment: WorkoutEquipment[];
  /** Includes running, which is as loud for the neighbours below. Walking is not included. */
  involvesJumping: boolean;
  usesPersonalSpeeds: boolean;
}

function listExercises(content: WorkoutContent): Exercise[] {
  if (content.type === 'strength') return content.items.map((item) => getExercise(item.exerciseId));
  return content.type === 'tabata' ? content.exerciseIds.map(getExercise) : [];
}

function listSpeedTargets(content: WorkoutContent): SpeedTarget[] {
  if (content.type !== 'running') return [];
  return content.stages.flatMap((stage) => stage.intervals.map((interval) => interval.speed));
}

function listEquipment(content: WorkoutContent): WorkoutEquipment[] {
  if (content.type === 'running') return ['treadmill'];
  if (content.type === 'cycling') return ['bike'];
  return listExercises(content)
    .map((exercise) => exercise.equipment)
    .filter((equipment) => equipment !== 'none');
}

/** What it takes to do all of `contents`. */
export function getRequirements(...contents: WorkoutContent[]): WorkoutRequirements {
  const exercises = contents.flatMap(listExercises);
  const personalTargets = contents
    .flatMap(listSpeedTargets)
    .filter((target) => typeof target !== 'number');
  return {
    exerciseIds: [...new Set(exercises.map((exercise) => exercise.id))],
    equipment: [...new Set(contents.flatMap(listEquipment))],
    involvesJumping:
      personalTargets.some((target) => target !== 'walk') ||
      exercises.some((exercise) => exercise.involvesJumping),
    usesPersonalSpeeds: personalTargets.length > 0,
  };
}
