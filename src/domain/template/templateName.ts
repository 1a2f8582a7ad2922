import { templateLimits } from './limits';
import { isInRange } from '../units/numbers';

export function isValidTemplateName(name: string): boolean {
  return isInRange([...name.trim()].length, templateLimits.nameLength);
}

/** Shortens `name` so that it is within the length limit with `suffix` appended. */
export function fitTemplateName(name: string, suffix: string = ''): string {
  const availableLength = templateLimits.nameLength.max - [...suffix].length;
  return [...name.trim()].slice(0, availableLength).join('').trimEnd() + suffix;
}
