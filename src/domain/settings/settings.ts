import { z } from 'zod';

import { languages, type Language } from '../language';
import { templateLimits } from '../template/limits';
import { distanceUnits } from '../units/distance';
import type { NumberRange } from '../units/numbers';
import { weightUnits } from '../units/weight';

export const themePreferences = ['system', 'light', 'dark'] as const;

export const repTempos = ['slow', 'normal', 'fast'] as const;
export type RepTempo = (typeof repTempos)[number];

export const speechRateRange: NumberRange = { min: 0.7, max: 1.5 };

const personalSpeedKmh = z
  .number()
  .min(templateLimits.speedKmh.min)
  .max(templateLimits.speedKmh.max)
  .nullable();

export const settingsSchema = z.object({
  isVoiceEnabled: z.boolean(),
  voiceLanguage: z.enum(languages),
  speechRate: z.number().min(speechRateRange.min).max(speechRateRange.max),
  isCountdownEnabled: z.boolean(),
  isRepCountingEnabled: z.boolean(),
  repTempo: z.enum(repTempos),
  isBeepEnabled: z.boolean(),
  isDuckingEnabled: z.boolean(),
  isHapticsEnabled: z.boolean(),
  appLanguage: z.enum(languages),
  theme: z.enum(themePreferences),
  distanceUnit: z.enum(distanceUnits),
  weightUnit: z.enum(weightUnits),
  /** Null until the user has been asked. */
  walkSpeedKmh: personalSpeedKmh,
  /** Null until the user has been asked. */
  easyRunSpeedKmh: personalSpeedKmh,
  lastBackupAt: z.number().int().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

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
