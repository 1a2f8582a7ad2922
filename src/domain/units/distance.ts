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

export function getDistanceKm(speedKmh: number, durationSec: number): number {
  return (speedKmh * durationSec) / 3600;
}
