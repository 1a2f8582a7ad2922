import type { Language } from '@/domain/language';
import type { SpeechService, Utterance, UtteranceResult } from '@/services/services';

const minRepeatIntervalMs = 3000;
const maxConsecutiveFailureCount = 2;

interface SpeakOptions {
  /** If false, the utterance is dropped while another is in progress. */
  shouldInterrupt: boolean;
  /** The utterance is dropped if it cannot start by then. */
  deadlineMs: number;
}

/** Keeps at most one utterance in the speech engine, whose own queue would lag the clock. */
export interface Voice {
  isUnavailable(): boolean;
  checkAvailability(language: Language): void;
  /** Holds back utterances until `operation` has settled. */
  waitFor(operation: Promise<void>): void;
  /** Resolves with true if the utterance was spoken in full. */
  speak(utterance: Utterance, options: SpeakOptions): Promise<boolean>;
  stop(): void;
}

export function createVoice(
  speech: SpeechService,
  getNowMs: () => number,
  onUnavailable: () => void,
): Voice {
  const pendingOperations = new Set<Promise<void>>();
  let recentUtterances: { text: string; startedAtMs: number }[] = [];
  let currentUtterance: Utterance | null = null;
  let consecutiveFailureCount = 0;
  let isUnavailable = false;

  function waitFor(operation: Promise<void>): void {
    pendingOperations.add(operation);
    void operation.then(() => pendingOperations.delete(operation));
  }

  function markUnavailable(): void {
    if (isUnavailable) return;
    isUnavailable = true;
    onUnavailable();
  }

  async function updateAvailability(language: Language): Promise<void> {
    isUnavailable = false;
    consecutiveFailureCount = 0;
    if ((await speech.getVoiceAvailability(language)) === 'unavailable') markUnavailable();
  }

  function recordResult(result: UtteranceResult): void {
    consecutiveFailureCount = result === 'failed' ? consecutiveFailureCount + 1 : 0;
    if (consecutiveFailureCount >= maxConsecutiveFailureCount) markUnavailable();
  }

  function wasSpokenRecently(text: string): boolean {
    const cutoffMs = getNowMs() - minRepeatIntervalMs;
    recentUtterances = recentUtterances.filter(({ startedAtMs }) => startedAtMs > cutoffMs);
    return recentUtterances.some((utterance) => utterance.text === text);
  }

  function stop(): void {
    if (currentUtterance === null) return;
    currentUtterance = null;
    waitFor(speech.stop());
  }

  async function speak(utterance: Utterance, options: SpeakOptions): Promise<boolean> {
    if (currentUtterance !== null && !options.shouldInterrupt) return false;
    const isRepeat = wasSpokenRecently(utterance.text);
    if (!isRepeat || currentUtterance?.text !== utterance.text) stop();
    if (isRepeat) return false;

    currentUtterance = utterance;
    // An unconditional await would let React render a transition before its cue is spoken.
    if (pendingOperations.size > 0) await Promise.all(pendingOperations);
    if (currentUtterance !== utterance) return false;
    if (isUnavailable || getNowMs() > options.deadlineMs) {
      currentUtterance = null;
      return false;
    }

    recentUtterances.push({ text: utterance.text, startedAtMs: getNowMs() });
    const result = await speech.speak(utterance);
    if (currentUtterance !== utterance) return false;
    currentUtterance = null;
    recordResult(result);
    return result === 'ended';
  }

  return {
    isUnavailable: () => isUnavailable,
    checkAvailability: (language) => waitFor(updateAvailability(language)),
    waitFor,
    speak,
    stop,
  };
}
