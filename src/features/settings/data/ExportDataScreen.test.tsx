import { fireEvent, screen } from '@testing-library/react-native';

import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';
import { getLastSharedFile } from '@test/support/backupActions';
import { parseBackupText } from '@test/support/backupRecords';
import { renderApp } from '@test/support/renderApp';
import { pressButton, waitUntilIdle } from '@test/support/userActions';

const records = { templates: [legsTemplate], sessions: [buildSession(legsTemplate, '2027-01-11')] };

async function openExportScreen(options = {}) {
  const app = await renderApp({ ...records, ...options });
  await pressButton('Settings');
  await pressButton('Back up and export');
  return app;
}

test('shares a backup of the stored records', async () => {
  const app = await openExportScreen();

  await pressButton('Create backup');

  const { name, content } = getLastSharedFile(app);
  expect(name).toBe('workout-backup-2027-01-14-090000.json');
  expect(parseBackupText(content)).toMatchObject({ backup: records });
});

test('Settings shows the time of a new backup', async () => {
  await openExportScreen();

  await pressButton('Create backup');
  await pressButton('Back');

  expect(screen.getByText('Last backup: today, 9:00 AM')).toBeOnTheScreen();
});

test('shows the date of an earlier backup', async () => {
  await openExportScreen({ settings: { lastBackupAt: new Date(2026, 11, 24).getTime() } });

  expect(screen.getByText('Last backup: Dec 24, 2026')).toBeOnTheScreen();
});

test('a double tap shares one backup', async () => {
  const { services } = await openExportScreen();
  const button = screen.getByRole('button', { name: 'Create backup' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();

  expect(services.files.shareFile).toHaveBeenCalledTimes(1);
});

test('shares a backup of a database that rejects writes', async () => {
  const app = await openExportScreen();
  app.services.sqlite.setWritesFailing(true);

  await pressButton('Create backup');

  expect(parseBackupText(getLastSharedFile(app).content)).toMatchObject({ backup: records });
});

test('a backup that a restore would refuse names the size limit', async () => {
  // JSON escapes each control character to six bytes.
  const session = { ...records.sessions[0], note: '\u0001'.repeat(17_000_000) };
  await openExportScreen({ sessions: [session] });

  await pressButton('Create backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/over the 100 MB/);
});

test('a failed export shows an error and does not count as a backup', async () => {
  const { services } = await openExportScreen();
  services.files.shareFile.mockRejectedValueOnce(new Error('no space left on device'));

  await pressButton('Create backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/The file couldn’t be created/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('shares the history as CSV in the language and units of the settings', async () => {
  const app = await renderApp({ ...records, language: 'ko', settings: { weightUnit: 'lb' } });
  await pressButton('설정');
  await pressButton('백업 및 내보내기');

  await pressButton('CSV 내보내기');

  expect(getLastSharedFile(app)).toEqual({
    name: 'workout-history-2027-01-14.csv',
    mimeType: 'text/csv',
    content: expect.stringMatching(/,무게\(lb\),.*\r\n2027-01-11,07:00,Legs,근력,스쿼트,1,완료,/),
  });
});

test('disables the CSV export without sessions', async () => {
  await openExportScreen({ sessions: [] });

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
