import type { DistanceUnit } from '../units/distance';
import { isInRange, type NumberRange } from '../units/numbers';

/** These limit typed input. A duration that the player measured can be outside `activeSec`. */
export const sessionLimits = {
  /** In code points, after trimming. */
  noteLength: { min: 0, max: 1000 },
  activeSec: { min: 1, max: 12 * 3600 },
} satisfies Record<string, NumberRange>;

/** Valid typed distances in each unit. */
export const sessionDistanceRanges: Record<DistanceUnit, NumberRange> = {
  km: { min: 0.01, max: 500 },
  mi: { min: 0.01, max: 310 },
};

export function isValidNote(text: string): boolean {
  return isInRange([...text.trim()].length, sessionLimits.noteLength);
}

/** The stored form of a typed note: trimmed, and null if blank. */
export function normalizeNote(text: string): string | null {
  const note = text.trim();
  return note === '' ? null : note;
}
