import { adjustTarget } from './adjustments';
import { advanceTime, catchUpTime } from './advanceTime';
import { recordAttempt } from './attempts';
import {
  readyCountdownIndex,
  isInProgress,
  type AdjustableTarget,
  type PlayerState,
  type SummaryInput,
} from './playerState';
import { getRepCounting } from './segmentTiming';
import { findCurrentSegment, findSegment, isInRepSet } from './timeline';
import { completeSegment, recordShortenedAttempt, startSegment } from './transitions';
import type { RepTempo } from '../settings/settings';

export const restExtensionSec = 15;
const previousSegmentWindowMs = 3000;
export const doubleTapWindowMs = 600;

/** Ignored while the touch lock is on and after the workout has finished. */
type WorkoutCommand =
  | { type: 'pause' | 'resume' | 'skip' | 'previous' | 'done' | 'end' | 'extendRest' }
  | { type: 'skipTo'; segmentIndex: number }
  | { type: 'adjust'; target: AdjustableTarget; value: number }
  | { type: 'setMuted'; isMuted: boolean };

export type PlayerAction =
  | WorkoutCommand
  | { type: 'tick' }
  | { type: 'catchUp' }
  | { type: 'markHalfwayAnnounced' }
  | { type: 'setLocked'; isLocked: boolean }
  | { type: 'setRepTempo'; repTempo: RepTempo | null }
  | { type: 'editSummary'; changes: Partial<SummaryInput> }
  | { type: 'close' };

type PlayerEvent = PlayerAction & { nowMs: number };

/** True while a tap is probably the second half of a double tap on Done. */
export function isWithinDoneDoubleTap(state: PlayerState): boolean {
  return (
    state.status === 'running' &&
    state.wasStartedByDone &&
    state.segmentElapsedMs < doubleTapWindowMs
  );
}

function completeRepSet(state: PlayerState): PlayerState {
  if (!isInRepSet(state) || isWithinDoneDoubleTap(state)) return state;
  return { ...completeSegment({ ...state, status: 'running' }), wasStartedByDone: true };
}

function returnToPrevious(state: PlayerState): PlayerState {
  const { segmentIndex, segmentElapsedMs } = state;
  if (segmentIndex === readyCountdownIndex) return state;
  const shouldRestart = segmentIndex === 0 || segmentElapsedMs >= previousSegmentWindowMs;
  return startSegment(recordAttempt(state, false), shouldRestart ? segmentIndex : segmentIndex - 1);
}

function skipToSegment(state: PlayerState, segmentIndex: number): PlayerState {
  if (segmentIndex <= state.segmentIndex || findSegment(state, segmentIndex) === null) return state;
  return startSegment(recordShortenedAttempt(state), segmentIndex);
}

/** Within a set, counting continues from the count reached. */
function setRepTempo(state: PlayerState, repTempo: RepTempo | null): PlayerState {
  if (repTempo === state.repTempo) return state;
  const reachedCount = getRepCounting(state)?.reachedCount ?? 0;
  const counting = getRepCounting({ ...state, repTempo, countingOriginMs: 0 });
  const countingOriginMs =
    counting === null ? null : state.segmentElapsedMs - reachedCount * counting.repDurationMs;
  return { ...state, repTempo, countingOriginMs };
}

function applyCommand(state: PlayerState, command: WorkoutCommand): PlayerState {
  switch (command.type) {
    case 'pause':
      return { ...state, status: 'paused' };
    case 'resume':
      return { ...state, status: 'running' };
    case 'skip':
      return startSegment(recordShortenedAttempt(state), state.segmentIndex + 1);
    case 'skipTo':
      return skipToSegment(state, command.segmentIndex);
    case 'previous':
      return returnToPrevious(state);
    case 'done':
      return completeRepSet(state);
    case 'end':
      return { ...recordShortenedAttempt(state), status: 'finished' };
    case 'extendRest':
      if (findCurrentSegment(state)?.kind !== 'rest') return state;
      return { ...state, restExtensionMs: state.restExtensionMs + restExtensionSec * 1000 };
    case 'adjust':
      return adjustTarget(state, command.target, command.value);
    case 'setMuted':
      return { ...state, isMuted: command.isMuted };
  }
}

function applyAction(state: PlayerState, action: PlayerAction): PlayerState {
  switch (action.type) {
    case 'tick':
    case 'catchUp':
      return state;
    case 'markHalfwayAnnounced':
      return { ...state, isHalfwayAnnounced: true };
    case 'setLocked':
      return { ...state, isLocked: action.isLocked };
    case 'setRepTempo':
      return setRepTempo(state, action.repTempo);
    case 'editSummary':
      return { ...state, summaryInput: { ...state.summaryInput, ...action.changes } };
    case 'close':
      return { ...state, status: 'closed' };
    default:
      return isInProgress(state) && !state.isLocked ? applyCommand(state, action) : state;
  }
}

export function reducePlayer(state: PlayerState, event: PlayerEvent): PlayerState {
  const { type, nowMs } = event;
  const currentState = type === 'catchUp' ? catchUpTime(state, nowMs) : advanceTime(state, nowMs);
  // Lowering the repetitions of a counted set can move its deadline into the past.
  return advanceTime(applyAction(currentState, event), nowMs);
}
