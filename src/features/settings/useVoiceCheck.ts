import { useEffect, useState } from 'react';

import type { Language } from '@/domain/language';
import { useServices } from '@/services/ServicesContext';

interface VoiceCheck {
  isVoiceMissing: boolean;
  /** Overrides the check, because Android also lists voices that are not downloaded. */
  setVoiceMissing: (isMissing: boolean) => void;
}

/** Checks again on return to the foreground, because voices are installed outside the app. */
export function useVoiceCheck(language: Language): VoiceCheck {
  const { speech, appState } = useServices();
  const [missingLanguage, setMissingLanguage] = useState<Language | null>(null);

  useEffect(() => {
    let isCurrent = true;

    async function checkVoice(): Promise<void> {
      const availability = await speech.getVoiceAvailability(language);
      if (isCurrent) setMissingLanguage(availability === 'unavailable' ? language : null);
    }

    void checkVoice();
    const unsubscribe = appState.subscribe((isForeground) => {
      if (isForeground) void checkVoice();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [appState, language, speech]);

  return {
    isVoiceMissing: missingLanguage === language,
    setVoiceMissing: (isMissing) => setMissingLanguage(isMissing ? language : null),
  };
}
