import type { LocalDate } from '../plan/localDate';

export interface WeekTotals {
  weekStart: LocalDate;
  activeSec: number;
  sessionCount: number;
  distanceKm: number;
}

/** Rounded to whole minutes, but at least 1 for a week with a session, so that it is not empty. */
export function getActiveMinutes({ activeSec, sessionCount }: WeekTotals): number {
  return sessionCount === 0 ? 0 : Math.max(1, Math.round(activeSec / 60));
}
