import { completeRecords, createRecordsDatabase } from '@test/support/backupRecords';

import { planEntriesTable } from './planTables';
import { insertRows, selectRows, upsertRows } from './table';

const [linkedEntry, skippedEntry] = completeRecords.planEntries;

test('inserts more values than one statement can bind', async () => {
  const { database } = await createRecordsDatabase({ ...completeRecords, planEntries: [] });
  const entries = Array.from({ length: 3000 }, (_, index) => ({ ...skippedEntry, id: `${index}` }));

  await insertRows(database, planEntriesTable, entries);

  expect(await selectRows(database, planEntriesTable, 'ORDER BY rowid')).toEqual(entries);
});

test('an upsert does not overwrite another row that has the same unique value', async () => {
  const { database } = await createRecordsDatabase();

  const result = upsertRows(database, planEntriesTable, [{ ...linkedEntry, id: 'other-entry' }]);

  await expect(result).rejects.toThrow('UNIQUE constraint failed: plan_entries.session_id');
});
