import { get, set } from 'idb-keyval';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection, SqliteService } from '@/services/services';

import { createSqlJsConnection } from './sqlJsConnection';

const storageKey = 'database';

async function openSqlJsDatabase(fileBytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  return new Database(fileBytes);
}

/** `prepareConnection` runs once, and can seed the database or wrap the connection. */
export function createMemorySqlite(
  prepareConnection: (connection: SqlConnection) => Promise<SqlConnection>,
): SqliteService {
  const databasePromise = openSqlJsDatabase();
  const connectionPromise = databasePromise.then(createSqlJsConnection).then(prepareConnection);
  return {
    openConnection: () => connectionPromise,
    readDatabaseFile: async () => (await databasePromise).export(),
  };
}

export function createCorruptSqlite(): SqliteService {
  const fileBytes = new Uint8Array(4096).fill(0xff);
  return {
    openConnection: async () => createSqlJsConnection(await openSqlJsDatabase(fileBytes)),
    readDatabaseFile: async () => fileBytes,
  };
}

/** Copies the in-memory database to IndexedDB after each write, so that it survives a reload. */
function createPersistingConnection(database: SqlJsDatabase): SqlConnection {
  const connection = createSqlJsConnection(database);
  let isInTransaction = false;
  let hasUnsavedWrite = false;
  return {
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql === 'BEGIN';
      else if (!/^\s*(SELECT|WITH|PRAGMA)/.test(sql)) hasUnsavedWrite = true;

      if (hasUnsavedWrite && !isInTransaction) {
        hasUnsavedWrite = false;
        const fileBytes = database.export();
        // export() reopens the database, which resets this setting.
        database.run('PRAGMA foreign_keys = ON');
        await set(storageKey, fileBytes);
      }
      return rows;
    },
  };
}

export function createPersistentSqlite(): SqliteService {
  return {
    async openConnection() {
      const start = performance.now();
      const database = await openSqlJsDatabase(await get<Uint8Array>(storageKey));
      // The launch benchmark excludes this wait, because a phone opens its file in place.
      performance.measure('databaseLoad', { start });
      return createPersistingConnection(database);
    },
    readDatabaseFile: async () => (await get<Uint8Array>(storageKey)) ?? new Uint8Array(),
  };
}
