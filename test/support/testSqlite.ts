import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/services/services';
import { createSqlJsConnection } from '@dev/sqlJsConnection';

/** Real in-memory SQLite. Every connection reaches the same data, as it would in a file. */
export async function createTestSqlite(fileBytes?: Uint8Array) {
  const database = new (await initSqlJs()).Database(fileBytes);
  const sqlJsConnection = createSqlJsConnection(database);

  const connection: SqlConnection = {
    async execute(sql, parameters) {
      // op-sqlite ignores extra parameters and binds missing ones as NULL.
      const placeholderCount = sql.split('?').length - 1;
      if (placeholderCount !== parameters.length) {
        throw new Error(`${parameters.length} parameters for ${placeholderCount} in: ${sql}`);
      }
      if (sqlite.shouldFail(sql)) throw new Error('database or disk is full');
      return sqlJsConnection.execute(sql, parameters);
    },
  };

  const sqlite = {
    /** Assign a predicate to inject a failure into the matching statements. */
    shouldFail: (_sql: string) => false,
    setWritesFailing(isFailing: boolean) {
      sqlite.shouldFail = (sql) => isFailing && /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    },
    openConnection: async () => connection,
    async readDatabaseFile() {
      const bytes = database.export();
      // export() reopens the database, which resets this setting.
      database.run('PRAGMA foreign_keys = ON');
      return bytes;
    },
  };
  return sqlite;
}
