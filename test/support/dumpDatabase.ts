import type { SqlExecutor } from '@/database/database';
import { listTableNames } from '@/database/eraseAllData';
import type { SqlRow } from '@/services/services';

/** Every row of every table in primary key order, read without the repositories' mapping. */
export async function dumpDatabase(executor: SqlExecutor) {
  const rowsByTable: Record<string, SqlRow[]> = {};
  for (const tableName of await listTableNames(executor)) {
    const keyColumns = await executor.execute(
      'SELECT name FROM pragma_table_info(?) WHERE pk > 0 ORDER BY pk',
      [tableName],
    );
    const keyList = keyColumns.map((column) => column.name).join(', ');
    rowsByTable[tableName] = await executor.execute(
      `SELECT * FROM ${tableName} ORDER BY ${keyList}`,
    );
  }
  return rowsByTable;
}
