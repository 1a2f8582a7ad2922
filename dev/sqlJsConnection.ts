import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlRow } from '@/services/services';

/** The SQLite driver of the preview and the tests. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    async execute(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlRow[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
