import { roundToDigits } from './numbers';

export const distanceUnits = ['km', 'mi'] as const;
export type DistanceUnit = (typeof distanceUnits)[number];

const kmPerUnit: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Converts a distance in km, or a speed in km/h, to `unit`. */
export function convertFromKm(valueKm: number, unit: DistanceUnit): number {
  return valueKm / kmPerUnit[unit];
}

/** Converts a distance or a speed in `unit` to km or km/h. */
export function convertToKm(value: number, unit: DistanceUnit): number {
  return value * kmPerUnit[unit];
}

/** The distance in `unit` with one decimal. `toFixed` alone would round 15.45 down to 15.4. */
export function formatDistanceValue(distanceKm: number, unit: DistanceUnit): string {
  // A sum such as 0.7 + 0.35 falls just below 1.05 in binary.
  const distance = roundToDigits(convertFromKm(distanceKm, unit), 6);
  return roundToDigits(distance, 1).toFixed(1);
}

export function getDistanceKm(speedKmh: number, durationSec: number): number {
  return (speedKmh * durationSec) / 3600;
}
