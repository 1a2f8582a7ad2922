import { useRef } from 'react';

import { formatPhrase } from '@/domain/cues/formatCue';
import { useSettings } from '@/queries/settings';
import type { UtteranceResult } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

/** Speaks the start cue with the current voice settings. A missing voice gives `failed`. */
export function useVoiceSample(): () => Promise<UtteranceResult> {
  const { audio, speech } = useServices();
  const settings = useSettings();
  const latestRequestNumber = useRef(0);

  return async function playVoiceSample(): Promise<UtteranceResult> {
    const { voiceLanguage: language, speechRate: rate, isDuckingEnabled } = settings;
    if ((await speech.getVoiceAvailability(language)) === 'unavailable') return 'failed';
    latestRequestNumber.current += 1;
    const requestNumber = latestRequestNumber.current;
    await Promise.all([speech.stop(), audio.beginCueGroup({ shouldDuck: isDuckingEnabled })]);
    // A later request has taken over the engine and the cue group.
    if (requestNumber !== latestRequestNumber.current) return 'ended';

    const text = formatPhrase({ type: 'start' }, settings);
    const result = await speech.speak({ text, language, rate });
    if (requestNumber === latestRequestNumber.current) await audio.endCueGroup();
    return result;
  };
}
