import type { SessionSegment } from './session';
import type { LocalDate } from '../plan/localDate';

export const setMeasures = ['weightKg', 'repCount', 'durationSec'] as const;
export type SetMeasure = (typeof setMeasures)[number];

/** A repetition set has no `durationSec`, a timed set no `repCount`, and bodyweight no `weightKg`. */
export type SetValues = Record<SetMeasure, number | null>;

export interface DatedSetValues extends SetValues {
  localDate: LocalDate;
}

export interface ExerciseHistory {
  bestSet: DatedSetValues;
  /** The maximum of each measure in each of the latest sessions, oldest first. */
  sessionMaxima: DatedSetValues[];
}

function findMaximum(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : Math.max(...numbers);
}

/** The maximum of each measure over the completed sets. A set of 0 repetitions does not count. */
export function getSetMaxima(segments: readonly SessionSegment[]): SetValues {
  const sets = segments.filter((segment) => segment.isCompleted && segment.actualRepCount !== 0);
  const timedSets = sets.filter((set) => set.plannedRepCount === null);
  return {
    weightKg: findMaximum(sets.map((set) => set.actualWeightKg)),
    repCount: findMaximum(sets.map((set) => set.actualRepCount)),
    durationSec: findMaximum(timedSets.map((set) => set.longestAttemptSec)),
  };
}
