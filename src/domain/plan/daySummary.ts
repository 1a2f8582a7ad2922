import type { LocalDate } from './localDate';
import type { Slot } from './planEntry';
import { groupBy } from '../groupBy';
import type { SessionStatus } from '../session/session';

/** The part of a plan entry that the calendar needs. */
export interface EntryOutcome {
  date: LocalDate;
  slot: Slot;
  /** Null if the entry has no session. */
  sessionStatus: SessionStatus | null;
}

export type DayCompletion = 'none' | 'partial' | 'full';

export interface DaySummary {
  hasMorningEntry: boolean;
  hasAfternoonEntry: boolean;
  completion: DayCompletion;
}

/** Has a key only for a date with at least one entry. */
export type DaySummariesByDate = Record<LocalDate, DaySummary>;

/** `sessionStatuses` has one item per entry of the day. A partial session prevents `full`. */
export function getDayCompletion(
  sessionStatuses: readonly (SessionStatus | null)[],
): DayCompletion {
  if (sessionStatuses.every((status) => status === null)) return 'none';
  return sessionStatuses.every((status) => status === 'completed') ? 'full' : 'partial';
}

export function summarizeDays(outcomes: readonly EntryOutcome[]): DaySummariesByDate {
  const summaries: DaySummariesByDate = {};
  for (const [date, dayOutcomes] of groupBy(outcomes, (outcome) => outcome.date)) {
    summaries[date] = {
      hasMorningEntry: dayOutcomes.some(({ slot }) => slot === 'morning'),
      hasAfternoonEntry: dayOutcomes.some(({ slot }) => slot === 'afternoon'),
      completion: getDayCompletion(dayOutcomes.map(({ sessionStatus }) => sessionStatus)),
    };
  }
  return summaries;
}
