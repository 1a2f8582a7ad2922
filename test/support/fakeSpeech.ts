import type { Language } from '@/domain/language';
import type { Clock, Utterance, UtteranceResult, VoiceAvailability } from '@/services/services';

export function createFakeSpeech(clock: Clock) {
  let endCurrentUtterance = () => {};

  const speech = {
    utterances: [] as (Utterance & { atMs: number })[],
    availability: { en: 'available', ko: 'available' } as Record<Language, VoiceAvailability>,
    /** Assign a function to simulate a faster or slower voice. */
    getDurationMs: (text: string) => 250 * text.split(' ').length,
    result: 'ended' as UtteranceResult,
    listTexts: () => speech.utterances.map((utterance) => utterance.text),

    getVoiceAvailability: async (language: Language) => speech.availability[language],

    speak(utterance: Utterance) {
      speech.utterances.push({ ...utterance, atMs: clock.getNowMs() });
      return new Promise<UtteranceResult>((resolve) => {
        clock.scheduleTimeout(() => resolve(speech.result), speech.getDurationMs(utterance.text));
        endCurrentUtterance = () => resolve('ended');
      });
    },

    stop: async () => endCurrentUtterance(),
  };
  return speech;
}
