import type { TFunction } from 'i18next';

import type { DistanceUnit } from '@/domain/units/distance';
import { speedRanges, speedUnitSymbols } from '@/domain/units/speed';

/** The message for any speed field that is invalid in `unit`. */
export function formatSpeedRangeError(unit: DistanceUnit, t: TFunction): string {
  return t('workout.speedRangeError', { ...speedRanges[unit], unit: speedUnitSymbols[unit] });
}
