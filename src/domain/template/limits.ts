import type { NumberRange } from '../units/numbers';
import { speedRanges } from '../units/speed';

export const templateLimits = {
  /** In code points, after trimming. */
  nameLength: { min: 1, max: 40 },
  /** Strength items, or running and cycling stages. */
  itemCount: { min: 1, max: 30 },
  repCount: { min: 1, max: 200 },
  durationSec: { min: 5, max: 3600 },
  setCount: { min: 1, max: 20 },
  restSec: { min: 0, max: 600 },
  /** The minimum is below 1 km/h because 0.6 mph is stored as 0.966 km/h. */
  speedKmh: { min: 0.96, max: speedRanges.km.max },
  inclinePct: { min: 0, max: 15 },
  cadenceRpm: { min: 30, max: 200 },
  repeatCount: { min: 1, max: 30 },
  intervalsPerGroup: { min: 1, max: 6 },
  roundCount: { min: 1, max: 30 },
} satisfies Record<string, NumberRange>;

/** Applies to running and cycling templates. */
export const maxStagesDurationSec = 4 * 3600;
