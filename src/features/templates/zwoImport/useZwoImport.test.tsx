import { screen } from '@testing-library/react-native';

import { listTemplates } from '@/database/templateRepository';
import { renderApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton, selectOption } from '@test/support/userActions';
import { createSteadyXml, createZwoBytes, readZwoFixture } from '@test/support/zwoFiles';

async function startImport(pickFile) {
  const app = await renderApp();
  app.services.files.pickFile.mockImplementationOnce(pickFile);
  await openTab('Workout');
  await pressButton('New template');
  await pressButton('Import a Zwift file');
  return app;
}

function importBytes(bytes: Uint8Array) {
  return startImport(async () => ({ status: 'picked', name: 'workout.zwo', bytes }));
}

test('a ride is stored only when the user saves it in the editor', async () => {
  const { database } = await importBytes(readZwoFixture('thresholdRide'));
  expect(await listTemplates(database)).toEqual([]);

  await pressButton('Save');

  expect(await listTemplates(database)).toMatchObject([
    { definition: { type: 'cycling', name: 'Threshold builder' } },
  ]);
});

test('closing the editor asks before discarding an unedited import', async () => {
  await importBytes(readZwoFixture('thresholdRide'));

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
});

test('a run opens in the editor with speeds from the entered reference speed', async () => {
  await importBytes(readZwoFixture('hillRun'));

  await enterText('Reference speed', '12');
  await pressButton('Review workout');

  expect(screen.getByLabelText('Group 1, Work, Speed')).toHaveDisplayValue('10.8');
});

test('the reference speed follows the unit toggle without drifting', async () => {
  await importBytes(readZwoFixture('hillRun'));
  await enterText('Reference speed', '12');

  await selectOption('mi');
  expect(screen.getByLabelText('Reference speed')).toHaveDisplayValue('7.5');

  await selectOption('km');
  expect(screen.getByLabelText('Reference speed')).toHaveDisplayValue('12');
});

test.each([
  ['30', 'Enter a speed from 1 to 25 km/h.'],
  ['22', 'Step 2 would be 26.4 km/h. The limit is 1 to 25 km/h.'],
])('the reference speed %s blocks the review with "%s"', async (speedText, expectedMessage) => {
  await importBytes(readZwoFixture('undeclaredUnitRun'));

  await enterText('Reference speed', speedText);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Review workout' })).toBeDisabled();
});

test('the user chooses the step unit of a run that declares none', async () => {
  await importBytes(readZwoFixture('undeclaredUnitRun'));

  await selectOption('Meters');

  expect(screen.getByText('Running · 40:00 · 5.6 km')).toBeOnTheScreen();
});

test.each([
  [/Step 2 .* “HillClimb”/, readZwoFixture('unknownStep')],
  [/4-hour limit/, createZwoBytes(createSteadyXml(15_000, 0.6))],
  [/at least 5 seconds/, createZwoBytes(createSteadyXml(3, 0.6))],
])('a rejected file gets the message %s', async (expectedMessage, bytes) => {
  await importBytes(bytes);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a file over 1 MB gets a message that names the limit', async () => {
  const { services } = await startImport(async () => ({ status: 'tooLarge' }));

  expect(services.files.pickFile).toHaveBeenCalledWith({ maxByteCount: 1_048_576 });
  expect(screen.getByRole('alert')).toHaveTextContent(/1 MB limit/);
});

test('another file can be chosen after the picker fails', async () => {
  const { services } = await startImport(() => Promise.reject(new Error('file is not local')));

  await pressButton('Choose another file');

  expect(services.files.pickFile).toHaveBeenCalledTimes(2);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
