import { isStorageError, StorageError } from '@/domain/storageError';
import type { SqliteService } from '@/services/services';

import { createDatabase, type Database } from './database';
import { initialSchema } from './migrations/001-initialSchema';

/** The statements at index N migrate the schema from version N to N + 1. */
export const migrations: readonly (readonly string[])[] = [initialSchema];

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new StorageError(
      'newerVersion',
      `schema version ${schemaVersion} is newer than supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/**
 * Rejects only with a `StorageError`. There is no integrity check, whose duration would grow with
 * the data: the first statement that reads a corrupt page reports it.
 */
export async function openDatabase(
  sqlite: Pick<SqliteService, 'openConnection'>,
): Promise<Database> {
  try {
    const database = createDatabase(await sqlite.openConnection());
    // Foreign keys are off by default, and this PRAGMA has no effect inside a transaction.
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    throw isStorageError(error) ? error : new StorageError('unavailable', String(error));
  }
}
