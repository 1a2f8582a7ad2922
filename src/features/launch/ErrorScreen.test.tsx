import { act, screen } from '@testing-library/react-native';

import { createRecordsDatabase } from '@test/support/backupRecords';
import {
  createSqliteWithCorruptHeader,
  createSqliteWithCorruptTable,
  createSqliteWithNewerSchema,
} from '@test/support/damagedDatabases';
import { createFakeServices } from '@test/support/fakeServices';
import { renderAppWithServices } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

const quickStartName = 'Quick start 하체, "A"';

async function launchWithDamagedDatabase(createSqlite = createSqliteWithCorruptHeader) {
  const { sqlite, fileBytes } = await createSqlite();
  const services = await createFakeServices({ sqlite });
  await renderAppWithServices(services);
  return { services, fileBytes };
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

// React logs every error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

test('Retry opens the untouched data after the database could not be opened', async () => {
  const { services } = await createRecordsDatabase();
  jest.spyOn(services.sqlite, 'openConnection').mockRejectedValueOnce(new Error('unable to open'));
  await renderAppWithServices(services);
  expectHeading('Couldn’t open your data');

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: quickStartName })).toBeOnTheScreen();
});

test('Retry restarts the app after an unexpected error', async () => {
  const { services } = await createRecordsDatabase();
  const subscribeSpy = jest.spyOn(services.appState, 'subscribe').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await renderAppWithServices(services);
  expectHeading('Something went wrong');

  subscribeSpy.mockRestore();
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: quickStartName })).toBeOnTheScreen();
});

describe.each([
  ['a corrupt database', createSqliteWithCorruptHeader, 'Your data file is damaged'],
  ['a newer database', createSqliteWithNewerSchema, 'Update the app to continue'],
])('%s', (_description, createSqlite, expectedHeading) => {
  test('is explained', async () => {
    await launchWithDamagedDatabase(createSqlite);

    expectHeading(expectedHeading);
  });

  test('can be exported', async () => {
    const { services, fileBytes } = await launchWithDamagedDatabase(createSqlite);

    await pressButton('Export data file');

    const [{ name, content }] = services.files.shareFile.mock.lastCall!;
    expect(name).toBe('workout-data-2027-01-14.sqlite');
    expect(content).toBe(fileBytes);
  });
});

test('corruption that a later query finds opens the error screen', async () => {
  await launchWithDamagedDatabase(createSqliteWithCorruptTable);
  await pressButton('Open History');

  await pressButton(/^Speed intervals/);

  expectHeading('Your data file is damaged');
});

test('corruption that a later write finds opens the error screen', async () => {
  const { services } = await launchWithDamagedDatabase(createSqliteWithCorruptTable);
  await pressButton('Settings');
  await pressButton('Erase all data');
  await act(() => services.clock.advanceBy(1000));

  await pressButton('Erase everything');

  expectHeading('Your data file is damaged');
});

test('hides the splash screen after a failed start-up', async () => {
  const { services } = await launchWithDamagedDatabase();

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('shows an error when the export fails', async () => {
  const { services } = await launchWithDamagedDatabase();
  services.files.shareFile.mockRejectedValueOnce(new Error('no space left on device'));

  await pressButton('Export data file');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be exported/);
});

test('shows the error message on request', async () => {
  await launchWithDamagedDatabase();

  await pressButton('Show technical details');

  expect(screen.getByText(/file is not a database/)).toBeOnTheScreen();
});

test.each(['{"status":', '{"status":"running"}'])(
  'the unreadable active workout %s does not prevent launch',
  async (stateJson) => {
    const { services, database } = await createRecordsDatabase();
    await database.execute('INSERT INTO active_workout VALUES (1, ?)', [stateJson]);

    await renderAppWithServices(services);

    expect(screen.getByRole('button', { name: quickStartName })).toBeOnTheScreen();
  },
);
