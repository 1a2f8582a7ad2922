import { advanceTime } from './advanceTime';
import { readyCountdownIndex, type PlayerState } from './playerState';
import { getRepCounting, getSegmentDurationMs, getSideSwitchOffsetMs } from './segmentTiming';
import { getTimeline } from './timeline';

/** The values on the player screen that change with time alone. */
export interface PlayerSnapshot {
  /** Counts down in a timed segment and up in a repetition set. */
  timerSec: number;
  /** Null for a set that waits for Done. */
  segmentRemainingMs: number | null;
  activeSec: number;
  workoutRemainingSec: number;
  /** True if `workoutRemainingSec` includes the estimate of a repetition set. */
  isRemainingApproximate: boolean;
  /** Null unless the coach is counting. */
  countedRepCount: number | null;
  isSecondSide: boolean;
}

function getWorkoutRemainingMs(state: PlayerState): number {
  const { segments, startOffsetsMs, durationMs } = getTimeline(state);
  if (state.segmentIndex === readyCountdownIndex) return durationMs;
  const estimateMs = (segments[state.segmentIndex]?.durationSec ?? 0) * 1000;
  const segmentRemainingMs = (getSegmentDurationMs(state) ?? estimateMs) - state.segmentElapsedMs;
  const laterSegmentsMs = durationMs - (startOffsetsMs[state.segmentIndex + 1] ?? durationMs);
  return Math.max(0, segmentRemainingMs) + laterSegmentsMs;
}

export function getPlayerSnapshot(storedState: PlayerState, nowMs: number): PlayerSnapshot {
  const state = advanceTime(storedState, nowMs);
  const { segmentIndex, segmentElapsedMs } = state;
  const { segments, lastRepSetIndex } = getTimeline(state);
  const durationMs = getSegmentDurationMs(state);
  const segmentRemainingMs = durationMs === null ? null : durationMs - segmentElapsedMs;
  const isTimed = (segments[segmentIndex]?.repCount ?? null) === null;
  return {
    timerSec:
      isTimed && segmentRemainingMs !== null
        ? Math.ceil(segmentRemainingMs / 1000)
        : Math.floor(segmentElapsedMs / 1000),
    segmentRemainingMs,
    activeSec: Math.floor(state.activeMs / 1000),
    workoutRemainingSec: Math.ceil(getWorkoutRemainingMs(state) / 1000),
    isRemainingApproximate: lastRepSetIndex >= Math.max(0, segmentIndex),
    countedRepCount: getRepCounting(state)?.reachedCount ?? null,
    isSecondSide: segmentElapsedMs >= (getSideSwitchOffsetMs(state) ?? Infinity),
  };
}
