import type { SessionHeader } from './session';
import { getLocalDate } from '../plan/localDate';

/**
 * False for a manual entry, whose start is assumed, and for a start that falls on another date in
 * the phone's current time zone.
 */
export function hasKnownStartTime({ isManualEntry, startedAt, localDate }: SessionHeader): boolean {
  return !isManualEntry && getLocalDate(startedAt) === localDate;
}
