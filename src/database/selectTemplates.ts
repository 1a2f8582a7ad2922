import { groupBy } from '@/domain/groupBy';
import type { BaseInterval, Stage } from '@/domain/template/stage';
import type { StrengthItem, Template, TemplateDefinition } from '@/domain/template/template';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';
import { inJsonArray, selectRows, type Table } from './table';
import {
  cycleIntervalsTable,
  runIntervalsTable,
  stagesTable,
  strengthItemsTable,
  tabataConfigsTable,
  tabataExercisesTable,
  templatesTable,
  type IntervalKey,
  type StageRow,
  type StrengthItemRow,
  type TemplateRow,
} from './templateTables';

function toStrengthItem(row: StrengthItemRow): StrengthItem {
  const { exerciseId, mode, setCount, restSec, weightKg } = row;
  const fields = { exerciseId, setCount, restSec, weightKg };
  // CHECK constraints guarantee that the column for `mode` is not NULL.
  return mode === 'reps'
    ? { ...fields, mode, repCount: row.repCount as number }
    : { ...fields, mode, durationSec: row.durationSec as number };
}

function toStages<Row extends IntervalKey, Interval extends BaseInterval>(
  stageRows: readonly StageRow[],
  intervalRows: readonly Row[],
  toInterval: (row: Row) => Interval,
): Stage<Interval>[] {
  return stageRows.map(({ sortOrder, kind, repeatCount, skipLastRecovery }) => ({
    kind,
    repeatCount,
    skipLastRecovery,
    intervals: intervalRows.filter((row) => row.stageSortOrder === sortOrder).map(toInterval),
  }));
}

/** Loads templates with one statement per table. `clauses` follows `FROM templates`. */
export async function selectTemplates(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Template[]> {
  const templateRows = await selectRows(executor, templatesTable, clauses, parameters);
  if (templateRows.length === 0) return [];
  const templateIdsJson = JSON.stringify(templateRows.map((row) => row.id));

  async function selectChildRows<Row extends { templateId: string }>(
    table: Table<Row>,
    orderClause: string = 'ORDER BY sort_order',
  ): Promise<Map<string, Row[]>> {
    const childClauses = `WHERE template_id ${inJsonArray} ${orderClause}`;
    const rows = await selectRows(executor, table, childClauses, [templateIdsJson]);
    return groupBy(rows, (row) => row.templateId);
  }

  const strengthItems = await selectChildRows(strengthItemsTable);
  const stages = await selectChildRows(stagesTable);
  const runIntervals = await selectChildRows(runIntervalsTable);
  const cycleIntervals = await selectChildRows(cycleIntervalsTable);
  const tabataConfigs = await selectChildRows(tabataConfigsTable, '');
  const tabataExercises = await selectChildRows(tabataExercisesTable);

  function toDefinition({ id, type, name, isCircuit }: TemplateRow): TemplateDefinition {
    switch (type) {
      case 'strength':
        return { type, name, isCircuit, items: (strengthItems.get(id) ?? []).map(toStrengthItem) };
      case 'running':
        return {
          type,
          name,
          stages: toStages(stages.get(id) ?? [], runIntervals.get(id) ?? [], (row) => ({
            role: row.role,
            durationSec: row.durationSec,
            speedKmh: row.speedKmh,
            inclinePct: row.inclinePct,
          })),
        };
      case 'cycling':
        return {
          type,
          name,
          stages: toStages(stages.get(id) ?? [], cycleIntervals.get(id) ?? [], (row) => ({
            role: row.role,
            durationSec: row.durationSec,
            effort: row.effort,
            cadenceRpm: row.cadenceRpm,
          })),
        };
      case 'tabata': {
        const config = tabataConfigs.get(id)?.[0];
        if (config === undefined) throw new Error(`template ${id} has no tabata_configs row`);
        const { workSec, restSec, roundCount, setCount, setRestSec } = config;
        const exerciseIds = (tabataExercises.get(id) ?? []).map((row) => row.exerciseId);
        return { type, name, workSec, restSec, roundCount, setCount, setRestSec, exerciseIds };
      }
    }
  }

  return templateRows.map((row) => ({
    id: row.id,
    definition: toDefinition(row),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    isDeleted: row.isDeleted,
    enrollmentId: row.enrollmentId,
  }));
}
