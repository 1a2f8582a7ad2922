import type { BaseInterval, Stage } from '@/domain/template/stage';
import type { Template, TemplateDefinition } from '@/domain/template/template';

import type { SqlExecutor } from './database';
import { insertRows, upsertRows, type Table } from './table';
import {
  cycleIntervalsTable,
  runIntervalsTable,
  stagesTable,
  strengthItemsTable,
  tabataConfigsTable,
  tabataExercisesTable,
  templatesTable,
  type IntervalKey,
} from './templateTables';

async function insertStages<Interval extends BaseInterval>(
  transaction: SqlExecutor,
  templateId: string,
  stages: readonly Stage<Interval>[],
  intervalsTable: Table<IntervalKey & Interval>,
): Promise<void> {
  const stageRows = stages.map((stage, sortOrder) => ({ ...stage, templateId, sortOrder }));
  const intervalRows = stages.flatMap(({ intervals }, stageSortOrder) =>
    intervals.map((interval, sortOrder) => ({
      ...interval,
      templateId,
      stageSortOrder,
      sortOrder,
    })),
  );
  await insertRows(transaction, stagesTable, stageRows);
  await insertRows(transaction, intervalsTable, intervalRows);
}

async function insertChildRows(
  transaction: SqlExecutor,
  templateId: string,
  definition: TemplateDefinition,
): Promise<void> {
  switch (definition.type) {
    case 'strength':
      return insertRows(
        transaction,
        strengthItemsTable,
        definition.items.map((item, sortOrder) => ({
          repCount: null,
          durationSec: null,
          ...item,
          templateId,
          sortOrder,
        })),
      );
    case 'running':
      return insertStages(transaction, templateId, definition.stages, runIntervalsTable);
    case 'cycling':
      return insertStages(transaction, templateId, definition.stages, cycleIntervalsTable);
    case 'tabata':
      await insertRows(transaction, tabataConfigsTable, [{ ...definition, templateId }]);
      return insertRows(
        transaction,
        tabataExercisesTable,
        definition.exerciseIds.map((exerciseId, sortOrder) => ({
          templateId,
          sortOrder,
          exerciseId,
        })),
      );
  }
}

/** Inserts `template`, or replaces the stored template with its ID and all child rows. */
export async function upsertTemplate(transaction: SqlExecutor, template: Template): Promise<void> {
  const { id, definition } = template;
  const { name, type } = definition;
  const isCircuit = definition.type === 'strength' && definition.isCircuit;
  await upsertRows(transaction, templatesTable, [{ ...template, name, type, isCircuit }]);
  // Intervals and Tabata exercises are deleted by cascade.
  for (const table of [strengthItemsTable, stagesTable, tabataConfigsTable]) {
    await transaction.execute(`DELETE FROM ${table.name} WHERE template_id = ?`, [id]);
  }
  await insertChildRows(transaction, id, definition);
}
