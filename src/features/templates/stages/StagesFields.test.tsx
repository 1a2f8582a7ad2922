import { fireEvent, screen } from '@testing-library/react-native';

import {
  createStage,
  defaultCycleIntervals,
  defaultRunIntervals,
} from '@/domain/template/defaults';
import type { Stage } from '@/domain/template/stage';
import type { RunInterval } from '@/domain/template/template';
import { speedIntervalsTemplate } from '@dev/scenarios/sampleTemplates';
import {
  openNewTemplate,
  openStoredTemplate,
  saveTemplate,
  selectMenuAction,
} from '@test/support/templateActions';
import { enterText, pressButton, pressControl, selectOption } from '@test/support/userActions';

const { work, recovery, steady } = defaultRunIntervals;

function openRun(stages: Stage<RunInterval>[]) {
  return openStoredTemplate({ type: 'running', name: 'Run', stages });
}

function getTotalText() {
  return screen
    .getByLabelText(/^Total/)
    .props['aria-label'].split(': ')
    .at(-1);
}

describe('units', () => {
  test('shows the pace of a typed speed', async () => {
    await openNewTemplate('Running');

    await enterText('Group 1, Work, Speed', '10,5');

    expect(screen.getByText('5:43 /km')).toBeOnTheScreen();
  });

  test('the toggle changes the unit of the whole app', async () => {
    await openStoredTemplate(speedIntervalsTemplate.definition);

    await selectOption('mi');
    await pressButton('Close');

    expect(screen.getByText('Running · 18:00 · 1.4 mi')).toBeOnTheScreen();
  });

  test('12.0 km/h, shown as 7.5 mph and saved, is still 12.0 km/h', async () => {
    const { database } = await openStoredTemplate(speedIntervalsTemplate.definition);

    await selectOption('mi');

    expect(screen.getByLabelText('Group 1, Work, Speed')).toHaveDisplayValue('7.5');
    expect(await saveTemplate(database)).toEqual(speedIntervalsTemplate.definition);
  });

  test('states the speed range in the displayed unit', async () => {
    await openNewTemplate('Running', { settings: { distanceUnit: 'mi' } });

    await enterText('Warm-up, Speed', '16');

    expect(screen.getByText('Enter a speed from 0.6 to 15.5 mph.')).toBeOnTheScreen();
  });

  test('pads one digit of seconds when the input loses focus', async () => {
    const label = 'Warm-up, Duration, seconds';
    await openNewTemplate('Running');
    await enterText(label, '5');

    fireEvent(screen.getByLabelText(label), 'blur');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('05');
  });

  test('states the duration range in minutes and seconds', async () => {
    await openNewTemplate('Running');

    await enterText('Warm-up, Duration, minutes', '61');

    expect(screen.getByText('Enter a duration from 0:05 to 60:00.')).toBeOnTheScreen();
  });
});

describe('the total of the default run, 18:00,', () => {
  test.each([
    ['button', 'Increase Group 1, Repeats', '20:00'],
    ['button', 'Decrease Group 1, Repeats', '16:00'],
    ['switch', 'Skip the last recovery', '17:00'],
    ['button', 'Remove Warm-up', '13:00'],
    ['button', 'Remove Cooldown', '13:00'],
    ['button', 'Add group', '26:00'],
    ['button', 'Add stage', '23:00'],
  ])('changes with the %s "%s" to %s', async (role, name, expectedTotal) => {
    await openNewTemplate('Running');

    await pressControl(role, name);

    expect(getTotalText()).toBe(expectedTotal);
  });
});

test('shows a total above 4 hours but does not save it', async () => {
  await openNewTemplate('Running');

  await enterText('Group 1, Work, Duration, minutes', '60');

  expect(getTotalText()).toBe('4:14:00');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('adds the warm-up first and the cooldown last', async () => {
  const { database } = await openRun([createStage('group', [steady])]);

  await pressButton('Add cooldown');
  await pressButton('Add warm-up');

  expect(await saveTemplate(database)).toMatchObject({
    stages: [{ kind: 'warmup' }, { kind: 'group' }, { kind: 'cooldown' }],
  });
});

test('adds no stage beyond the thirtieth', async () => {
  await openRun(Array(30).fill(createStage('group', [steady])));

  for (const label of ['Add warm-up', 'Add group', 'Add stage', 'Add cooldown']) {
    expect(screen.getByLabelText(label)).toBeDisabled();
  }
});

test('the first group after a plain stage is Group 1', async () => {
  await openRun([createStage('group', [work]), createStage('group', [work], 2)]);

  expect(screen.getByLabelText('Group 1, Repeats')).toBeOnTheScreen();
});

test('a duplicated group is edited independently of the original', async () => {
  const { database } = await openRun([createStage('group', [work], 2)]);

  await selectMenuAction('Group 1', 'Duplicate');
  await enterText('Group 2, Work, Speed', '14');

  expect(await saveTemplate(database)).toMatchObject({
    stages: [{ intervals: [{ speedKmh: 12 }] }, { intervals: [{ speedKmh: 14 }] }],
  });
});

test('builds a group of recovery, steady and work, as in 10-20-30', async () => {
  const { database } = await openRun([createStage('group', [work, recovery], 5)]);

  await selectMenuAction('Group 1', 'Add interval');
  await selectMenuAction('Group 1, Work 1', 'Change to steady');
  await selectMenuAction('Group 1, Recovery', 'Move up');

  expect(await saveTemplate(database)).toMatchObject({
    stages: [{ intervals: [{ role: 'recovery' }, { role: 'steady' }, { role: 'work' }] }],
  });
});

test.each([
  ['Remove', 'the only group', 'Group 1', [work, recovery]],
  ['Add interval', 'a group of six intervals', 'Group 1', Array(6).fill(work)],
  ['Duplicate', 'one of six intervals', 'Group 1, Work 1', Array(6).fill(work)],
  ['Remove', 'the only active interval', 'Group 1, Work', [work, recovery]],
  ['Change to recovery', 'the only active interval', 'Group 1, Work', [work, recovery]],
])('does not offer "%s" for %s', async (actionTitle, _description, itemName, intervals) => {
  await openRun([createStage('group', intervals, 2)]);

  await pressButton(`More actions for ${itemName}`);

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: actionTitle })).toBeNull();
});

describe('cycling', () => {
  function openRide() {
    const stages = [createStage('group', [defaultCycleIntervals.steady])];
    return openStoredTemplate({ type: 'cycling', name: 'Ride', stages });
  }

  test('explains the selected effort by how easily the user can talk', async () => {
    await openRide();

    await selectOption('Hard');

    expect(screen.getByText('You can manage only a few words.')).toBeOnTheScreen();
  });

  test('saves a stage with a duration, an effort and no cadence', async () => {
    const { database } = await openRide();

    await enterText('Stage 1, Steady, Duration, seconds', '30');
    await enterText('Stage 1, Steady, Cadence', '');
    await selectOption('Sprint');

    expect(await saveTemplate(database)).toMatchObject({
      stages: [{ intervals: [{ durationSec: 330, effort: 'sprint', cadenceRpm: null }] }],
    });
  });

  test('a stage becomes a repeat group when it gets a second interval', async () => {
    await openRide();

    await selectMenuAction('Stage 1', 'Add interval');
    await enterText('Group 1, Repeats', '3');

    expect(getTotalText()).toBe('18:00');
  });
});
