import { recordAttempt } from './attempts';
import type { PlayerState } from './playerState';
import { getSegmentDurationMs } from './segmentTiming';
import { findSegment } from './timeline';

/** Starts a segment, or finishes the workout if `segmentIndex` is beyond the last one. */
export function startSegment(state: PlayerState, segmentIndex: number): PlayerState {
  const segment = findSegment(state, segmentIndex);
  if (segment === null) return { ...state, status: 'finished', hasReachedEnd: true };
  return {
    ...state,
    segmentIndex,
    segmentElapsedMs: 0,
    attemptNumber: state.attemptNumber + 1,
    wasStartedByDone: false,
    restExtensionMs: 0,
    countingOriginMs: segment.repCount !== null && state.repTempo !== null ? 0 : null,
  };
}

export function completeSegment(state: PlayerState): PlayerState {
  return startSegment(recordAttempt(state, true), state.segmentIndex + 1);
}

/** Completed from half its duration. A set that waits for Done has none, so it stays skipped. */
export function recordShortenedAttempt(state: PlayerState): PlayerState {
  const durationMs = getSegmentDurationMs(state);
  return recordAttempt(state, durationMs !== null && state.segmentElapsedMs >= durationMs / 2);
}
