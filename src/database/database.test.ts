import { createTestSqlite } from '@test/support/testSqlite';

import { createDatabase } from './database';

async function createNumbersDatabase() {
  const sqlite = await createTestSqlite();
  const database = createDatabase(await sqlite.openConnection());
  await database.execute('CREATE TABLE numbers (value INTEGER UNIQUE)');
  return database;
}

test('a statement issued during a transaction is not rolled back with it', async () => {
  const database = await createNumbersDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.execute('INSERT INTO numbers VALUES (1)');
      throw new Error('injected failure');
    }),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await database.execute('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
});

test('rejects with the original error when SQLite has already rolled back', async () => {
  const database = await createNumbersDatabase();

  const result = database.runTransaction((transaction) =>
    transaction.execute('INSERT OR ROLLBACK INTO numbers VALUES (1), (1)'),
  );

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});
