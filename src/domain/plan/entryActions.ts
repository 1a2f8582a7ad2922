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
  const hasTemplate = !template.isDeleted;
  const isOpen = session === null;
  const availability: Record<EntryAction, boolean> = {
    markAsDone: hasTemplate && isOpen && entry.date <= today,
    moveToSlot: hasTemplate,
    moveToDay: hasTemplate && isOpen,
    // A program has its own schedule.
    repeat: hasTemplate && entry.enrollmentId === null,
    remove: true,
    removeFollowing: isOpen && entry.seriesId !== null,
  };
  return entryActions.filter((action) => availability[action]);
}
