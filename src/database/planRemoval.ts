import { getLocalDate } from '@/domain/plan/localDate';
import type { PlanEntry } from '@/domain/plan/planEntry';

import type { SqlExecutor } from './database';
import { getPlanEntry } from './planRepository';
import { planEntriesTable, planOrderClause } from './planTables';
import { inJsonArray, insertRows, selectRows } from './table';
import type { WriteContext } from './writeContext';

export interface PlanEntryRemoval extends Pick<PlanEntry, 'id'> {
  /** `following` is the entry and the later ones of its series, except those with a session. */
  scope: 'single' | 'following';
}

async function listOpenEntriesFrom(executor: SqlExecutor, entry: PlanEntry): Promise<PlanEntry[]> {
  const clauses = `WHERE id = ? OR series_id = ? ${planOrderClause}`;
  const series = await selectRows(executor, planEntriesTable, clauses, [entry.id, entry.seriesId]);
  const entryIndex = series.findIndex(({ id }) => id === entry.id);
  return series.slice(entryIndex).filter(({ sessionId }) => sessionId === null);
}

/** Returns the removed entries for `restorePlanEntries`. Linked sessions are kept. */
export async function removePlanEntries(
  { transaction }: WriteContext,
  { id, scope }: PlanEntryRemoval,
): Promise<PlanEntry[]> {
  const entry = await getPlanEntry(transaction, id);
  const entries = scope === 'single' ? [entry] : await listOpenEntriesFrom(transaction, entry);
  await transaction.execute(`DELETE FROM plan_entries WHERE id ${inJsonArray}`, [
    JSON.stringify(entries.map((removedEntry) => removedEntry.id)),
  ]);
  return entries;
}

/**
 * Undoes `removePlanEntries`. A session or template that was deleted in the meantime has the
 * effect that it would have had on the stored entries.
 */
export async function restorePlanEntries(
  { transaction, nowMs }: WriteContext,
  entries: readonly PlanEntry[],
): Promise<void> {
  const sessionRows = await transaction.execute(`SELECT id FROM sessions WHERE id ${inJsonArray}`, [
    JSON.stringify(entries.map((entry) => entry.sessionId)),
  ]);
  const deletedTemplateRows = await transaction.execute(
    `SELECT id FROM templates WHERE is_deleted = 1 AND id ${inJsonArray}`,
    [JSON.stringify(entries.map((entry) => entry.templateId))],
  );
  const today = getLocalDate(nowMs);
  const restoredEntries = entries.flatMap((entry) => {
    const sessionId = sessionRows.some(({ id }) => id === entry.sessionId) ? entry.sessionId : null;
    const isTemplateDeleted = deletedTemplateRows.some(({ id }) => id === entry.templateId);
    const isUpcoming = sessionId === null && entry.date >= today;
    return isTemplateDeleted && isUpcoming ? [] : [{ ...entry, sessionId, updatedAt: nowMs }];
  });
  await insertRows(transaction, planEntriesTable, restoredEntries, 'ON CONFLICT (id) DO NOTHING');
}
