import type { LocalDate } from './localDate';
import type { SessionHeader } from '../session/session';
import type { Template } from '../template/template';

export const slots = ['morning', 'afternoon'] as const;
export type Slot = (typeof slots)[number];

export function getOtherSlot(slot: Slot): Slot {
  return slot === 'morning' ? 'afternoon' : 'morning';
}

export interface PlanEntry {
  id: string;
  date: LocalDate;
  slot: Slot;
  templateId: string;
  /** Position within the date and slot. */
  sortOrder: number;
  /** The only stored direction of the link between an entry and a session. */
  sessionId: string | null;
  /** Shared by an entry and the entries that "Repeat weekly" created from it. */
  seriesId: string | null;
  /** The program enrollment that scheduled the entry. */
  enrollmentId: string | null;
  /** Zero-based position in the program; non-null exactly when `enrollmentId` is. */
  programWorkoutIndex: number | null;
  /** The user missed the workout and chose Skip. */
  isSkipped: boolean;
  updatedAt: number;
}

/** A plan entry with the records that it references. The template can be deleted. */
export interface PlannedWorkout {
  entry: PlanEntry;
  template: Template;
  session: SessionHeader | null;
}
