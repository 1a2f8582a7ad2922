import { fireEvent, screen } from '@testing-library/react-native';

import { storeActiveWorkout } from '@/database/activeWorkoutRepository';
import { selectSessions } from '@/database/sessionRows';
import { findTemplate } from '@/database/templateRepository';
import { buildSession, buildTemplate } from '@dev/scenarios/scenarioData';
import { startFirstSegment, swipeBack } from '@test/support/playerActions';
import { buildRun, buildStrength, playSteps } from '@test/support/playerSteps';
import { renderApp } from '@test/support/renderApp';
import { createTestDatabase, type TestDatabaseOptions } from '@test/support/testDatabase';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  waitUntilIdle,
} from '@test/support/userActions';

const template = buildTemplate('squats', buildStrength({ setCount: 1 }));

async function finishWorkout(options?: TestDatabaseOptions) {
  const app = await startFirstSegment(template, options);
  await app.advanceClock(30);
  await pressButton('Increase Reps');
  await pressButton('Done');
  return app;
}

test('saves the effort and the trimmed note', async () => {
  const { database } = await finishWorkout();
  await selectOption('7');
  await enterText('Note', ' Felt strong ');
  await pressButton('Save');

  expect(await selectSessions(database, '')).toMatchObject([
    { perceivedEffort: 7, note: 'Felt strong' },
  ]);
});

test('acts once on a double tap on Save', async () => {
  const { database } = await finishWorkout();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await selectSessions(database, '')).toHaveLength(1);
  expect(screen.getAllByText('Saved to History')).toHaveLength(1);
});

test('reopens with its note after termination', async () => {
  const { restartApp } = await finishWorkout();
  await enterText('Note', 'Felt strong');
  await restartApp(3600);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felt strong');
});

test('shows a failed save and keeps the input for a retry', async () => {
  const { database, services } = await finishWorkout();
  await enterText('Note', 'Felt strong');
  services.sqlite.setWritesFailing(true);
  await pressButton('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  services.sqlite.setWritesFailing(false);
  await pressButton('Save');
  expect(await selectSessions(database, '')).toMatchObject([{ note: 'Felt strong' }]);
});

test('does not save a note over the length limit', async () => {
  await finishWorkout();
  await enterText('Note', 'a'.repeat(1001));

  expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('discards after a confirmation', async () => {
  const { database } = await finishWorkout();
  await pressButton('Discard');
  await pressButton('Discard workout');

  expect(screen.queryByText('Workout complete')).not.toBeOnTheScreen();
  expect(await selectSessions(database, '')).toEqual([]);
});

test('asks before the back gesture discards the workout', async () => {
  await finishWorkout();
  await swipeBack();

  expect(screen.getByText('Discard this workout?')).toBeOnTheScreen();
});

test('marks a personal record', async () => {
  await finishWorkout({ sessions: [buildSession(template, '2027-01-10')] });

  expect(screen.getByRole('heading', { name: /personal record/i })).toBeOnTheScreen();
});

describe('"Update template"', () => {
  test('applies the listed change on Save', async () => {
    const { database } = await finishWorkout();
    expect(screen.getByText('Squats: 12 reps → 13 reps')).toBeOnTheScreen();
    await pressControl('switch', 'Update template');
    await pressButton('Save');

    expect((await findTemplate(database, template.id))?.definition).toEqual(
      buildStrength({ setCount: 1, repCount: 13 }),
    );
  });

  test('is not offered after a change in mph was reverted', async () => {
    const run = buildTemplate('run', buildRun([{ speedKmh: 12 }]));
    const { advanceClock } = await startFirstSegment(run, { settings: { distanceUnit: 'mi' } });
    await pressButton('Change speed');
    await pressButton('Increase Speed');
    await pressButton('Decrease Speed');
    await advanceClock(60);

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
    expect(screen.queryByText('Update template')).not.toBeOnTheScreen();
  });

  test('is not offered after a change in lb was reverted', async () => {
    const curls = buildStrength({ exerciseId: 'bicepsCurl', setCount: 1, weightKg: 5 });
    await startFirstSegment(buildTemplate('curls', curls), { settings: { weightUnit: 'lb' } });
    await pressButton('Change weight');
    await pressButton('Increase Weight');
    await pressButton('Decrease Weight');
    await pressButton('OK');
    await pressButton('Done');

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
    expect(screen.queryByText('Update template')).not.toBeOnTheScreen();
  });

  test.each([
    ['without a change', { templateId: template.id, isDeleted: false, repCount: 12 }],
    ['for a deleted template', { templateId: template.id, isDeleted: true, repCount: 13 }],
    ['for a library workout', { templateId: null, isDeleted: false, repCount: 13 }],
  ])('is not offered %s', async (_description, { templateId, isDeleted, repCount }) => {
    const { services, executeWrite } = await createTestDatabase({
      templates: [{ ...template, isDeleted }],
    });
    const steps = [{ type: 'adjust', target: 'repCount', value: repCount }, 'done'] as const;
    await executeWrite(storeActiveWorkout, playSteps(template.definition, steps, { templateId }));
    await renderApp({ sqlite: services.sqlite });

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
    expect(screen.queryByText('Update template')).not.toBeOnTheScreen();
  });
});
