import type { SqliteService } from '@/services/services';

import { createDatabase, type Database } from './database';
import { initialSchema } from './migrations/001-initialSchema';

/** The statements at index N migrate the schema from version N to N + 1. */
const migrations: readonly (readonly string[])[] = [initialSchema];

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`schema version ${schemaVersion} is newer than supported version ${migrations.length}`);
  }
}

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) throw new NewerDatabaseError(schemaVersion);

  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openDatabase(
  sqlite: Pick<SqliteService, 'openConnection'>,
): Promise<Database> {
  const database = createDatabase(await sqlite.openConnection());
  // Foreign keys are off by default, and this PRAGMA has no effect inside a transaction.
  await database.execute('PRAGMA foreign_keys = ON');
  await migrateDatabase(database);
  return database;
}
