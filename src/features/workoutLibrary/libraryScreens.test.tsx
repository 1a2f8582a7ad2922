import { fireEvent, screen } from '@testing-library/react-native';

import { getStoredSettings } from '@/database/settingsRepository';
import { listTemplates } from '@/database/templateRepository';
import { compileTimeline } from '@/domain/template/compileTimeline';
import { convertToKm } from '@/domain/units/distance';
import { renderApp } from '@test/support/renderApp';
import type { TestDatabaseOptions } from '@test/support/testDatabase';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  waitUntilIdle,
} from '@test/support/userActions';

async function openLibrary(options?: TestDatabaseOptions) {
  const app = await renderApp(options);
  await pressButton('Browse ready-made workouts');
  return app;
}

async function openWorkout(typeName: string, name: string, options?: TestDatabaseOptions) {
  const app = await openLibrary(options);
  await selectOption(typeName);
  await pressButton(name);
  return app;
}

async function openSpeedsSheet() {
  const app = await openWorkout('Running', '4×4 run');
  await pressButton('Add to my templates');
  return app;
}

test('the type and no-jumping filters combine', async () => {
  await openLibrary();

  await selectOption('Running');
  await pressControl('checkbox', 'No jumping');

  expect(screen.getByText('1 workout')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '12-3-30 walk' })).toBeOnTheScreen();
});

test('the structure says that no recovery follows the last round', async () => {
  await openWorkout('Cycling', 'Sprint ride');

  expect(screen.getByText('Recovery between rounds')).toBeOnTheScreen();
});

test('the structure of a Tabata says that a round has one exercise', async () => {
  await openWorkout('Tabata', 'Quiet Tabata');

  expect(screen.getByText('One exercise per round, in turn')).toBeOnTheScreen();
});

test('a workout starts without creating a template', async () => {
  const { database } = await openWorkout('Cycling', 'Sprint ride');

  await pressButton('Start Sprint ride');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  expect(await listTemplates(database)).toEqual([]);
});

test('a double tap on "Add to my templates" adds one ordinary template', async () => {
  const { database } = await openWorkout('Strength', '7-minute workout');

  const button = screen.getByRole('button', { name: 'Add to my templates' });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();

  expect(await listTemplates(database)).toMatchObject([
    { enrollmentId: null, definition: { name: '7-minute workout' } },
  ]);
});

describe('personal speeds', () => {
  test('the entered speeds apply to the workout that asked for them', async () => {
    const { database } = await openSpeedsSheet();

    await enterText('Walking speed', '5,5');
    await enterText('Easy running speed', '10');
    await pressButton('Save');

    const [{ definition }] = await listTemplates(database);
    const speedsKmh = compileTimeline(definition).map((segment) => segment.speedKmh);
    expect(speedsKmh.slice(0, 3)).toEqual([10, 12.5, 5.5]);
  });

  test('are not asked for again', async () => {
    await openWorkout('Running', '4×4 run', { settings: { walkSpeedKmh: 5, easyRunSpeedKmh: 9 } });

    await pressButton('Add to my templates');

    expect(screen.getByRole('button', { name: 'In your templates' })).toBeDisabled();
  });

  test('are not asked for by a workout that prescribes its speed', async () => {
    await openWorkout('Running', '12-3-30 walk');

    await pressButton('Add to my templates');

    expect(screen.getByRole('button', { name: 'In your templates' })).toBeDisabled();
  });

  test('an unedited speed keeps its value when the unit changes', async () => {
    const { database } = await openSpeedsSheet();

    await selectOption('mi');
    await enterText('Easy running speed', '6');
    await pressButton('Save');

    expect(await getStoredSettings(database)).toEqual({
      distanceUnit: 'mi',
      walkSpeedKmh: 5,
      easyRunSpeedKmh: convertToKm(6, 'mi'),
    });
  });

  test.each([
    ['26', 'Enter a speed from 1 to 25 km/h.'],
    ['5', 'Your running speed must be faster than your walking speed.'],
  ])('a running speed of %s is rejected with its cause', async (text, expectedMessage) => {
    await openSpeedsSheet();

    await enterText('Easy running speed', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed save keeps the entered speed', async () => {
    const { services } = await openSpeedsSheet();
    await enterText('Easy running speed', '9.5');
    services.sqlite.setWritesFailing(true);

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Easy running speed')).toHaveDisplayValue('9.5');
  });
});
