import { z } from 'zod';

import { languages } from '../language';
import { repTempos, speechRateRange, themePreferences, type Settings } from './settings';
import { templateLimits } from '../template/limits';
import { distanceUnits } from '../units/distance';
import { weightUnits } from '../units/weight';

const personalSpeedKmh = z
  .number()
  .min(templateLimits.speedKmh.min)
  .max(templateLimits.speedKmh.max)
  .nullable();

/** Separate from the defaults, so that launch does not load zod. */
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
  walkSpeedKmh: personalSpeedKmh,
  easyRunSpeedKmh: personalSpeedKmh,
  lastBackupAt: z.number().int().nullable(),
}) satisfies z.ZodType<Settings>;
