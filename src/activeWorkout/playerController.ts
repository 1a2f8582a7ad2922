import {
  deleteActiveWorkout,
  saveFinishedWorkout,
  storeActiveWorkout,
} from '@/database/activeWorkoutRepository';
import type { Database } from '@/database/database';
import { runWrite } from '@/database/writeContext';
import {
  createPlayerState,
  type PlayerState,
  type WorkoutSource,
} from '@/domain/player/playerState';
import type { RepTempo, Settings } from '@/domain/settings/settings';
import type { Services, Unsubscribe } from '@/services/services';

import { createWorkoutRunner, type WorkoutRunner } from './workoutRunner';

/** A fault that the user should know about, although the workout continues. */
type PlayerWarning = 'voiceUnavailable' | 'recoveryUnavailable';

interface PlayerControllerOptions {
  services: Services;
  database: Database;
  settings: Settings;
  recoveredState: PlayerState | null;
  onWarning: (warning: PlayerWarning) => void;
}

/** Owns the one active workout from its start or recovery until it is saved or discarded. */
export interface PlayerController {
  subscribe(listener: () => void): Unsubscribe;
  /** The latest workout. It remains after Save or Discard, because its screen closes later. */
  getRunner(): WorkoutRunner | null;
  hasActiveWorkout(): boolean;
  /** Does nothing while another workout is active. */
  startWorkout(source: WorkoutSource): void;
  /** Rejects, and keeps the workout, if the write fails. */
  saveWorkout(): Promise<void>;
  discardWorkout(): void;
  applySettings(settings: Settings): void;
  dispose(): void;
}

function getRepTempo({ isRepCountingEnabled, repTempo }: Settings): RepTempo | null {
  return isRepCountingEnabled ? repTempo : null;
}

export function createPlayerController(options: PlayerControllerOptions): PlayerController {
  const { services, database, recoveredState, onWarning } = options;
  const listeners = new Set<() => void>();
  let { settings } = options;
  let runner: WorkoutRunner | null = null;
  let pendingSave: Promise<void> | null = null;
  let hasWarnedAboutRecovery = false;

  async function persistState(state: PlayerState): Promise<void> {
    const isClosed = state.status === 'closed';
    try {
      await runWrite(database, services, (context) =>
        isClosed ? deleteActiveWorkout(context) : storeActiveWorkout(context, state),
      );
    } catch {
      if (!hasWarnedAboutRecovery && !isClosed) onWarning('recoveryUnavailable');
      hasWarnedAboutRecovery = true;
    }
  }

  function runWorkout(initialState: PlayerState, firstActionType: 'resume' | 'catchUp'): void {
    runner?.dispose();
    hasWarnedAboutRecovery = false;
    runner = createWorkoutRunner({
      services,
      initialState,
      getSettings: () => settings,
      onStateChange: (state) => void persistState(state),
      onUpdate: () => listeners.forEach((listener) => listener()),
      onVoiceUnavailable: () => onWarning('voiceUnavailable'),
    });
    runner.dispatch({ type: firstActionType });
  }

  function hasActiveWorkout(): boolean {
    return runner !== null && runner.getState().status !== 'closed';
  }

  function closeWorkout(): void {
    runner?.dispatch({ type: 'close' });
  }

  async function saveAndCloseWorkout(): Promise<void> {
    const state = runner?.getState();
    if (state?.status !== 'finished') return;
    await runWrite(database, services, (context) => saveFinishedWorkout(context, state));
    closeWorkout();
  }

  if (recoveredState !== null) runWorkout(recoveredState, 'catchUp');

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getRunner: () => runner,
    hasActiveWorkout,
    startWorkout(source) {
      if (hasActiveWorkout()) return;
      const playerOptions = {
        ...source,
        sessionId: services.createId(),
        repTempo: getRepTempo(settings),
        isMuted: !settings.isVoiceEnabled,
      };
      runWorkout(createPlayerState(playerOptions, services.clock.getNowMs()), 'resume');
    },
    saveWorkout() {
      pendingSave ??= saveAndCloseWorkout().finally(() => {
        pendingSave = null;
      });
      return pendingSave;
    },
    discardWorkout: closeWorkout,
    applySettings(nextSettings) {
      const repTempo = getRepTempo(nextSettings);
      const isTempoChanged = repTempo !== getRepTempo(settings);
      settings = nextSettings;
      if (isTempoChanged) runner?.dispatch({ type: 'setRepTempo', repTempo });
    },
    dispose: () => runner?.dispose(),
  };
}
