import type { Weekday } from '../plan/localDate';
import type { Slot } from '../plan/planEntry';

/** IDs are stored in the database and in backups, so they never change. */
export const programIds = ['walkToRun', 'quietStrength', 'cyclingBase'] as const;
export type ProgramId = (typeof programIds)[number];

/** The user's participation in a program. Its templates and plan entries reference it. */
export interface Enrollment {
  id: string;
  programId: ProgramId;
  /** The training days, in ascending order. Rescheduling moves entries to these weekdays. */
  weekdays: Weekday[];
  slot: Slot;
  hasLeft: boolean;
  createdAt: number;
  updatedAt: number;
}
