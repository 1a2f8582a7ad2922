import { screen, within } from '@testing-library/react-native';

import { legsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import type { TestDatabaseOptions } from '@test/support/testDatabase';
import { listStoredEntries } from '@test/support/testPlan';
import { openTab, pressButton, pressControl, selectOption } from '@test/support/userActions';

const mondayEntry = buildPlanEntry(legsTemplate, '2027-01-11');
const series = ['2027-01-04', '2027-01-11', '2027-01-18'].map((date) => ({
  ...buildPlanEntry(legsTemplate, date),
  seriesId: 'series',
}));

/** Opens Monday, 11 January, three days before today. It has Legs in the morning by default. */
async function openMonday(options: TestDatabaseOptions = {}) {
  const templates = [legsTemplate, tabataTemplate];
  const app = await renderApp({ templates, planEntries: [mondayEntry], ...options });
  await openTab('Plan');
  await pressButton(/^Monday, January 11/);
  const listPlannedDates = async () =>
    (await listStoredEntries(app.database)).map(({ date }) => date);
  return { ...app, listPlannedDates };
}

async function chooseEntryAction(title: string) {
  await pressButton('More actions for Legs');
  await pressButton(title);
}

function getSlotSection(title: string) {
  return within(screen.getByLabelText(title));
}

test('an entry shows its name, type and estimated duration', async () => {
  await openMonday();

  expect(getSlotSection('Morning').getByText('Legs')).toBeOnTheScreen();
  expect(getSlotSection('Morning').getByText('Strength · about 4 min')).toBeOnTheScreen();
});

test('the Add button of a slot asks only for the template', async () => {
  await openMonday();

  await pressButton('Add to afternoon');
  await pressButton('Classic Tabata');

  expect(getSlotSection('Afternoon').getByText('Classic Tabata')).toBeOnTheScreen();
});

test('without templates, the picker leads to creating one', async () => {
  await openMonday({ templates: [], planEntries: [] });

  await pressButton('Add workout');
  await pressButton('Create template');

  expect(screen.getByRole('button', { name: 'Strength' })).toBeOnTheScreen();
});

test('an entry moves to the other slot', async () => {
  await openMonday();

  await chooseEntryAction('Move to afternoon');

  expect(getSlotSection('Afternoon').getByText('Legs')).toBeOnTheScreen();
  expect(getSlotSection('Morning').queryByText('Legs')).not.toBeOnTheScreen();
});

test('an entry moves to a day of another month', async () => {
  const app = await openMonday();

  await chooseEntryAction('Move to another day');
  await pressButton('Next month');
  await pressButton('Tuesday, February 2');

  expect(screen.getByText('Moved to Tuesday, February 2')).toBeOnTheScreen();
  expect(await app.listPlannedDates()).toEqual(['2027-02-02']);
});

test('Undo brings a removed entry back', async () => {
  await openMonday();
  await chooseEntryAction('Remove');
  expect(screen.queryByText('Legs')).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(getSlotSection('Morning').getByText('Legs')).toBeOnTheScreen();
});

test('an entry is removed with the following ones of its series', async () => {
  const app = await openMonday({ planEntries: series });

  await chooseEntryAction('Remove this and following');

  expect(screen.getByText('2 workouts removed')).toBeOnTheScreen();
  expect(await app.listPlannedDates()).toEqual(['2027-01-04']);
});

test('Undo restores a series after the day was left', async () => {
  await openMonday({ planEntries: series });
  await chooseEntryAction('Remove this and following');
  await pressButton('Back');

  await pressButton('Undo');

  expect(screen.getAllByRole('button', { name: /morning workout/ })).toHaveLength(series.length);
});

test('repeating on Monday, Wednesday and Friday for 4 weeks plans 12 workouts', async () => {
  const app = await openMonday();
  await chooseEntryAction('Repeat weekly');
  await pressControl('checkbox', 'Wednesday');
  await pressControl('checkbox', 'Friday');
  expect(screen.getByText('12 workouts in all, the last on Feb 5, 2027')).toBeOnTheScreen();

  await pressButton('Add to plan');

  expect(await app.listPlannedDates()).toHaveLength(12);
});

test('a repeat without weekdays cannot be added', async () => {
  await openMonday();
  await chooseEntryAction('Repeat weekly');

  await pressControl('checkbox', 'Monday');

  expect(screen.getByRole('button', { name: 'Add to plan' })).toBeDisabled();
});

test('a repeat lasts at most 52 weeks', async () => {
  await openMonday();
  await chooseEntryAction('Repeat weekly');

  await selectOption('52 wk');

  expect(screen.getByRole('button', { name: 'Increase number of weeks' })).toBeDisabled();
});

test('a failed repeat shows an error and can be retried with the same choices', async () => {
  const app = await openMonday();
  await chooseEntryAction('Repeat weekly');
  await selectOption('8 wk');
  app.services.sqlite.setWritesFailing(true);
  await pressButton('Add to plan');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  app.services.sqlite.setWritesFailing(false);
  await pressButton('Add to plan');

  expect(await app.listPlannedDates()).toHaveLength(8);
});

test('Start links the saved session to the entry, whatever its day', async () => {
  const app = await openMonday({ planEntries: [buildPlanEntry(tabataTemplate, '2027-01-11')] });

  await pressButton('Start Classic Tabata');
  await app.lockPhone(300);
  await pressButton('Save');

  expect(screen.getByText('Tabata · done in 3:50')).toBeOnTheScreen();
});

test('Mark as done ticks the entry', async () => {
  await openMonday();

  await chooseEntryAction('Mark as done');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Legs, Completed' })).toBeOnTheScreen();
});

test.each([
  { isSkipped: false, expectedTag: 'Missed' },
  { isSkipped: true, expectedTag: 'Skipped' },
])('a past entry without a session is tagged $expectedTag', async ({ isSkipped, expectedTag }) => {
  await openMonday({ planEntries: [{ ...mondayEntry, isSkipped }] });

  expect(screen.getByText(expectedTag)).toBeOnTheScreen();
});

test('an entry of a deleted template keeps its name and cannot be started', async () => {
  await openMonday({ templates: [{ ...legsTemplate, isDeleted: true }] });

  expect(screen.getByText('Legs')).toBeOnTheScreen();
  expect(screen.getByText('Template deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start Legs' })).not.toBeOnTheScreen();
});
