import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services/services';
import { systemClock } from '@/services/systemClock';

import { deviceAppState } from './deviceAppState';
import { createDeviceAudio } from './deviceAudio';
import { createDeviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { deviceKeepAwake } from './deviceKeepAwake';
import { deviceLocale } from './deviceLocale';
import { createDeviceSpeech } from './deviceSpeech';
import { createDeviceSqlite } from './deviceSqlite';

export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    sqlite: createDeviceSqlite(),
    clock: systemClock,
    speech: createDeviceSpeech(),
    audio: createDeviceAudio(deviceAppState),
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    appState: deviceAppState,
    locale: deviceLocale,
    files: createDeviceFiles(),
    createId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
  };
}
