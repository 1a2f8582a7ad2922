import { createTestDatabase } from '@test/support/testDatabase';

import { getStoredSettings, updateSettings } from './settingsRepository';

test('stores only the changed settings', async () => {
  const { database, executeWrite } = await createTestDatabase({ settings: { theme: 'dark' } });

  await executeWrite(updateSettings, { speechRate: 1.2 });

  expect(await getStoredSettings(database)).toEqual({ theme: 'dark', speechRate: 1.2 });
});

test('rejects a value that a restore would reject', async () => {
  const { executeWrite } = await createTestDatabase();

  await expect(executeWrite(updateSettings, { speechRate: 9 })).rejects.toThrow('too_big');
});
