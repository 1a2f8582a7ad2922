import { open, type DB } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

import type { SqliteService, SqlRow } from '@/services/services';

const databaseFileName = 'workouts.sqlite';

export function createDeviceSqlite(): SqliteService {
  let handle: DB | undefined;

  /** One handle for the life of the process, also across a retried start-up. */
  function getHandle(): DB {
    handle ??= open({ name: databaseFileName });
    return handle;
  }

  return {
    async openConnection() {
      const database = getHandle();
      return {
        execute: async (sql, parameters) =>
          (await database.execute(sql, [...parameters])).rows as SqlRow[],
      };
    },
    readDatabaseFile: async () => new File(`file://${getHandle().getDbPath()}`).bytes(),
  };
}
