import type { Language } from '../language';
import type { DistanceUnit } from '../units/distance';
import type { NumberRange } from '../units/numbers';
import type { WeightUnit } from '../units/weight';

export const themePreferences = ['system', 'light', 'dark'] as const;

export const repTempos = ['slow', 'normal', 'fast'] as const;
export type RepTempo = (typeof repTempos)[number];

export const speechRateRange: NumberRange = { min: 0.7, max: 1.5 };

export interface Settings {
  isVoiceEnabled: boolean;
  voiceLanguage: Language;
  speechRate: number;
  isCountdownEnabled: boolean;
  isRepCountingEnabled: boolean;
  repTempo: RepTempo;
  isBeepEnabled: boolean;
  isDuckingEnabled: boolean;
  isHapticsEnabled: boolean;
  appLanguage: Language;
  theme: (typeof themePreferences)[number];
  distanceUnit: DistanceUnit;
  weightUnit: WeightUnit;
  /** Null until the user has been asked. */
  walkSpeedKmh: number | null;
  /** Null until the user has been asked. */
  easyRunSpeedKmh: number | null;
  lastBackupAt: number | null;
}

export function getDefaultSettings(deviceLanguage: Language): Settings {
  return {
    isVoiceEnabled: true,
    voiceLanguage: deviceLanguage,
    speechRate: 1,
    isCountdownEnabled: true,
    isRepCountingEnabled: false,
    repTempo: 'normal',
    isBeepEnabled: false,
    isDuckingEnabled: true,
    isHapticsEnabled: true,
    appLanguage: deviceLanguage,
    theme: 'system',
    distanceUnit: 'km',
    weightUnit: 'kg',
    walkSpeedKmh: null,
    easyRunSpeedKmh: null,
    lastBackupAt: null,
  };
}
