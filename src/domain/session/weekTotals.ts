import type { LocalDate } from '../plan/localDate';
import { roundToMinutes } from '../units/duration';

export interface WeekTotals {
  weekStart: LocalDate;
  activeSec: number;
  sessionCount: number;
  distanceKm: number;
}

export function getActiveMinutes({ activeSec, sessionCount }: WeekTotals): number {
  return sessionCount === 0 ? 0 : roundToMinutes(activeSec);
}
