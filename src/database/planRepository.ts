import type { PlanEntry } from '@/domain/plan/planEntry';
import { listRepeatDates, type WeeklyRepeat } from '@/domain/plan/weeklyRepeat';

import type { SqlExecutor } from './database';
import { planEntriesTable } from './planTables';
import { insertRows, selectRows, upsertRows } from './table';
import { findTemplate } from './templateRepository';
import type { WriteContext } from './writeContext';

export type NewPlanEntry = Pick<PlanEntry, 'date' | 'slot' | 'templateId'> &
  Partial<Pick<PlanEntry, 'seriesId' | 'enrollmentId' | 'programWorkoutIndex'>>;
export type PlanEntryMove = Pick<PlanEntry, 'id' | 'date' | 'slot'>;
export type PlanEntrySkip = Pick<PlanEntry, 'id' | 'isSkipped'>;
export type PlanEntryRepeat = Pick<PlanEntry, 'id'> & WeeklyRepeat;

export async function getPlanEntry(executor: SqlExecutor, entryId: string): Promise<PlanEntry> {
  const [entry] = await selectRows(executor, planEntriesTable, 'WHERE id = ?', [entryId]);
  if (entry === undefined) throw new Error(`plan entry ${entryId} does not exist`);
  return entry;
}

async function assertTemplateExists(executor: SqlExecutor, templateId: string): Promise<void> {
  if ((await findTemplate(executor, templateId)) === null) {
    throw new Error(`template ${templateId} does not exist or is deleted`);
  }
}

/** The `sortOrder` that puts an entry after all others in the slot. */
async function getNextSortOrder(
  executor: SqlExecutor,
  { date, slot }: Pick<PlanEntry, 'date' | 'slot'>,
): Promise<number> {
  const [row] = await executor.execute<{ sortOrder: number | null }>(
    'SELECT max(sort_order) + 1 AS sortOrder FROM plan_entries WHERE date = ? AND slot = ?',
    [date, slot],
  );
  return row?.sortOrder ?? 0;
}

/** An unsaved entry at the end of its slot. */
async function createOpenEntry(
  { transaction, nowMs, createId }: WriteContext,
  newEntry: NewPlanEntry,
): Promise<PlanEntry> {
  return {
    id: createId(),
    sortOrder: await getNextSortOrder(transaction, newEntry),
    sessionId: null,
    seriesId: null,
    enrollmentId: null,
    programWorkoutIndex: null,
    isSkipped: false,
    updatedAt: nowMs,
    ...newEntry,
  };
}

export async function addPlanEntry(context: WriteContext, newEntry: NewPlanEntry): Promise<void> {
  await assertTemplateExists(context.transaction, newEntry.templateId);
  const entry = await createOpenEntry(context, newEntry);
  await insertRows(context.transaction, planEntriesTable, [entry]);
}

/** The entry stays in its series. A skipped entry is open again on another date. */
export async function movePlanEntry(
  { transaction, nowMs }: WriteContext,
  { id, date, slot }: PlanEntryMove,
): Promise<void> {
  const entry = await getPlanEntry(transaction, id);
  await assertTemplateExists(transaction, entry.templateId);
  const sortOrder = await getNextSortOrder(transaction, { date, slot });
  const isSkipped = entry.isSkipped && date === entry.date;
  await upsertRows(transaction, planEntriesTable, [
    { ...entry, date, slot, sortOrder, isSkipped, updatedAt: nowMs },
  ]);
}

export async function setPlanEntrySkipped(
  { transaction, nowMs }: WriteContext,
  { id, isSkipped }: PlanEntrySkip,
): Promise<void> {
  await transaction.execute('UPDATE plan_entries SET is_skipped = ?, updated_at = ? WHERE id = ?', [
    Number(isSkipped),
    nowMs,
    id,
  ]);
}

/**
 * Returns the number of added entries. A date that already has the template in the same slot gets
 * no second entry, so repeating an entry of a series extends that series.
 */
export async function repeatPlanEntry(
  context: WriteContext,
  { id, ...repeat }: PlanEntryRepeat,
): Promise<number> {
  const { transaction, nowMs, createId } = context;
  const entry = await getPlanEntry(transaction, id);
  const { slot, templateId } = entry;
  await assertTemplateExists(transaction, templateId);
  const existingRows = await transaction.execute<Pick<PlanEntry, 'date'>>(
    'SELECT date FROM plan_entries WHERE template_id = ? AND date > ? AND slot = ?',
    [templateId, entry.date, slot],
  );
  const existingDates = new Set(existingRows.map((row) => row.date));
  const newDates = listRepeatDates(entry.date, repeat).filter((date) => !existingDates.has(date));

  const seriesId = entry.seriesId ?? createId();
  const entries: PlanEntry[] = [{ ...entry, seriesId, updatedAt: nowMs }];
  for (const date of newDates) {
    entries.push(await createOpenEntry(context, { date, slot, templateId, seriesId }));
  }
  await upsertRows(transaction, planEntriesTable, entries);
  return newDates.length;
}
