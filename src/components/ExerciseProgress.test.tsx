import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { buildExerciseSession } from '@test/support/sessionBuilders';
import type { TestDatabaseOptions } from '@test/support/testDatabase';
import { openTab, pressButton, selectOption } from '@test/support/userActions';

const sessions = [
  buildExerciseSession('bicepsCurl', '2027-01-05', { actualWeightKg: 10, actualRepCount: 8 }),
  buildExerciseSession('bicepsCurl', '2027-01-12', { actualWeightKg: 7.5, actualRepCount: 14 }),
];

async function openBicepsCurls(options: TestDatabaseOptions) {
  await renderApp(options);
  await openTab('Workout');
  await selectOption('Exercises');
  await pressButton('Biceps curls');
}

test('explains an exercise without history', async () => {
  await openBicepsCurls({});

  expect(screen.getByText('No sets recorded yet')).toBeOnTheScreen();
});

test('shows the best set in the user’s weight unit', async () => {
  await openBicepsCurls({ sessions, settings: { weightUnit: 'lb' } });

  expect(screen.getByLabelText('Best set · Jan 5, 2027: 22 lb × 8 reps')).toBeOnTheScreen();
});

test('the trend of a dumbbell exercise shows weight first', async () => {
  await openBicepsCurls({ sessions });

  expect(screen.getByLabelText('January 12: 7.5 kg')).toBeOnTheScreen();
});

test('the trend can show repetitions instead', async () => {
  await openBicepsCurls({ sessions });

  await selectOption('Reps');

  expect(screen.getByLabelText('January 12: 14 reps')).toBeOnTheScreen();
});
