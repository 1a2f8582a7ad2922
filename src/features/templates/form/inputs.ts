import { templateLimits } from '@/domain/template/limits';
import { formatDurationText, parseDurationSec, type DurationText } from '@/domain/units/duration';
import { parseDecimal, parseInteger, type NumberRange } from '@/domain/units/numbers';
import { formatWeightValue, parseWeightKg, type WeightUnit } from '@/domain/units/weight';

// An input is the stored number until the user edits the field, and the typed text from then on.
// Rounding for display therefore never changes an unedited value. Invalid text parses to NaN,
// which the template schema rejects.

export type NumberInput = number | string;
export type DurationInput = number | DurationText;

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
