import { includesNextPhrase, maxCueLatenessMs, type Cue, type CueKind } from '@/domain/cues/cue';
import { formatCue } from '@/domain/cues/formatCue';
import type { Settings } from '@/domain/settings/settings';
import type { BeepKind, HapticPattern, Services } from '@/services/services';

import type { Voice } from './voice';

/** Ending a cue group stops all audio, so the group outlasts a beep by this timeout. */
const beepTimeoutMs = 700;

const signalsByKind: Record<CueKind, { haptic: HapticPattern | null; beep: BeepKind | null }> = {
  start: { haptic: null, beep: null },
  workOpening: { haptic: 'work', beep: 'transition' },
  restOpening: { haptic: 'rest', beep: 'transition' },
  next: { haptic: null, beep: null },
  countdown: { haptic: 'countdown', beep: 'countdown' },
  repCount: { haptic: 'countdown', beep: null },
  switchSides: { haptic: 'switchSides', beep: 'transition' },
  halfway: { haptic: null, beep: null },
  finish: { haptic: 'finish', beep: 'transition' },
};

/** Turns cues into speech, beeps and haptics, and lowers other audio once per group of cues. */
export interface CueOutput {
  /** Resolves with true if the cue was spoken in full. */
  playCue(cue: Cue, settings: Settings, isMuted: boolean): Promise<boolean>;
  /** Ends the group after its current sound, because its remaining cues were rescheduled. */
  releaseGroup(): void;
  stop(): void;
}

export function createCueOutput({ audio, haptics, clock }: Services, voice: Voice): CueOutput {
  let groupActivation: Promise<void> | null = null;
  let expectsAnotherCue = false;
  let activeSoundCount = 0;

  function beginGroup(settings: Settings): void {
    if (groupActivation !== null) return;
    groupActivation = audio.beginCueGroup({ shouldDuck: settings.isDuckingEnabled });
    voice.waitFor(groupActivation);
  }

  function endGroup(): void {
    if (groupActivation === null) return;
    groupActivation = null;
    void audio.endCueGroup();
  }

  function endGroupIfIdle(): void {
    if (activeSoundCount === 0 && !expectsAnotherCue) endGroup();
  }

  async function keepGroupUntil<Result>(soundEnd: Promise<Result>): Promise<Result> {
    activeSoundCount += 1;
    const result = await soundEnd;
    activeSoundCount -= 1;
    endGroupIfIdle();
    return result;
  }

  async function playBeep(kind: BeepKind): Promise<void> {
    await groupActivation;
    if (groupActivation === null) return;
    audio.playBeep(kind);
    await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, beepTimeoutMs));
  }

  function speakCue(cue: Cue, settings: Settings): Promise<boolean> {
    const { voiceLanguage: language, speechRate: rate } = settings;
    return voice.speak(
      { text: formatCue(cue, settings), language, rate },
      {
        shouldInterrupt: cue.kind !== 'countdown' && cue.kind !== 'halfway',
        deadlineMs: cue.dueAtMs + maxCueLatenessMs,
      },
    );
  }

  return {
    async playCue(cue, settings, isMuted) {
      const { haptic, beep } = signalsByKind[cue.kind];
      const isVoiceMissing = !isMuted && voice.isUnavailable();
      const shouldSpeak = !isMuted && !isVoiceMissing;
      const shouldBeep = beep !== null && settings.isBeepEnabled;
      expectsAnotherCue =
        cue.kind === 'countdown' || cue.kind === 'repCount' || includesNextPhrase(cue);

      if (shouldSpeak || shouldBeep) beginGroup(settings);
      const wasSpoken = shouldSpeak && keepGroupUntil(speakCue(cue, settings));
      if (shouldBeep) void keepGroupUntil(playBeep(beep));
      if (haptic && (settings.isHapticsEnabled || isVoiceMissing)) haptics.playPattern(haptic);
      endGroupIfIdle();
      return wasSpoken;
    },

    releaseGroup() {
      expectsAnotherCue = false;
      endGroupIfIdle();
    },

    stop() {
      voice.stop();
      endGroup();
    },
  };
}
