import type { SpeechService } from '@/services/services';

/** Logs every utterance, and speaks it if the browser has a voice for its language. */
export const browserSpeech: SpeechService = {
  getVoiceAvailability: async () => 'available',

  async speak({ text, language, rate }) {
    console.info(`[speech] ${language} ${text}`);
    const voice = speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(language));
    if (voice === undefined) return 'ended';
    return new Promise((resolve) => {
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, rate });
      utterance.onend = () => resolve('ended');
      // Browsers report an interruption as an error.
      utterance.onerror = () => resolve('ended');
      speechSynthesis.speak(utterance);
    });
  },

  stop: async () => speechSynthesis.cancel(),
};
