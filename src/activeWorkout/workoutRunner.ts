import { getPlayerSnapshot, type PlayerSnapshot } from '@/domain/player/playerSnapshot';
import { isInProgress, type PlayerState } from '@/domain/player/playerState';
import { reducePlayer, type PlayerAction } from '@/domain/player/reducePlayer';
import type { Settings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';

import { createCueDispatcher } from './cueDispatcher';
import { createCueOutput } from './cueOutput';
import { createVoice } from './voice';
import { createWorkoutClock } from './workoutClock';

interface WorkoutRunnerOptions {
  services: Services;
  initialState: PlayerState;
  getSettings: () => Settings;
  /** Called after every command and transition, and on entering the background. */
  onStateChange: (state: PlayerState) => void;
  /** Called whenever a getter of the runner can return a new value. */
  onUpdate: () => void;
  onVoiceUnavailable: () => void;
}

/** Runs one workout in real time. It is idle until the first `dispatch`. */
export interface WorkoutRunner {
  /** Keeps its identity between commands and transitions. */
  getState(): PlayerState;
  /** As of the latest tick. */
  getSnapshot(): PlayerSnapshot;
  getNowMs(): number;
  isVoiceUnavailable(): boolean;
  /** Uses an unavailable voice again, and warns again if it is still unavailable. */
  retryVoice(): void;
  dispatch(action: PlayerAction): void;
  dispose(): void;
}

export function createWorkoutRunner(options: WorkoutRunnerOptions): WorkoutRunner {
  const { services, initialState, getSettings, onStateChange, onUpdate } = options;
  const { appState, clock, speech } = services;
  const getNowMs = createWorkoutClock(clock);
  const voice = createVoice(speech, getNowMs, () => {
    options.onVoiceUnavailable();
    onUpdate();
  });
  const output = createCueOutput(services, voice);
  const cueDispatcher = createCueDispatcher({
    output,
    initialState,
    getSettings,
    onHalfwaySpoken: () => dispatch({ type: 'markHalfwayAnnounced' }),
  });

  let state = initialState;
  let snapshot = getPlayerSnapshot(state, state.updatedAtMs);
  let isForeground = appState.isForeground();
  let cancelTimeout: (() => void) | null = null;

  function checkVoice(): void {
    voice.checkAvailability(getSettings().voiceLanguage);
  }

  /** The earliest of the next cue, the segment's end and the timer's next second. */
  function scheduleTick(currentState: PlayerState, nextCueAtMs: number | null): void {
    const { updatedAtMs, segmentElapsedMs } = currentState;
    const dueAtMs = Math.min(
      nextCueAtMs ?? Infinity,
      updatedAtMs + (snapshot.segmentRemainingMs ?? Infinity),
      updatedAtMs + 1000 - (segmentElapsedMs % 1000),
    );
    cancelTimeout = clock.scheduleTimeout(() => dispatch({ type: 'tick' }), dueAtMs - getNowMs());
  }

  function dispatch(action: PlayerAction): void {
    if (state.status === 'closed') return;
    cancelTimeout?.();
    const nowMs = getNowMs();
    const nextState = reducePlayer(state, { ...action, nowMs });
    // Cues come first, so that neither rendering nor storage delays them.
    const nextCueAtMs = isForeground ? cueDispatcher.playDueCues(nextState, action.type) : null;
    snapshot = getPlayerSnapshot(nextState, nowMs);
    if (isForeground && nextState.status === 'running') scheduleTick(nextState, nextCueAtMs);
    if (state.isMuted && !nextState.isMuted) checkVoice();

    const isTransition =
      nextState.attemptNumber !== state.attemptNumber || nextState.status !== state.status;
    // The state after a plain tick can be derived from the previous one, so it is not kept.
    if (action.type !== 'tick' || isTransition || !isForeground) {
      state = nextState;
      onStateChange(state);
    }
    onUpdate();
  }

  const unsubscribeFromAppState = appState.subscribe((isNowForeground) => {
    if (isNowForeground === isForeground) return;
    isForeground = isNowForeground;
    if (!isForeground) output.stop();
    dispatch({ type: isForeground ? 'catchUp' : 'tick' });
  });
  if (isInProgress(state) && !state.isMuted) checkVoice();

  return {
    getState: () => state,
    getSnapshot: () => snapshot,
    getNowMs,
    isVoiceUnavailable: voice.isUnavailable,
    retryVoice() {
      checkVoice();
      onUpdate();
    },
    dispatch,
    dispose() {
      cancelTimeout?.();
      unsubscribeFromAppState();
      output.stop();
    },
  };
}
