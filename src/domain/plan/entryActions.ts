import type { LocalDate } from './localDate';
import type { PlannedWorkout } from './planEntry';

const entryActions = [
  'markAsDone',
  'moveToSlot',
  'moveToDay',
  'repeat',
  'remove',
  'removeFollowing',
] as const;
export type EntryAction = (typeof entryActions)[number];

/** The actions that apply to an entry, in menu order. */
export function listEntryActions(
  { entry, template, session }: PlannedWorkout,
  today: LocalDate,
): EntryAction[] {
  if (template.isDeleted) return ['remove'];
  const isOpen = session === null;
  const availability: Record<EntryAction, boolean> = {
    markAsDone: isOpen && entry.date <= today,
    moveToSlot: true,
    moveToDay: isOpen,
    // A program has its own schedule.
    repeat: entry.enrollmentId === null,
    remove: true,
    removeFollowing: isOpen && entry.seriesId !== null,
  };
  return entryActions.filter((action) => availability[action]);
}
