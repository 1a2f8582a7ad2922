import { templateLimits } from '@/domain/template/limits';
import type { DistanceUnit } from '@/domain/units/distance';
import { formatDurationText, parseDurationSec, type DurationText } from '@/domain/units/duration';
import { parseDecimal, parseInteger, type NumberRange } from '@/domain/units/numbers';
import { formatSpeedValue, parseSpeedKmh } from '@/domain/units/speed';
import { formatWeightValue, parseWeightKg, type WeightUnit } from '@/domain/units/weight';

// An input is the stored number until the user edits the field, and the typed text from then on.
// Rounding for display therefore never changes an unedited value. Invalid text parses to NaN,
// which the template schema rejects.

export type NumberInput = number | string;
export type DurationInput = number | DurationText;
/** Typed text keeps its unit, because the unit can change while the editor is open. */
export type SpeedInput = number | { text: string; unit: DistanceUnit };

function isBlank(input: NumberInput): boolean {
  return String(input).trim() === '';
}

export function parseIntegerInput(input: NumberInput, range: NumberRange): number {
  return typeof input === 'number' ? input : (parseInteger(input, range) ?? NaN);
}

export function parseCadenceInput(input: NumberInput): number | null {
  return isBlank(input) ? null : parseIntegerInput(input, templateLimits.cadenceRpm);
}

export function parseInclineInput(input: NumberInput): number {
  if (typeof input === 'number') return input;
  return parseDecimal(input, templateLimits.inclinePct) ?? NaN;
}

export function formatInclineInput(input: NumberInput): string {
  return typeof input === 'number' ? input.toFixed(1) : input;
}

export function parseWeightInput(input: NumberInput, unit: WeightUnit): number | null {
  if (typeof input === 'number') return input;
  return isBlank(input) ? null : (parseWeightKg(input, unit) ?? NaN);
}

export function formatWeightInput(input: NumberInput, unit: WeightUnit): string {
  return typeof input === 'number' ? formatWeightValue(input, unit) : input;
}

export function parseDurationInput(input: DurationInput): number {
  if (typeof input === 'number') return input;
  return parseDurationSec(input, templateLimits.durationSec) ?? NaN;
}

export function formatDurationInput(input: DurationInput): DurationText {
  return typeof input === 'number' ? formatDurationText(input) : input;
}

/** Text that was invalid in the unit it was typed in is read in `displayedUnit`. */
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
