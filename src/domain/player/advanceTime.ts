import { readyCountdownIndex, type PlayerState, type TreadmillSpan } from './playerState';
import { getSegmentDurationMs } from './segmentTiming';
import { findCurrentSegment, getTimeline } from './timeline';
import { completeSegment } from './transitions';

const repSetTimeoutMs = 20 * 60_000;

function extendAdjustedSpans(state: PlayerState, durationMs: number): TreadmillSpan[] {
  const { adjustedSpans: spans, segmentIndex } = state;
  const { speedKmh = null, inclinePct = null } = findCurrentSegment(state) ?? {};
  if (speedKmh === null || inclinePct === null) return spans;
  const planned = getTimeline(state).segments[segmentIndex];
  if (planned?.speedKmh === speedKmh && planned.inclinePct === inclinePct) return spans;

  const lastSpan = spans.at(-1);
  const continuesLastSpan =
    lastSpan?.segmentIndex === segmentIndex &&
    lastSpan.speedKmh === speedKmh &&
    lastSpan.inclinePct === inclinePct;
  return continuesLastSpan
    ? spans.with(-1, { ...lastSpan, durationMs: lastSpan.durationMs + durationMs })
    : [...spans, { segmentIndex, durationMs, speedKmh, inclinePct }];
}

function addSegmentTime(state: PlayerState, durationMs: number): PlayerState {
  if (durationMs === 0) return state;
  const updatedAtMs = state.updatedAtMs + durationMs;
  const segmentElapsedMs = state.segmentElapsedMs + durationMs;
  if (state.segmentIndex === readyCountdownIndex)
    return { ...state, updatedAtMs, segmentElapsedMs };
  return {
    ...state,
    updatedAtMs,
    segmentElapsedMs,
    activeMs: state.activeMs + durationMs,
    lastActiveAtMs: updatedAtMs,
    adjustedSpans: extendAdjustedSpans(state, durationMs),
  };
}

/** Counts only the set's estimate, so that a forgotten workout does not record hours. */
function pauseTimedOutSet(state: PlayerState): PlayerState {
  const estimateMs = (findCurrentSegment(state)?.durationSec ?? 0) * 1000;
  const excessMs = state.segmentElapsedMs - estimateMs;
  return {
    ...state,
    status: 'paused',
    segmentElapsedMs: estimateMs,
    activeMs: state.activeMs - excessMs,
    lastActiveAtMs: state.lastActiveAtMs - excessMs,
  };
}

/**
 * Moves the state to `nowMs`. Each segment starts at the deadline of the preceding one, so the
 * result does not depend on how often this is called. An earlier `nowMs` adds no time.
 */
export function advanceTime(initialState: PlayerState, nowMs: number): PlayerState {
  let state = initialState;
  while (state.status === 'running' && state.updatedAtMs <= nowMs) {
    const durationMs = getSegmentDurationMs(state);
    const remainingMs = Math.max(0, (durationMs ?? repSetTimeoutMs) - state.segmentElapsedMs);
    const availableMs = nowMs - state.updatedAtMs;
    if (availableMs < remainingMs) return addSegmentTime(state, availableMs);
    state = addSegmentTime(state, remainingMs);
    state = durationMs === null ? pauseTimedOutSet(state) : completeSegment(state);
  }
  return { ...state, updatedAtMs: nowMs };
}

/** Advances over time in which no count was audible, so a repetition set waits for Done. */
export function catchUpTime(state: PlayerState, nowMs: number): PlayerState {
  if (state.status !== 'running' || nowMs <= state.updatedAtMs) return advanceTime(state, nowMs);
  const uncountedState = { ...state, repTempo: null, countingOriginMs: null };
  return { ...advanceTime(uncountedState, nowMs), repTempo: state.repTempo };
}
