import type { SessionSegment } from './session';
import { roundToDigits } from '../units/numbers';

/** The planned or actual figures of one set or interval. */
export interface SetFigures {
  /** Null for a timed set. */
  repCount: number | null;
  /** Null for a repetition set. */
  durationSec: number | null;
  weightKg: number | null;
  speedKmh: number | null;
  inclinePct: number | null;
}

/** Consecutive sets with equal figures, as in "3 × 15". */
export interface SetGroup extends SetFigures {
  setCount: number;
}

/** Rounded, because a time-weighted mean of a constant speed has a floating-point error. */
function getComparisonKey(set: SetFigures): string {
  return [set.repCount, set.durationSec, set.weightKg, set.speedKmh, set.inclinePct]
    .map((value) => (value === null ? '' : roundToDigits(value, 2)))
    .join();
}

function groupEqualSets(sets: readonly SetFigures[]): SetGroup[] {
  const groups: SetGroup[] = [];
  for (const set of sets) {
    const lastGroup = groups.at(-1);
    if (lastGroup && getComparisonKey(lastGroup) === getComparisonKey(set)) lastGroup.setCount += 1;
    else groups.push({ ...set, setCount: 1 });
  }
  return groups;
}

export function groupPlannedSets(segments: readonly SessionSegment[]): SetGroup[] {
  return groupEqualSets(
    segments.map((segment) => ({
      repCount: segment.plannedRepCount,
      durationSec: segment.plannedRepCount === null ? segment.plannedSec : null,
      weightKg: segment.plannedWeightKg,
      speedKmh: segment.plannedSpeedKmh,
      inclinePct: segment.plannedInclinePct,
    })),
  );
}

/** A restarted exercise counts its longest attempt. An interval counts all, as its distance does. */
function getActualDurationSec(segment: SessionSegment): number {
  return segment.exerciseId === null ? segment.actualSec : segment.longestAttemptSec;
}

/** Includes the time spent in a skipped timed set. A skipped repetition set has no result. */
export function groupActualSets(segments: readonly SessionSegment[]): SetGroup[] {
  return groupEqualSets(
    segments
      .filter((set) => set.isCompleted || (set.plannedRepCount === null && set.actualSec > 0))
      .map((segment) => ({
        repCount: segment.actualRepCount,
        durationSec: segment.plannedRepCount === null ? getActualDurationSec(segment) : null,
        weightKg: segment.actualWeightKg,
        speedKmh: segment.actualSpeedKmh,
        inclinePct: segment.actualInclinePct,
      })),
  );
}
