import type { DistanceUnit } from './distance';
import { formatSpeedValue, parseSpeedKmh } from './speed';

/**
 * The state of a speed field: the exact km/h value until the user edits it, then the typed text.
 * The text keeps its unit, so that switching the displayed unit never changes the speed.
 */
export type SpeedInput = number | { text: string; unit: DistanceUnit };

/** In km/h, or NaN. Text that was invalid in the unit it was typed in is read in `displayedUnit`. */
export function parseSpeedInput(input: SpeedInput, displayedUnit: DistanceUnit): number {
  if (typeof input === 'number') return input;
  return parseSpeedKmh(input.text, input.unit) ?? parseSpeedKmh(input.text, displayedUnit) ?? NaN;
}

export function formatSpeedInput(input: SpeedInput, displayedUnit: DistanceUnit): string {
  if (typeof input === 'number') return formatSpeedValue(input, displayedUnit);
  const speedKmh = parseSpeedKmh(input.text, input.unit);
  const needsConversion = speedKmh !== null && input.unit !== displayedUnit;
  return needsConversion ? formatSpeedValue(speedKmh, displayedUnit) : input.text;
}
