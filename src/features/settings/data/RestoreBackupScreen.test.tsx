import { screen } from '@testing-library/react-native';

import { chooseBackupFile, confirmRestore } from '@test/support/backupActions';
import { completeRecords, createBackupText } from '@test/support/backupRecords';
import { dumpDatabase } from '@test/support/dumpDatabase';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

const backupText = createBackupText();

async function openBackupFile(text = backupText, options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await chooseBackupFile(app, text);
  return app;
}

async function listAllRows({ database }) {
  return Object.values(await dumpDatabase(database)).flat();
}

test('shows the backup without writing it', async () => {
  const app = await openBackupFile();

  expect(screen.getByText('Backup of Jan 14, 2027')).toBeOnTheScreen();
  expect(await listAllRows(app)).toEqual([]);
});

test('shows how many records of each kind would be restored', async () => {
  await openBackupFile(backupText, { templates: completeRecords.templates.slice(0, 1) });

  const counts = screen.getAllByText(/to restore$/).map((element) => element.props.children);

  expect(counts).toEqual([2, 6, 4, 1, 3].map((count) => `${count} to restore`));
});

test('shows the progress between the steps of a restore', async () => {
  await openBackupFile();

  await pressButton('Restore');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 20 });
});

test('cannot be left during a restore', async () => {
  await openBackupFile();
  await pressButton('Restore');

  await pressButton('Back');

  expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
});

test('Done returns to Coach, which shows the restored plan', async () => {
  await confirmRestore(await openBackupFile());

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Quick start 하체, "A"' })).toBeOnTheScreen();
});

test('says so when a backup has nothing new', async () => {
  const app = await openBackupFile();
  await confirmRestore(app);
  await pressButton('Back');

  await chooseBackupFile(app, backupText);

  expect(screen.getByText('This phone already has everything in this backup.')).toBeOnTheScreen();
});

test('a failed restore shows an error and can be retried with the same file', async () => {
  const app = await openBackupFile();
  app.services.sqlite.setWritesFailing(true);
  await confirmRestore(app);
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);

  app.services.sqlite.setWritesFailing(false);
  await confirmRestore(app);

  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
});

test('canceling the picker keeps the chosen backup', async () => {
  await openBackupFile();

  await pressButton('Choose another file');

  expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
});

test.each([
  ['This backup is incomplete', backupText.slice(0, 500)],
  ['This file isn’t a backup', '<workout_file/>'],
  ['This backup is from a newer version', backupText.replace('"version":1', '"version":2')],
])('rejects a file with the message %s', async (expectedMessage, text) => {
  await openBackupFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows the path of an invalid value on request', async () => {
  await openBackupFile(backupText.replace('"slot":"morning"', '"slot":"night"'));

  await pressButton('Show technical details');

  expect(screen.getByText('planEntries[0].slot')).toBeOnTheScreen();
});

test.each([
  [/can be up to 100 MB/, async () => ({ status: 'tooLarge' })],
  ['This file couldn’t be read', () => Promise.reject(new Error('provider is offline'))],
])('reports a picker failure with the message %s', async (expectedMessage, pickFile) => {
  const { services } = await openBackupFile();
  services.files.pickFile.mockImplementationOnce(pickFile);

  await pressButton('Choose another file');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
