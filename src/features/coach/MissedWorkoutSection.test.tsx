import { screen } from '@testing-library/react-native';

import { enrollInProgram } from '@/database/programRepository';
import { getDefaultSettings } from '@/domain/settings/settings';
import { legsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import { createTestPlan } from '@test/support/testPlan';
import { pressButton } from '@test/support/userActions';

const templates = [legsTemplate, tabataTemplate];
const yesterdayEntry = buildPlanEntry(legsTemplate, '2027-01-13');
const mondayEntry = buildPlanEntry(tabataTemplate, '2027-01-11', 'afternoon');

function queryCardHeading() {
  return screen.queryByRole('heading', { name: 'Missed workout' });
}

test('several missed workouts share one card, which starts with the oldest', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry, mondayEntry] });

  expect(queryCardHeading()).toBeOnTheScreen();
  expect(screen.getByText('Mon, Jan 11 · Afternoon')).toBeOnTheScreen();
  expect(screen.getByText('+1 more')).toBeOnTheScreen();
});

test('"I did it" records a session for the missed day', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry] });

  await pressButton('I did it');
  await pressButton('Save');

  expect(queryCardHeading()).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Legs, / })).toHaveTextContent(/Yesterday/);
});

test('Reschedule moves the workout to the chosen day', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry] });

  await pressButton('Reschedule');
  await pressButton('Thursday, January 14');

  expect(queryCardHeading()).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Legs' })).toBeOnTheScreen();
});

test('Reschedule offers no past day', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry] });

  await pressButton('Reschedule');

  expect(screen.getByRole('button', { name: 'Wednesday, January 13' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('Reschedule moves the rest of a program to its next training days', async () => {
  const { services, executeWrite, listEntries } = await createTestPlan();
  await executeWrite(enrollInProgram, {
    programId: 'quietStrength',
    schedule: { startDate: '2027-01-13', weekdays: [1, 3, 5], slot: 'morning' },
    settings: getDefaultSettings('en'),
  });
  await renderApp({ sqlite: services.sqlite });

  await pressButton('Reschedule');

  expect((await listEntries()).slice(0, 2)).toMatchObject([
    { programWorkoutIndex: 0, date: '2027-01-15' },
    { programWorkoutIndex: 1, date: '2027-01-18' },
  ]);
  expect(screen.getByText('Week 1 · workout 1 of 3')).toBeOnTheScreen();
});

test('Undo brings a skipped workout back', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry] });
  await pressButton('Skip');
  expect(queryCardHeading()).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(queryCardHeading()).toBeOnTheScreen();
});

test('a double tap on Skip does not skip the next missed workout', async () => {
  await renderApp({ templates, planEntries: [yesterdayEntry, mondayEntry] });

  await pressButton('Skip');
  await pressButton('Skip');

  expect(screen.getByText('Yesterday · Morning')).toBeOnTheScreen();
});

test('missed workouts are skipped one after the other', async () => {
  const app = await renderApp({ templates, planEntries: [yesterdayEntry, mondayEntry] });

  await pressButton('Skip');
  await app.advanceClock(1);
  await pressButton('Skip');

  expect(queryCardHeading()).not.toBeOnTheScreen();
});
