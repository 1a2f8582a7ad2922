import type { BeepKind, Services } from '@/services/services';
import { systemClock } from '@/services/systemClock';

import { browserFiles } from './browserFiles';
import { browserSpeech } from './browserSpeech';
import { createPersistentSqlite } from './browserSqlite';
import { createScenarioServices } from './scenarios/createScenarioServices';

function playBeep(kind: BeepKind): void {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: kind === 'countdown' ? 880 : 1320 });
  oscillator.connect(new GainNode(context, { gain: 0.2 })).connect(context.destination);
  oscillator.onended = () => void context.close();
  oscillator.start();
  oscillator.stop(0.15);
}

export function createBrowserServices(scenarioName: string | null): Services {
  return {
    sqlite: createPersistentSqlite(),
    clock: systemClock,
    speech: browserSpeech,
    audio: { beginCueGroup: async () => undefined, endCueGroup: async () => undefined, playBeep },
    haptics: { playPattern: (pattern) => console.info(`[haptic] ${pattern}`) },
    keepAwake: { keepScreenAwake: () => () => undefined },
    appState: {
      isForeground: () => !document.hidden,
      subscribe(listener) {
        const handleChange = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', handleChange);
        return () => document.removeEventListener('visibilitychange', handleChange);
      },
    },
    locale: {
      getLanguage: () => (navigator.language.startsWith('ko') ? 'ko' : 'en'),
      getFirstWeekday: () => (/^(ko|en-US)/.test(navigator.language) ? 0 : 1),
    },
    files: browserFiles,
    createId: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    ...(scenarioName === null ? {} : createScenarioServices(scenarioName)),
  };
}
