import { includesNextPhrase, maxCueLatenessMs, type Cue } from '@/domain/cues/cue';
import { createFinishCue, createStatusCue, getCueSchedule } from '@/domain/cues/cueSchedule';
import { isInProgress, type PlayerState } from '@/domain/player/playerState';
import type { PlayerAction } from '@/domain/player/reducePlayer';
import { getSegmentStartMs } from '@/domain/player/segmentTiming';
import type { Settings } from '@/domain/settings/settings';

import type { CueOutput } from './cueOutput';

/** After any other action, a "Next" that was spoken no longer describes what follows. */
const actionsKeepingSchedule: readonly PlayerAction['type'][] = [
  'tick',
  'markHalfwayAnnounced',
  'setLocked',
];

interface CueDispatcherOptions {
  output: CueOutput;
  initialState: PlayerState;
  getSettings: () => Settings;
  onHalfwaySpoken: () => void;
}

/** Decides which cues to play, so that none is repeated and none that was missed is replayed. */
interface CueDispatcher {
  /** Returns when the next cue of the segment is due, or null if there is none. */
  playDueCues(state: PlayerState, actionType: PlayerAction['type']): number | null;
}

export function createCueDispatcher(options: CueDispatcherOptions): CueDispatcher {
  const { output, getSettings, onHalfwaySpoken } = options;
  let lastState = options.initialState;
  /** Cues up to this `segmentElapsedMs` have been played or discarded. */
  let handledElapsedMs = lastState.segmentElapsedMs > 0 ? lastState.segmentElapsedMs : -1;
  let announcement: { isSpokenInFull: boolean } | null = null;
  let wasAnnounced = false;

  async function playCue(cue: Cue | null, { isMuted }: PlayerState): Promise<void> {
    if (cue === null) return;
    const playback = { isSpokenInFull: false };
    if (includesNextPhrase(cue)) announcement = playback;
    playback.isSpokenInFull = await output.playCue(cue, getSettings(), isMuted);
    if (cue.kind === 'halfway' && playback.isSpokenInFull) onHalfwaySpoken();
  }

  function playScheduledCues(state: PlayerState): number | null {
    const { isCountdownEnabled } = getSettings();
    const schedule = getCueSchedule(state, { isCountdownEnabled, wasAnnounced });
    const nowMs = state.updatedAtMs;
    const handledUntilMs = getSegmentStartMs(state) + handledElapsedMs;
    handledElapsedMs = state.segmentElapsedMs;
    for (const cue of schedule) {
      if (cue.dueAtMs > nowMs) return cue.dueAtMs;
      if (cue.dueAtMs > handledUntilMs && nowMs - cue.dueAtMs <= maxCueLatenessMs) {
        void playCue(cue, state);
      }
    }
    return null;
  }

  return {
    playDueCues(state, actionType) {
      const previousState = lastState;
      lastState = state;
      if (!isInProgress(previousState)) return null;

      const keepsSchedule = actionsKeepingSchedule.includes(actionType);
      if (!keepsSchedule) announcement = null;
      const startedAttemptCount = state.attemptNumber - previousState.attemptNumber;
      if (startedAttemptCount > 0) {
        wasAnnounced = startedAttemptCount === 1 && announcement?.isSpokenInFull === true;
        announcement = null;
        handledElapsedMs = -1;
      }

      if (state.status !== 'running') {
        const hasJustFinished = state.status === 'finished' && actionType !== 'catchUp';
        const finishCue = hasJustFinished ? createFinishCue(state) : null;
        if (finishCue === null) output.stop();
        void playCue(finishCue, state);
        return null;
      }

      if (state.isMuted && !previousState.isMuted) output.stop();
      if (actionType === 'catchUp') {
        handledElapsedMs = state.segmentElapsedMs;
        if (startedAttemptCount > 0) void playCue(createStatusCue(state), state);
      }
      const nextDueAtMs = playScheduledCues(state);
      if (!keepsSchedule) output.releaseGroup();
      return nextDueAtMs;
    },
  };
}
