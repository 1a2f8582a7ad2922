import { sessionDistanceRanges } from './limits';
import type { TemplateType } from '../template/template';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units/distance';
import { parseDecimal } from '../units/numbers';

/** The precision of a treadmill or bike console. */
const fractionDigitCount = 2;

export function hasDistance(type: TemplateType): boolean {
  return type === 'running' || type === 'cycling';
}

/** The distance in `unit`, without the unit symbol. */
export function formatSessionDistance(distanceKm: number, unit: DistanceUnit): string {
  return convertFromKm(distanceKm, unit).toFixed(fractionDigitCount);
}

/** Returns the unrounded km value, or null unless `text` is a valid distance in `unit`. */
export function parseSessionDistanceKm(text: string, unit: DistanceUnit): number | null {
  const distance = parseDecimal(text, sessionDistanceRanges[unit], fractionDigitCount);
  return distance === null ? null : convertToKm(distance, unit);
}
