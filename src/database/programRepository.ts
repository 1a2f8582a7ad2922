import {
  getPersonalSpeeds,
  replacePersonalSpeeds,
  type PersonalSpeeds,
} from '@/domain/library/personalSpeeds';
import {
  resolveWorkout,
  type BundledWorkout,
  type WorkoutSettings,
} from '@/domain/library/workoutContent';
import { getLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { PlanEntry } from '@/domain/plan/planEntry';
import type { Enrollment, ProgramId } from '@/domain/program/enrollment';
import {
  appendWeekNumber,
  getProgramPosition,
  listProgramWorkouts,
} from '@/domain/program/program';
import {
  getProgramProgress,
  isProgramActive,
  isProgramEntry,
  listRemainingEntries,
  type ProgramEntry,
  type ProgramProgress,
} from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { assignTrainingDates, type ProgramSchedule } from '@/domain/program/programSchedule';

import type { SqlExecutor } from './database';
import { selectEnrollments, upsertEnrollments } from './enrollmentRows';
import { addPlanEntry, movePlanEntry } from './planRepository';
import { planEntriesTable } from './planTables';
import { selectTemplates } from './selectTemplates';
import { getStoredSettings, updateSettings } from './settingsRepository';
import { selectRows } from './table';
import { createTemplate, updateTemplate } from './templateRepository';
import type { WriteContext } from './writeContext';

/** Newest first, including those that the user has left. */
export function listEnrollments(executor: SqlExecutor): Promise<Enrollment[]> {
  return selectEnrollments(executor, 'ORDER BY created_at DESC, rowid DESC');
}

/** Omits an entry without a session whose template is deleted: it cannot be started or moved. */
async function listProgramEntries(
  executor: SqlExecutor,
  enrollmentId: string,
): Promise<ProgramEntry[]> {
  const entries = await selectRows(
    executor,
    planEntriesTable,
    `JOIN templates ON templates.id = template_id
      WHERE plan_entries.enrollment_id = ? AND (session_id IS NOT NULL OR is_deleted = 0)
      ORDER BY program_workout_index`,
    [enrollmentId],
  );
  return entries.filter(isProgramEntry);
}

/** Active and finished enrollments, newest first. */
export async function listProgramProgress(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<ProgramProgress[]> {
  const progressList: ProgramProgress[] = [];
  for (const enrollment of await listEnrollments(executor)) {
    if (enrollment.hasLeft) continue;
    const entries = await listProgramEntries(executor, enrollment.id);
    progressList.push(getProgramProgress(enrollment, entries, today));
  }
  return progressList;
}

async function listActiveEnrollments({ transaction, nowMs }: WriteContext): Promise<Enrollment[]> {
  const progressList = await listProgramProgress(transaction, getLocalDate(nowMs));
  return progressList.filter(isProgramActive).map((progress) => progress.enrollment);
}

export interface EnrollmentRequest {
  programId: ProgramId;
  schedule: ProgramSchedule;
  settings: WorkoutSettings;
}

async function createProgramEntries(
  context: WriteContext,
  enrollmentId: string,
  { programId, schedule, settings }: EnrollmentRequest,
): Promise<void> {
  const { slot } = schedule;
  const datedWorkouts = assignTrainingDates(listProgramWorkouts(programsById[programId]), schedule);
  const templateIdsByWorkout = new Map<BundledWorkout, string>();
  for (const [programWorkoutIndex, { item: workout, date }] of datedWorkouts.entries()) {
    let templateId = templateIdsByWorkout.get(workout);
    if (templateId === undefined) {
      const { weekNumber } = getProgramPosition(programWorkoutIndex);
      const name = appendWeekNumber(workout.name, weekNumber);
      const definition = resolveWorkout({ ...workout, name }, settings);
      templateId = (await createTemplate(context, definition, enrollmentId)).id;
      templateIdsByWorkout.set(workout, templateId);
    }
    await addPlanEntry(context, { date, slot, templateId, enrollmentId, programWorkoutIndex });
  }
}

/** Idempotent: it writes nothing while the same program is active. */
export async function enrollInProgram(
  context: WriteContext,
  request: EnrollmentRequest,
): Promise<void> {
  const { programId, schedule } = request;
  const activeEnrollments = await listActiveEnrollments(context);
  if (activeEnrollments.some((enrollment) => enrollment.programId === programId)) return;

  const enrollment: Enrollment = {
    id: context.createId(),
    programId,
    weekdays: schedule.weekdays,
    slot: schedule.slot,
    hasLeft: false,
    createdAt: context.nowMs,
    updatedAt: context.nowMs,
  };
  await upsertEnrollments(context.transaction, [enrollment]);
  await createProgramEntries(context, enrollment.id, request);
}

/** Moves the remaining entries, in order, to the enrollment's weekdays from today on. */
export async function rescheduleProgram(
  context: WriteContext,
  missedEntry: PlanEntry,
): Promise<void> {
  const { transaction, nowMs } = context;
  const [enrollment] = await selectEnrollments(transaction, 'WHERE id = ?', [
    missedEntry.enrollmentId,
  ]);
  if (enrollment === undefined || !isProgramEntry(missedEntry)) {
    throw new Error(`plan entry ${missedEntry.id} belongs to no enrollment`);
  }
  const entries = await listProgramEntries(transaction, enrollment.id);
  const doneDates = entries.filter((entry) => entry.sessionId !== null).map((entry) => entry.date);
  const moves = assignTrainingDates(
    listRemainingEntries(entries, missedEntry),
    { startDate: getLocalDate(nowMs), weekdays: enrollment.weekdays },
    doneDates,
  );
  for (const { item: entry, date } of moves) await movePlanEntry(context, { ...entry, date });
}

/** Removes only the open entries. Templates, sessions and done or skipped entries remain. */
export async function leaveProgram(
  { transaction, nowMs }: WriteContext,
  enrollmentId: string,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM plan_entries WHERE enrollment_id = ? AND session_id IS NULL AND is_skipped = 0',
    [enrollmentId],
  );
  await transaction.execute('UPDATE enrollments SET has_left = 1, updated_at = ? WHERE id = ?', [
    nowMs,
    enrollmentId,
  ]);
}

/** Also applies `speeds` to the running templates of active programs. */
export async function savePersonalSpeeds(
  context: WriteContext,
  speeds: PersonalSpeeds,
): Promise<void> {
  const { transaction } = context;
  const previousSpeeds = getPersonalSpeeds(await getStoredSettings(transaction));
  await updateSettings(context, speeds);
  for (const enrollment of await listActiveEnrollments(context)) {
    const clauses = 'WHERE enrollment_id = ? AND is_deleted = 0';
    for (const { id, definition } of await selectTemplates(transaction, clauses, [enrollment.id])) {
      if (definition.type !== 'running') continue;
      await updateTemplate(context, {
        id,
        definition: replacePersonalSpeeds(definition, previousSpeeds, speeds),
      });
    }
  }
}
