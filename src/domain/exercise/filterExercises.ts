import { exercises } from './catalog';
import type { BodyArea, Exercise } from './exercise';

/** What the user's home rules out. The catalog and the workout library both filter by it. */
export interface HomeConstraints {
  excludesEquipment: boolean;
  excludesJumping: boolean;
}

export interface ExerciseFilter extends HomeConstraints {
  /** Null matches every body area. */
  bodyArea: BodyArea | null;
}

export const emptyExerciseFilter: ExerciseFilter = {
  bodyArea: null,
  excludesEquipment: false,
  excludesJumping: false,
};

/** The matching exercises in catalog order. */
export function filterExercises(filter: ExerciseFilter): Exercise[] {
  return exercises.filter(
    (exercise) =>
      (filter.bodyArea === null || exercise.bodyArea === filter.bodyArea) &&
      !(filter.excludesEquipment && exercise.equipment !== 'none') &&
      !(filter.excludesJumping && exercise.involvesJumping),
  );
}
