import type { PlayerState } from './playerState';
import { findCurrentSegment } from './timeline';
import { getExercise } from '../exercise/catalog';
import type { RepTempo } from '../settings/settings';

const readyCountdownDurationMs = 10_000;

const repDurationFactors: Record<RepTempo, number> = { slow: 1.25, normal: 1, fast: 0.8 };

/** Count N falls at `originMs + N * repDurationMs` into the set. */
export interface RepCounting {
  originMs: number;
  repDurationMs: number;
  targetCount: number;
  reachedCount: number;
}

/** Null unless the coach is counting the current set. */
export function getRepCounting(state: PlayerState): RepCounting | null {
  const { countingOriginMs: originMs, repTempo } = state;
  if (originMs === null || repTempo === null) return null;
  const segment = findCurrentSegment(state);
  if (segment === null || segment.exerciseId === null || segment.repCount === null) return null;

  const { secondsPerRep } = getExercise(segment.exerciseId);
  const repDurationMs = Math.round(secondsPerRep * 1000 * repDurationFactors[repTempo]);
  const elapsedRepCount = Math.floor((state.segmentElapsedMs - originMs) / repDurationMs);
  const reachedCount = Math.min(elapsedRepCount, segment.repCount);
  return { originMs, repDurationMs, targetCount: segment.repCount, reachedCount };
}

/** The length of the current segment, or null for a set that waits for Done. */
export function getSegmentDurationMs(state: PlayerState): number | null {
  const segment = findCurrentSegment(state);
  if (segment === null) return readyCountdownDurationMs;
  if (segment.repCount === null) return segment.durationSec * 1000 + state.restExtensionMs;
  const counting = getRepCounting(state);
  if (counting === null) return null;
  // The extra repetition keeps the last count clear of the next segment's opening cue.
  return counting.originMs + (counting.targetCount + 1) * counting.repDurationMs;
}

/** The midpoint of a timed per-side exercise; null for any other segment. */
export function getSideSwitchOffsetMs(state: PlayerState): number | null {
  const segment = findCurrentSegment(state);
  if (segment === null || segment.exerciseId === null || segment.repCount !== null) return null;
  return getExercise(segment.exerciseId).isPerSide ? (segment.durationSec * 1000) / 2 : null;
}

/** When the current segment would have started had it never been paused. */
export function getSegmentStartMs(state: PlayerState): number {
  return state.updatedAtMs - state.segmentElapsedMs;
}
