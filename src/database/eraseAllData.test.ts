import { completeRecords, createRecordsDatabase } from '@test/support/backupRecords';
import { dumpDatabase } from '@test/support/dumpDatabase';

import { eraseAllData } from './eraseAllData';
import { deleteSession, saveSession } from './sessionRepository';

async function readFileText({ sqlite }) {
  return Buffer.from(await sqlite.readDatabaseFile()).toString();
}

test('empties every table, including settings and the active workout', async () => {
  const { database } = await createRecordsDatabase();
  await database.execute("INSERT INTO active_workout VALUES (1, '{}')");

  await eraseAllData(database);

  expect(Object.values(await dumpDatabase(database)).flat()).toEqual([]);
});

test('overwrites the erased text even if VACUUM fails', async () => {
  const { database, services } = await createRecordsDatabase();
  expect(await readFileText(services)).toContain('하체');
  services.sqlite.shouldFail = (sql) => sql === 'VACUUM';

  await expect(eraseAllData(database)).rejects.toThrow('disk is full');

  expect(await readFileText(services)).not.toMatch(/하체|무릎/);
});

test('removes the text of records that were deleted earlier from the file', async () => {
  const { database, services, executeWrite } = await createRecordsDatabase();
  const session = { ...completeRecords.sessions[1], note: 'private note '.repeat(1000) };
  await executeWrite(saveSession, { session, planEntryId: null });
  await executeWrite(deleteSession, session.id);
  expect(await readFileText(services)).toContain('private note');

  await eraseAllData(database);

  expect(await readFileText(services)).not.toContain('private note');
});
