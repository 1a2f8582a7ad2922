import { screen } from '@testing-library/react-native';

import { hillRideTemplate } from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';
import { openSessionDetail } from '@test/support/historyActions';
import { enterText, pressButton, selectOption } from '@test/support/userActions';

async function openEditor() {
  const app = await openSessionDetail(buildSession(hillRideTemplate, '2027-01-13'));
  await pressButton('Edit session');
  return app;
}

test('the detail shows the corrected duration, distance, effort and note', async () => {
  await openEditor();

  await enterText('Duration, minutes', '30');
  await enterText('Distance', '12,5');
  await selectOption('7');
  await enterText('Note', 'New saddle');
  await pressButton('Save');

  expect(screen.getByLabelText('Duration: 30:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 12.50 km')).toBeOnTheScreen();
  expect(screen.getByText('7 · Hard')).toBeOnTheScreen();
  expect(screen.getByText('New saddle')).toBeOnTheScreen();
});

test('the weekly total follows a corrected duration', async () => {
  await openEditor();

  await enterText('Duration, minutes', '45');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByLabelText('Active: 45 min')).toBeOnTheScreen();
});

test('pressing the selected effort clears it', async () => {
  await openEditor();

  await selectOption('7');
  await selectOption('7');

  expect(screen.getByRole('radio', { name: '7' })).not.toBeChecked();
});

test('an invalid distance states the range and disables Save', async () => {
  await openEditor();

  await enterText('Distance', '1250');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0.01 to 500 km, or leave it empty.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('closing with changes asks first', async () => {
  await openEditor();

  await enterText('Note', 'New saddle');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a failed save can be retried with the same input', async () => {
  const { services } = await openEditor();
  await enterText('Distance', '12.5');
  services.sqlite.setWritesFailing(true);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);

  services.sqlite.setWritesFailing(false);
  await pressButton('Save');

  expect(screen.getByLabelText('Distance: 12.50 km')).toBeOnTheScreen();
});
