import type { DistanceUnit } from '@/domain/units/distance';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { getPaceSec, getSpeedKmhForPace, parsePaceSec } from '@/domain/units/pace';
import { formatSpeedValue, parseSpeedKmh } from '@/domain/units/speed';

export type PaceField = 'speed' | 'pace';

/**
 * The user's last input. Both fields derive from it, so that neither the conversion nor the unit
 * toggle accumulates rounding error.
 */
export interface PaceEntry {
  field: PaceField;
  text: string;
  /** The unit that was selected when `text` was typed. */
  unit: DistanceUnit;
}

/** Null if the entry is empty or invalid. */
export function parseEntrySpeedKmh({ field, text, unit }: PaceEntry): number | null {
  if (field === 'speed') return parseSpeedKmh(text, unit);
  const paceSec = parsePaceSec(text, unit);
  return paceSec === null ? null : getSpeedKmhForPace(paceSec, unit);
}

export function formatFieldValue(speedKmh: number, field: PaceField, unit: DistanceUnit): string {
  return field === 'speed'
    ? formatSpeedValue(speedKmh, unit)
    : formatMinutesAndSeconds(getPaceSec(speedKmh, unit));
}

/** The typed text where it was typed, and the converted value everywhere else. */
export function getFieldText(entry: PaceEntry, field: PaceField, unit: DistanceUnit): string {
  if (entry.field === field && entry.unit === unit) return entry.text;
  const speedKmh = parseEntrySpeedKmh(entry);
  return speedKmh === null ? '' : formatFieldValue(speedKmh, field, unit);
}

/** Rewrites a valid entry in its standard form: `530` becomes `5:30`. */
export function normalizeEntry(entry: PaceEntry): PaceEntry {
  const speedKmh = parseEntrySpeedKmh(entry);
  if (speedKmh === null) return entry;
  return { ...entry, text: formatFieldValue(speedKmh, entry.field, entry.unit) };
}
