import { getLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { Template, TemplateDefinition } from '@/domain/template/template';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';

import type { SqlExecutor } from './database';
import { selectTemplates } from './selectTemplates';
import { inJsonArray } from './table';
import { upsertTemplate } from './upsertTemplate';
import type { WriteContext } from './writeContext';

/** Templates that are not deleted, newest first. Includes the templates of programs. */
export function listTemplates(executor: SqlExecutor): Promise<Template[]> {
  return selectTemplates(executor, 'WHERE is_deleted = 0 ORDER BY created_at DESC, rowid');
}

/** Includes deleted templates, which plan entries and sessions can still reference. */
export function listTemplatesById(
  executor: SqlExecutor,
  templateIds: readonly string[],
): Promise<Template[]> {
  return selectTemplates(executor, `WHERE id ${inJsonArray}`, [JSON.stringify(templateIds)]);
}

/** Returns null if the template does not exist or is deleted. */
export async function findTemplate(
  executor: SqlExecutor,
  templateId: string,
): Promise<Template | null> {
  const [template] = await selectTemplates(executor, 'WHERE id = ? AND is_deleted = 0', [
    templateId,
  ]);
  return template ?? null;
}

export async function createTemplate(
  { transaction, nowMs, createId }: WriteContext,
  definition: TemplateDefinition,
  enrollmentId: string | null = null,
): Promise<Template> {
  const template: Template = {
    id: createId(),
    definition: templateDefinitionSchema.parse(definition),
    createdAt: nowMs,
    updatedAt: nowMs,
    isDeleted: false,
    enrollmentId,
  };
  await upsertTemplate(transaction, template);
  return template;
}

export async function updateTemplate(
  { transaction, nowMs }: WriteContext,
  { id, definition }: Pick<Template, 'id' | 'definition'>,
): Promise<void> {
  const template = await findTemplate(transaction, id);
  if (template === null) throw new Error(`template ${id} does not exist or is deleted`);
  await upsertTemplate(transaction, {
    ...template,
    definition: templateDefinitionSchema.parse(definition),
    updatedAt: nowMs,
  });
}

const upcomingEntriesClauses = `FROM plan_entries
  WHERE template_id ${inJsonArray} AND date >= ? AND session_id IS NULL`;

/** The number of plan entries that `deleteTemplates` would remove on `today`. */
export async function countUpcomingEntries(
  executor: SqlExecutor,
  templateIds: readonly string[],
  today: LocalDate,
): Promise<number> {
  const [row] = await executor.execute<{ entryCount: number }>(
    `SELECT count(*) AS entryCount ${upcomingEntriesClauses}`,
    [JSON.stringify(templateIds), today],
  );
  return row?.entryCount ?? 0;
}

/** A soft delete, so that past and completed plan entries keep the template's name. */
export async function deleteTemplate(
  { transaction, nowMs }: WriteContext,
  templateId: string,
): Promise<void> {
  await transaction.execute(`DELETE ${upcomingEntriesClauses}`, [
    JSON.stringify([templateId]),
    getLocalDate(nowMs),
  ]);
  await transaction.execute('UPDATE templates SET is_deleted = 1, updated_at = ? WHERE id = ?', [
    nowMs,
    templateId,
  ]);
}

export async function deleteTemplates(
  context: WriteContext,
  templateIds: readonly string[],
): Promise<void> {
  for (const templateId of templateIds) await deleteTemplate(context, templateId);
}
