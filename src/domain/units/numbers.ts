/** Inclusive bounds. */
export interface NumberRange {
  min: number;
  max: number;
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function roundToDigits(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** NFKC maps the full-width digits and punctuation of East Asian keyboards to ASCII. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').trim();
}

// A trailing separator is accepted because it is an intermediate state of typing.
const decimalPattern = /^(\d+[.,]?\d*|[.,]\d+)$/;

function parseUnsignedNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  return decimalPattern.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null;
}

/** Accepts `.` and `,` as separator. Returns null unless the rounded value is within `range`. */
export function parseDecimal(
  text: string,
  range: NumberRange,
  fractionDigitCount: number = 1,
): number | null {
  const value = parseUnsignedNumber(text);
  if (value === null) return null;
  const roundedValue = roundToDigits(value, fractionDigitCount);
  return isInRange(roundedValue, range) ? roundedValue : null;
}

/** Returns null unless `text` is a whole number within `range`. */
export function parseInteger(text: string, range: NumberRange): number | null {
  const value = parseUnsignedNumber(text);
  return value !== null && Number.isInteger(value) && isInRange(value, range) ? value : null;
}
