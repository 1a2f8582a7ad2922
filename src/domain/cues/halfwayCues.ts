import type { Cue } from './cue';
import type { PlayerState } from '../player/playerState';
import { getSegmentDurationMs, getSegmentStartMs } from '../player/segmentTiming';
import { getTimeline } from '../player/timeline';

const minWorkoutDurationMs = 10 * 60_000;
/** Beyond this fraction of the workout, "Halfway" would no longer be true. */
const maxWorkoutFraction = 0.6;
const retryIntervalMs = 3000;
const maxAttemptCount = 4;
const minGapAfterCueMs = 3000;
const minGapBeforeCueMs = 2000;

/**
 * The opportunities for "Halfway" in the current segment that are clear of `otherCues`. There are
 * several because a long utterance can still be in progress at the first.
 */
export function listHalfwayCues(state: PlayerState, otherCues: readonly Cue[]): Cue[] {
  const { startOffsetsMs, durationMs } = getTimeline(state);
  const segmentOffsetMs = startOffsetsMs[state.segmentIndex];
  if (state.isHalfwayAnnounced || segmentOffsetMs === undefined) return [];
  const segmentEndOffsetMs = startOffsetsMs[state.segmentIndex + 1] ?? durationMs;
  if (durationMs < minWorkoutDurationMs || segmentEndOffsetMs <= durationMs / 2) return [];

  const segmentStartMs = getSegmentStartMs(state);
  const firstDueAtMs = segmentStartMs + Math.max(0, durationMs / 2 - segmentOffsetMs);
  const deadlineMs =
    segmentStartMs +
    Math.min(
      getSegmentDurationMs(state) ?? Infinity,
      durationMs * maxWorkoutFraction - segmentOffsetMs,
    );

  function isClearOfOtherCues(dueAtMs: number): boolean {
    return otherCues.every(
      (cue) =>
        dueAtMs >= cue.dueAtMs + minGapAfterCueMs || dueAtMs <= cue.dueAtMs - minGapBeforeCueMs,
    );
  }

  return Array.from(
    { length: maxAttemptCount },
    (_, index) => firstDueAtMs + index * retryIntervalMs,
  )
    .filter((dueAtMs) => dueAtMs < deadlineMs && isClearOfOtherCues(dueAtMs))
    .map((dueAtMs) => ({ kind: 'halfway', dueAtMs, phrases: [{ type: 'halfway' }] }));
}
