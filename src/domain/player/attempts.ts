import type { Attempt, PlayerState, SegmentRange } from './playerState';
import { getRepCounting } from './segmentTiming';
import { findCurrentSegment, findSegment, getTimeline } from './timeline';

function appendToRanges(ranges: readonly SegmentRange[], segmentIndex: number): SegmentRange[] {
  const lastRange = ranges.at(-1);
  return lastRange?.lastIndex === segmentIndex - 1
    ? ranges.with(-1, { ...lastRange, lastIndex: segmentIndex })
    : [...ranges, { firstIndex: segmentIndex, lastIndex: segmentIndex }];
}

export function clearReachedRepCount(state: PlayerState, segmentIndex: number): PlayerState {
  const { [segmentIndex]: _reachedRepCount, ...reachedRepCounts } = state.reachedRepCounts;
  return { ...state, reachedRepCounts };
}

function recordReachedRepCount(state: PlayerState): PlayerState {
  const counting = getRepCounting(state);
  if (counting === null || counting.reachedCount === counting.targetCount) {
    return clearReachedRepCount(state, state.segmentIndex);
  }
  return {
    ...state,
    reachedRepCounts: { ...state.reachedRepCounts, [state.segmentIndex]: counting.reachedCount },
  };
}

/** Records the time spent in the current segment. Get-ready is not recorded. */
export function recordAttempt(state: PlayerState, isCompleted: boolean): PlayerState {
  const segment = findCurrentSegment(state);
  if (segment === null) return state;
  const { segmentIndex, segmentElapsedMs: durationMs } = state;
  const nextState = isCompleted ? recordReachedRepCount(state) : state;
  if (isCompleted && durationMs === segment.durationSec * 1000) {
    return {
      ...nextState,
      fullAttemptRanges: appendToRanges(state.fullAttemptRanges, segmentIndex),
    };
  }
  const attempt = { segmentIndex, durationMs, isCompleted };
  return { ...nextState, otherAttempts: [...state.otherAttempts, attempt] };
}

export function listAttempts(state: PlayerState): Attempt[] {
  const { segments } = getTimeline(state);
  const fullAttempts = state.fullAttemptRanges.flatMap(({ firstIndex, lastIndex }) =>
    segments.slice(firstIndex, lastIndex + 1).map((segment, offset) => ({
      segmentIndex: firstIndex + offset,
      durationMs: segment.durationSec * 1000,
      isCompleted: true,
    })),
  );
  return [...fullAttempts, ...state.otherAttempts];
}

export function isSegmentCompleted(state: PlayerState, segmentIndex: number): boolean {
  return (
    state.fullAttemptRanges.some(
      ({ firstIndex, lastIndex }) => segmentIndex >= firstIndex && segmentIndex <= lastIndex,
    ) ||
    state.otherAttempts.some(
      (attempt) => attempt.segmentIndex === segmentIndex && attempt.isCompleted,
    )
  );
}

/** The repetitions that a completed set is saved with. Null for a timed segment. */
export function getActualRepCount(state: PlayerState, segmentIndex: number): number | null {
  return state.reachedRepCounts[segmentIndex] ?? findSegment(state, segmentIndex)?.repCount ?? null;
}
