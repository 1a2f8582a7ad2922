import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';

type Field<Row> = keyof Row & string;

/** Maps the fields of `Row` to the columns of a table. */
export interface Table<Row> {
  name: string;
  columns: Record<Field<Row>, string>;
  /** Stored as 0 or 1. */
  booleanFields?: readonly Field<Row>[];
}

/** Matches a column against a JSON array parameter, which has no parameter count limit. */
export const inJsonArray = 'IN (SELECT value FROM json_each(?))';

/** Far below SQLite's limit of 32,766 parameters, and large enough to amortize each call. */
const maxParameterCountPerInsert = 4000;

function listFields<Row>(table: Table<Row>): Field<Row>[] {
  return Object.keys(table.columns) as Field<Row>[];
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

/** Converts the boolean fields of `rows` in place. The keys of `rows` are field names. */
export function decodeRows<Row>(table: Table<Row>, rows: Record<string, unknown>[]): Row[] {
  for (const field of table.booleanFields ?? []) {
    for (const row of rows) row[field] = row[field] === 1;
  }
  return rows as Row[];
}

/** `clauses` is the SQL that follows `FROM <table>`. */
export async function selectRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  clauses: string = '',
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const columnList = listFields(table)
    .map((field) => `${table.name}.${table.columns[field]} AS ${field}`)
    .join(', ');
  const rows = await executor.execute<Record<string, unknown>>(
    `SELECT ${columnList} FROM ${table.name} ${clauses}`,
    parameters,
  );
  return decodeRows(table, rows);
}

/** A loop, because `flatMap` is several times slower on the two million values of a restore. */
function listParameters<Row>(rows: readonly Row[], fields: readonly Field<Row>[]): SqlValue[] {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (const field of fields) parameters.push(toSqlValue(row[field]));
  }
  return parameters;
}

/** Inserts in batches, so `executor` must be a transaction unless there is only one row. */
export async function insertRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  rows: readonly NoInfer<Row>[],
  conflictClause: string = '',
): Promise<void> {
  const fields = listFields(table);
  const columnList = Object.values(table.columns).join(', ');
  const rowPlaceholder = `(${fields.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(maxParameterCountPerInsert / fields.length);
  for (const batch of splitIntoBatches(rows, batchSize)) {
    const placeholders = batch.map(() => rowPlaceholder).join(', ');
    await executor.execute(
      `INSERT INTO ${table.name} (${columnList}) VALUES ${placeholders} ${conflictClause}`,
      listParameters(batch, fields),
    );
  }
}

/**
 * Updates existing rows in place; INSERT OR REPLACE would run their ON DELETE actions. The first
 * column of `table` must be its primary key. A conflict on another unique column is an error.
 */
export function upsertRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  const [keyColumn, ...otherColumns] = Object.values<string>(table.columns);
  const assignments = otherColumns.map((column) => `${column} = excluded.${column}`).join(', ');
  const conflictClause = `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments}`;
  return insertRows(executor, table, rows, conflictClause);
}
