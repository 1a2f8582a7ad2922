import type { Enrollment } from './enrollment';
import type { LocalDate } from '../plan/localDate';
import type { PlanEntry } from '../plan/planEntry';

export interface ProgramEntry extends PlanEntry {
  enrollmentId: string;
  programWorkoutIndex: number;
}

export function isProgramEntry(entry: PlanEntry): entry is ProgramEntry {
  return entry.enrollmentId !== null && entry.programWorkoutIndex !== null;
}

export function isOpenEntry(entry: PlanEntry): boolean {
  return entry.sessionId === null && !entry.isSkipped;
}

function getLastDoneIndex(entries: readonly ProgramEntry[]): number {
  return entries.findLast((entry) => entry.sessionId !== null)?.programWorkoutIndex ?? -1;
}

/**
 * The open entries from `missedEntry` on. Those missed since the last session are included too,
 * so that a long break does not drop steps of the progression.
 */
export function listRemainingEntries(
  entries: readonly ProgramEntry[],
  missedEntry: ProgramEntry,
): ProgramEntry[] {
  const firstIndex = Math.min(missedEntry.programWorkoutIndex, getLastDoneIndex(entries) + 1);
  return entries.filter((entry) => isOpenEntry(entry) && entry.programWorkoutIndex >= firstIndex);
}

export interface ProgramProgress {
  enrollment: Enrollment;
  /** In program order. Entries that the user removed are absent. */
  entries: readonly ProgramEntry[];
  doneCount: number;
  /** The first workout missed since the last session. */
  missedEntry: ProgramEntry | null;
  /** The first open entry from today on, or else `missedEntry`. Null once the program is over. */
  nextEntry: ProgramEntry | null;
}

export interface ActiveProgramProgress extends ProgramProgress {
  nextEntry: ProgramEntry;
}

export function isProgramActive(progress: ProgramProgress): progress is ActiveProgramProgress {
  return progress.nextEntry !== null;
}

/** `entries` must be in program order. */
export function getProgramProgress(
  enrollment: Enrollment,
  entries: readonly ProgramEntry[],
  today: LocalDate,
): ProgramProgress {
  const openEntries = entries.filter(isOpenEntry);
  const lastDoneIndex = getLastDoneIndex(entries);
  const missedEntry =
    openEntries.find((entry) => entry.date < today && entry.programWorkoutIndex > lastDoneIndex) ??
    null;
  return {
    enrollment,
    entries,
    doneCount: entries.filter((entry) => entry.sessionId !== null).length,
    missedEntry,
    nextEntry: openEntries.find((entry) => entry.date >= today) ?? missedEntry,
  };
}

export function isWorkoutDone({ entries }: ProgramProgress, workoutIndex: number): boolean {
  return entries.some(
    (entry) => entry.programWorkoutIndex === workoutIndex && entry.sessionId !== null,
  );
}
