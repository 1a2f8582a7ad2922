import { readFileSync } from 'node:fs';

import { chooseFile, downloadFile } from '../support/backupFiles';
import { test } from '../support/screenshotTest';

const eraseConfirmationDelayMs = 1000;
const name = 'workout-backup-2027-01-14.json';
const backupText = readFileSync('test/fixtures/v1/backup.json', 'utf8');

function createFile(text: string) {
  return { name, buffer: Buffer.from(text) };
}

test('export', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.export.title'));
  await captureState('backup-export-empty');

  await openApp('ten-years');
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.export.title'));
  await downloadFile(page, t('backup.export.createBackup'));
  await captureState('backup-export');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('no space left on device');
    };
  });
  await pressButton(t('backup.export.createBackup'));
  await captureState('backup-export-failed', { subject: page.getByRole('alert') });

  await pressButton(t('common.back'));
  await captureState('backup-settings', { subject: page.getByText(t('backup.erase.action')) });

  await pressButton(t('backup.erase.action'));
  await page.clock.runFor(eraseConfirmationDelayMs);
  await captureState('backup-erase-after-backup');
});

test('restore', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('sample');
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.restore.title'));
  await captureState('backup-restore-start');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('backup.restore.chooseFile'));
  await captureState('backup-restore-checking');

  await (await fileChooser).setFiles({ ...createFile(backupText), mimeType: 'application/json' });
  await captureState('backup-restore-preview');

  await pressButton(t('backup.restore.confirm'));
  await captureState('backup-restore-done');

  await pressButton(t('common.back'));
  await pressButton(t('backup.restore.title'));
  await chooseFile(page, t('backup.restore.chooseFile'), createFile(backupText));
  await captureState('backup-restore-nothing-new');
});

test('rejected files', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.restore.title'));
  await chooseFile(page, t('backup.restore.chooseFile'), createFile('Date,Workout'));
  await captureState('backup-restore-foreign');

  for (const [stateName, text] of [
    ['truncated', backupText.slice(0, 500)],
    ['newer', backupText.replace('"version":1', '"version":2')],
    ['invalid', backupText.replace('"repCount":12', '"repCount":0')],
  ]) {
    await chooseFile(page, t('backup.restore.chooseAnotherFile'), createFile(text));
    await captureState(`backup-restore-${stateName}`);
  }
});

test('restore in progress', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('stalled-write');
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.restore.title'));
  await chooseFile(page, t('backup.restore.chooseFile'), createFile(backupText));
  await pressButton(t('backup.restore.confirm'));
  await captureState('backup-restore-progress');
});

test('erase and failed writes', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('storage-error');
  await pressButton(t('coach.settings'));
  await pressButton(t('backup.erase.action'));
  await page.clock.runFor(eraseConfirmationDelayMs);
  await captureState('backup-erase');

  await pressButton(t('backup.erase.confirm'));
  await captureState('backup-erase-failed');

  await pressButton(t('common.cancel'));
  await pressButton(t('backup.restore.title'));
  await chooseFile(page, t('backup.restore.chooseFile'), createFile(backupText));
  await pressButton(t('backup.restore.confirm'));
  await captureState('backup-restore-failed');
});
