import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/domain/language';
import type {
  SpeechService,
  Utterance,
  UtteranceResult,
  VoiceAvailability,
} from '@/services/services';

const voiceListTimeoutMs = 3000;
/** Android emits no event at all for an utterance that the engine refuses. */
const startTimeoutMs = 3000;
const completionTimeoutMs = 15_000;

/** iOS applies the rate to a nonlinear scale, on which 1.15 is already very fast. */
const iosRateSensitivity = 0.3;

const iosLanguageTags: Record<Language, string> = { en: 'en-US', ko: 'ko-KR' };
const primarySubtagsByLanguage: Record<Language, string[]> = {
  en: ['en', 'eng'],
  ko: ['ko', 'kor'],
};

function getPlatformOptions({ language, rate }: Utterance): Speech.SpeechOptions {
  // Android does not split a tag such as ko-KR, and can then fall back to the device language.
  if (Platform.OS === 'android') return { language, rate };
  return { language: iosLanguageTags[language], rate: 1 + (rate - 1) * iosRateSensitivity };
}

function isOfflineVoiceFor(voice: Speech.Voice, language: Language): boolean {
  const [primarySubtag = ''] = voice.language.toLowerCase().split(/[-_]/);
  return (
    primarySubtagsByLanguage[language].includes(primarySubtag) &&
    !voice.identifier.endsWith('-network')
  );
}

/** Android holds the request until its engine has started, with no timeout of its own. */
function getVoiceAvailability(language: Language): Promise<VoiceAvailability> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve('unknown'), voiceListTimeoutMs);
    Speech.getAvailableVoicesAsync()
      .then((voices) => voices.some((voice) => isOfflineVoiceFor(voice, language)))
      .then((hasVoice) => resolve(hasVoice ? 'available' : 'unavailable'))
      .catch(() => resolve('unknown'))
      .finally(() => clearTimeout(timeoutId));
  });
}

export function createDeviceSpeech(): SpeechService {
  let settleCurrentUtterance: ((result: UtteranceResult) => void) | undefined;

  function speak(utterance: Utterance): Promise<UtteranceResult> {
    return new Promise((resolve) => {
      let timeoutId = setTimeout(() => {
        settleUtterance('failed');
        // A slow engine still holds the utterance, and would speak it before the next cue.
        void stop();
      }, startTimeoutMs);

      function settleUtterance(result: UtteranceResult): void {
        clearTimeout(timeoutId);
        resolve(result);
      }

      settleCurrentUtterance = settleUtterance;
      Speech.speak(utterance.text, {
        ...getPlatformOptions(utterance),
        onStart: () => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(() => settleUtterance('ended'), completionTimeoutMs);
        },
        onDone: () => settleUtterance('ended'),
        onStopped: () => settleUtterance('ended'),
        onError: () => settleUtterance('failed'),
      });
    });
  }

  async function stop(): Promise<void> {
    // iOS sends no callback for an utterance that is stopped before it starts.
    settleCurrentUtterance?.('ended');
    await Speech.stop().catch(() => undefined);
  }

  return { getVoiceAvailability, speak, stop };
}
