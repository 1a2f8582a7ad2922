import {
  createSqliteWithCorruptHeader,
  createSqliteWithCorruptTable,
  createSqliteWithNewerSchema,
} from '@test/support/damagedDatabases';
import { createTestSqlite } from '@test/support/testSqlite';

import { migrations, openDatabase } from './openDatabase';

const readOnlyStatements = ['PRAGMA foreign_keys = ON', 'PRAGMA user_version'];

test('migrates an empty database to the current version', async () => {
  const database = await openDatabase(await createTestSqlite());

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: migrations.length },
  ]);
});

test('reads no table when the schema is current', async () => {
  const sqlite = await createTestSqlite();
  await openDatabase(sqlite);
  const statementSpy = jest.spyOn(sqlite, 'shouldFail');

  await openDatabase(sqlite);

  expect(statementSpy.mock.calls.flat()).toEqual(readOnlyStatements);
});

test('reports a connection failure as unavailable', async () => {
  const openConnection = () => Promise.reject(new Error('unable to open database file'));

  await expect(openDatabase({ openConnection })).rejects.toMatchObject({ reason: 'unavailable' });
});

test.each([
  ['corrupt', createSqliteWithCorruptHeader],
  ['newerVersion', createSqliteWithNewerSchema],
])('rejects with the reason %s and writes nothing', async (reason, createSqlite) => {
  const { sqlite, listStatements } = await createSqlite();

  await expect(openDatabase(sqlite)).rejects.toMatchObject({ reason });

  expect(listStatements()).toEqual(readOnlyStatements);
});

test('reports a corrupt table when a statement first reads it', async () => {
  const database = await openDatabase((await createSqliteWithCorruptTable()).sqlite);

  await expect(database.execute('SELECT * FROM session_items')).rejects.toMatchObject({
    reason: 'corrupt',
  });
});
