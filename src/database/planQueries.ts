import {
  summarizeDays,
  type DaySummariesByDate,
  type EntryOutcome,
} from '@/domain/plan/daySummary';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';
import { planEntriesTable, planOrderClause } from './planTables';
import { sessionsTable } from './sessionTables';
import { inJsonArray, selectRows } from './table';
import { listTemplatesById } from './templateRepository';

/** Loads entries with their templates and sessions. `clauses` follows `FROM plan_entries`. */
async function selectPlannedWorkouts(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<PlannedWorkout[]> {
  const entries = await selectRows(executor, planEntriesTable, clauses, parameters);
  if (entries.length === 0) return [];
  const templateIds = entries.map((entry) => entry.templateId);
  const templates = await listTemplatesById(executor, templateIds);
  const sessions = await selectRows(executor, sessionsTable, `WHERE id ${inJsonArray}`, [
    JSON.stringify(entries.map((entry) => entry.sessionId)),
  ]);
  return entries.map((entry) => {
    const template = templates.find(({ id }) => id === entry.templateId);
    if (template === undefined) {
      throw new Error(`template ${entry.templateId} of plan entry ${entry.id} does not exist`);
    }
    return { entry, template, session: sessions.find(({ id }) => id === entry.sessionId) ?? null };
  });
}

/** Both dates are inclusive. */
export function listPlannedWorkouts(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PlannedWorkout[]> {
  const clauses = `WHERE date BETWEEN ? AND ? ${planOrderClause}`;
  return selectPlannedWorkouts(executor, clauses, [startDate, endDate]);
}

export async function findPlannedWorkout(
  executor: SqlExecutor,
  entryId: string,
): Promise<PlannedWorkout | null> {
  const [workout] = await selectPlannedWorkouts(executor, 'WHERE id = ?', [entryId]);
  return workout ?? null;
}

/** The first entry after `date` that can be started. */
export async function findNextPlannedWorkout(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<PlannedWorkout | null> {
  // Without INDEXED BY, SQLite can choose the session_id index and sort every open entry.
  const clauses = `INDEXED BY plan_entries_by_date
    WHERE date > ? AND session_id IS NULL
      AND EXISTS (SELECT 1 FROM templates WHERE templates.id = template_id AND is_deleted = 0)
    ${planOrderClause} LIMIT 1`;
  const [workout] = await selectPlannedWorkouts(executor, clauses, [date]);
  return workout ?? null;
}

/** Both dates are inclusive. Loads no template, because a month can reference dozens. */
export async function getDaySummaries(
  executor: SqlExecutor,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DaySummariesByDate> {
  const outcomes = await executor.execute<EntryOutcome>(
    `SELECT date, slot, sessions.status AS sessionStatus
      FROM plan_entries LEFT JOIN sessions ON sessions.id = session_id
      WHERE date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return summarizeDays(outcomes);
}
