import type { XmlElement } from './parseXml';
import { getExcerpt, ZwoError } from './zwoError';

export interface StepElement extends XmlElement {
  stepNumber: number;
}

type Validator = (value: number, text: string) => boolean;

/** A larger value is watts or a percentage, not a fraction. */
const maxPower = 10;
/** In `5,400` the comma can be a decimal or a thousands separator. */
const ambiguousCommaPattern = /,\d{3}$/;

/** Returns null if the attribute is absent or empty. Accepts a decimal comma. */
export function readNumber(
  { attributes, stepNumber }: StepElement,
  attribute: string,
  isValid: Validator = () => true,
): number | null {
  const text = attributes[attribute.toLowerCase()] ?? '';
  if (text === '') return null;
  const value = Number(text.replace(',', '.'));
  if (Number.isFinite(value) && isValid(value, text)) return value;
  throw new ZwoError({ code: 'invalidAttribute', stepNumber, attribute, value: getExcerpt(text) });
}

export function throwMissingAttribute({ stepNumber }: StepElement, attribute: string): never {
  throw new ZwoError({ code: 'missingAttribute', stepNumber, attribute });
}

export function readLength(element: StepElement, attribute: string): number {
  const isValid: Validator = (value, text) => value >= 0 && !ambiguousCommaPattern.test(text);
  return readNumber(element, attribute, isValid) ?? throwMissingAttribute(element, attribute);
}

export function readRepeatCount(element: StepElement): number {
  return readNumber(element, 'Repeat', (value) => Number.isInteger(value) && value >= 1) ?? 1;
}

export function readPower(element: StepElement, attribute: string): number | null {
  return readNumber(element, attribute, (value) => value >= 0 && value <= maxPower);
}

/** Exporters write 0 for "no cadence target". */
export function readCadence(element: StepElement, attribute: string): number | null {
  const cadenceRpm = readNumber(element, attribute);
  return cadenceRpm === 0 ? null : cadenceRpm;
}

/** The midpoint of `<prefix>Low` and `<prefix>High`, or the only one of them that is present. */
export function readMidpoint(
  element: StepElement,
  prefix: string,
  readValue: (element: StepElement, attribute: string) => number | null,
): number | null {
  const low = readValue(element, `${prefix}Low`);
  const high = readValue(element, `${prefix}High`);
  return low === null || high === null ? (low ?? high) : (low + high) / 2;
}
