import { addDaysToDate, type LocalDate } from './localDate';
import type { PlannedWorkout } from './planEntry';
import type { SessionStatus } from '../session/session';

export type EntryStatus = SessionStatus | 'planned' | 'missed' | 'skipped';

export function getEntryStatus({ entry, session }: PlannedWorkout, today: LocalDate): EntryStatus {
  if (session !== null) return session.status;
  if (entry.isSkipped) return 'skipped';
  return entry.date < today ? 'missed' : 'planned';
}

const missedReminderDayCount = 3;

/** The earliest date whose missed workouts the user is still asked about. */
export function getMissedReminderStart(today: LocalDate): LocalDate {
  return addDaysToDate(today, -missedReminderDayCount);
}
