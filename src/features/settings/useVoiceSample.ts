import { formatPhrase } from '@/domain/cues/formatCue';
import { useSettings } from '@/queries/settings';
import type { UtteranceResult } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

/** Speaks the start cue with the current voice settings. A missing voice gives `failed`. */
export function useVoiceSample(): () => Promise<UtteranceResult> {
  const { audio, speech } = useServices();
  const settings = useSettings();

  return async function playVoiceSample(): Promise<UtteranceResult> {
    const { voiceLanguage: language, speechRate: rate, isDuckingEnabled } = settings;
    if ((await speech.getVoiceAvailability(language)) === 'unavailable') return 'failed';
    const text = formatPhrase({ type: 'start' }, settings);
    await audio.beginCueGroup({ shouldDuck: isDuckingEnabled });
    const result = await speech.speak({ text, language, rate });
    await audio.endCueGroup();
    return result;
  };
}
