import { isInRange, normalizeNumberText, parseInteger, type NumberRange } from './numbers';

/** The two inputs of a duration field. */
export interface DurationText {
  minutes: string;
  seconds: string;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `m:ss`, where the minutes can exceed 59, as in a pace of 100:00. */
export function formatMinutesAndSeconds(durationSec: number): string {
  const { minutes, seconds } = formatDurationText(durationSec);
  return `${minutes}:${seconds}`;
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.round(durationSec);
  const hourCount = Math.floor(wholeSec / 3600);
  const remainder = formatMinutesAndSeconds(wholeSec % 3600);
  return hourCount === 0 ? remainder : `${hourCount}:${remainder.padStart(5, '0')}`;
}

export function formatDurationText(durationSec: number): DurationText {
  const wholeSec = Math.round(durationSec);
  return { minutes: String(Math.floor(wholeSec / 60)), seconds: padToTwoDigits(wholeSec % 60) };
}

function parseDurationPart(text: string, max: number): number | null {
  return normalizeNumberText(text) === '' ? 0 : parseInteger(text, { min: 0, max });
}

/** An empty part is 0, and 90 seconds is 1:30. Returns null unless the sum is within `rangeSec`. */
export function parseDurationSec(text: DurationText, rangeSec: NumberRange): number | null {
  const minutes = parseDurationPart(text.minutes, rangeSec.max);
  const seconds = parseDurationPart(text.seconds, rangeSec.max);
  if (minutes === null || seconds === null) return null;
  const durationSec = minutes * 60 + seconds;
  return isInRange(durationSec, rangeSec) ? durationSec : null;
}

/** At least 1, so that a short duration does not read as none. */
export function roundToMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}
