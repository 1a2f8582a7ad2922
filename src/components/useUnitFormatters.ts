import { formatDistanceValue } from '@/domain/units/distance';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { roundToDigits } from '@/domain/units/numbers';
import { getPaceSec } from '@/domain/units/pace';
import { formatSpeedValue, speedUnitSymbols } from '@/domain/units/speed';
import { formatWeightValue } from '@/domain/units/weight';
import { appendUnit } from '@/i18n/appendUnit';
import { useSettings } from '@/queries/settings';

/** Each function converts to the user's unit and appends its symbol. */
export interface UnitFormatters {
  formatSpeed: (speedKmh: number) => string;
  formatPace: (speedKmh: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatWeight: (weightKg: number) => string;
  formatIncline: (inclinePct: number) => string;
  formatCadence: (cadenceRpm: number) => string;
}

export function useUnitFormatters(): UnitFormatters {
  const { distanceUnit, weightUnit } = useSettings();
  return {
    formatSpeed: (speedKmh) =>
      appendUnit(formatSpeedValue(speedKmh, distanceUnit), speedUnitSymbols[distanceUnit]),
    formatPace: (speedKmh) =>
      appendUnit(formatMinutesAndSeconds(getPaceSec(speedKmh, distanceUnit)), `/${distanceUnit}`),
    formatDistance: (distanceKm) =>
      appendUnit(formatDistanceValue(distanceKm, distanceUnit), distanceUnit),
    formatWeight: (weightKg) => appendUnit(formatWeightValue(weightKg, weightUnit), weightUnit),
    formatIncline: (inclinePct) => `${roundToDigits(inclinePct, 1)}%`,
    formatCadence: (cadenceRpm) => appendUnit(cadenceRpm, 'rpm'),
  };
}
