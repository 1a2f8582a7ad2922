import { convertFromKm, convertToKm, type DistanceUnit } from './distance';
import { parseDecimal, type NumberRange } from './numbers';

/** Valid input in km/h and in mph. */
export const speedRanges: Record<DistanceUnit, NumberRange> = {
  km: { min: 1, max: 25 },
  mi: { min: 0.6, max: 15.5 },
};

export const speedUnitSymbols: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

/** The speed in `unit` with one decimal and no unit symbol. */
export function formatSpeedValue(speedKmh: number, unit: DistanceUnit): string {
  return convertFromKm(speedKmh, unit).toFixed(1);
}

/**
 * Returns null unless `text` is a valid speed in `unit`. The km/h value is not rounded, because
 * one decimal would turn 6.0 mph into a pace of 9:57/mi instead of 10:00/mi.
 */
export function parseSpeedKmh(text: string, unit: DistanceUnit): number | null {
  const speed = parseDecimal(text, speedRanges[unit]);
  return speed === null ? null : convertToKm(speed, unit);
}
