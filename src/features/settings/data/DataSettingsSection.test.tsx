import { screen } from '@testing-library/react-native';

import { chooseBackupFile, confirmRestore, getLastSharedFile } from '@test/support/backupActions';
import { createRecordsDatabase } from '@test/support/backupRecords';
import { dumpDatabase } from '@test/support/dumpDatabase';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

async function openEraseSheet() {
  const { services } = await createRecordsDatabase();
  const app = await renderApp({ sqlite: services.sqlite });
  await pressButton('Settings');
  await pressButton('Erase all data');
  await app.advanceClock(1);
  return app;
}

test('the second tap of a double tap on the row cannot confirm', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Erase all data');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

test('Cancel erases nothing', async () => {
  const { database } = await openEraseSheet();
  const expectedRows = await dumpDatabase(database);

  await pressButton('Cancel');

  expect(await dumpDatabase(database)).toEqual(expectedRows);
});

test('erasing returns to the first-launch screen', async () => {
  await openEraseSheet();

  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Start Classic Tabata' })).toBeOnTheScreen();
});

test('erasing returns to the language of the phone', async () => {
  const app = await renderApp({ language: 'en', settings: { appLanguage: 'ko' } });
  await pressButton('설정');
  await pressButton('모든 데이터 삭제');
  await app.advanceClock(1);

  await pressButton('모두 삭제');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('All data erased');
});

test('erasing deletes the cached copy of an exported file', async () => {
  const { services } = await openEraseSheet();

  await pressButton('Erase everything');

  expect(services.files.deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('a failed erase shows an error in the open confirmation', async () => {
  const { services } = await openEraseSheet();
  services.sqlite.setWritesFailing(true);

  await pressButton('Erase everything');

  expect(screen.getByRole('alert')).toHaveTextContent(/Erasing didn’t finish/);
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeEnabled();
});

test('erasing is disabled while the offered backup is in progress', async () => {
  const { services } = await openEraseSheet();
  services.files.shareFile.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Create a backup first');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

test('after the offered backup, the confirmation asks to check that the file was saved', async () => {
  await openEraseSheet();

  await pressButton('Create a backup first');

  expect(screen.getByText(/check that your backup file was saved/)).toBeOnTheScreen();
});

test('backup, erase and restore reproduce every row', async () => {
  const app = await openEraseSheet();
  await pressButton('Create a backup first');
  const expectedRows = await dumpDatabase(app.database);
  await pressButton('Erase everything');

  await pressButton('Settings');
  await chooseBackupFile(app, getLastSharedFile(app).content);
  await confirmRestore(app);

  expect(await dumpDatabase(app.database)).toEqual(expectedRows);
});
