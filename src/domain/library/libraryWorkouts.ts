import { levels, type Level, type LibraryWorkout } from './workoutContent';
import { getRequirements } from './workoutRequirements';
import { cyclingWorkouts } from './workouts/cycling';
import { runningWorkouts } from './workouts/running';
import { strengthWorkouts } from './workouts/strength';
import { tabataWorkouts } from './workouts/tabata';
import type { HomeConstraints } from '../exercise/filterExercises';
import type { TemplateType } from '../template/template';

/** Ordered by level, then by type. */
export const libraryWorkouts: readonly LibraryWorkout[] = levels.flatMap((level) =>
  [...strengthWorkouts, ...runningWorkouts, ...cyclingWorkouts, ...tabataWorkouts].filter(
    (workout) => workout.level === level,
  ),
);

export function getLibraryWorkout(workoutId: string): LibraryWorkout {
  const workout = libraryWorkouts.find(({ id }) => id === workoutId);
  if (workout === undefined) throw new Error(`workoutId ${workoutId} is not in the library`);
  return workout;
}

export interface WorkoutFilter extends HomeConstraints {
  /** Null matches every type. */
  type: TemplateType | null;
  /** Null matches every level. */
  level: Level | null;
}

export const emptyWorkoutFilter: WorkoutFilter = {
  type: null,
  level: null,
  excludesEquipment: false,
  excludesJumping: false,
};

export function filterLibraryWorkouts(filter: WorkoutFilter): LibraryWorkout[] {
  return libraryWorkouts.filter(({ content, level }) => {
    const { equipment, involvesJumping } = getRequirements(content);
    return (
      (filter.type === null || content.type === filter.type) &&
      (filter.level === null || level === filter.level) &&
      !(filter.excludesEquipment && equipment.length > 0) &&
      !(filter.excludesJumping && involvesJumping)
    );
  });
}
