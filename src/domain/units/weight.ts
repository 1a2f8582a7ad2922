import { parseDecimal, roundToDigits, type NumberRange } from './numbers';

export const weightUnits = ['kg', 'lb'] as const;
export type WeightUnit = (typeof weightUnits)[number];

const kgPerUnit: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** Valid input per dumbbell in each unit. */
export const weightRanges: Record<WeightUnit, NumberRange> = {
  kg: { min: 0.1, max: 200 },
  lb: { min: 0.1, max: 440.9 },
};

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / kgPerUnit[unit];
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * kgPerUnit[unit];
}

/** The weight in `unit` with at most one decimal and no unit symbol. */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return String(roundToDigits(convertFromKg(weightKg, unit), 1));
}

/** Returns the unrounded kg value, or null unless `text` is a valid weight in `unit`. */
export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  const weight = parseDecimal(text, weightRanges[unit]);
  return weight === null ? null : convertToKg(weight, unit);
}
