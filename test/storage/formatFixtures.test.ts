import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findActiveWorkout } from '@/database/activeWorkoutRepository';
import { readBackup } from '@/database/backupRepository';
import { openDatabase } from '@/database/openDatabase';
import { restoreBackup } from '@/database/restoreRepository';
import { parseBackup } from '@/serialization/backup/parseBackup';
import { dumpDatabase } from '@test/support/dumpDatabase';
import { createTestDatabase } from '@test/support/testDatabase';
import { createTestSqlite } from '@test/support/testSqlite';

// The fixtures stand for the files on users' phones and are never regenerated. `toMatchObject`
// lets a later version add tables and columns, but not add, lose or change a row.

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/v1', fileName)));
}

async function openFixtureDatabase() {
  return openDatabase(await createTestSqlite(readFixture('database.sqlite')));
}

const expectedRows = JSON.parse(new TextDecoder().decode(readFixture('rows.json')));

describe('the version 1 database', () => {
  test('opens with every row', async () => {
    expect(await dumpDatabase(await openFixtureDatabase())).toMatchObject(expectedRows);
  });

  test('migrates to the same schema as a new database', async () => {
    const schemaQuery = 'SELECT sql FROM sqlite_schema ORDER BY name';
    const { database: newDatabase } = await createTestDatabase();
    const database = await openFixtureDatabase();

    expect(await database.execute(schemaQuery)).toEqual(await newDatabase.execute(schemaQuery));
  });

  test('is read as the records of the version 1 backup', async () => {
    const { backup } = parseBackup(readFixture('backup.json'));

    expect(await readBackup(await openFixtureDatabase(), backup.createdAt)).toEqual(backup);
  });

  test('has a recoverable active workout', async () => {
    const expectedState = JSON.parse(expectedRows.active_workout[0].state_json);

    expect(await findActiveWorkout(await openFixtureDatabase())).toMatchObject(expectedState);
  });
});

test('the version 1 backup restores every row except the active workout', async () => {
  const { database, executeWrite } = await createTestDatabase();

  await executeWrite(restoreBackup, parseBackup(readFixture('backup.json')));

  expect(await dumpDatabase(database)).toMatchObject({ ...expectedRows, active_workout: [] });
});
