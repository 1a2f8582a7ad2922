import { screen } from '@testing-library/react-native';

import { createSampleData } from '@dev/scenarios/sampleData';
import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import type { TestDatabaseOptions } from '@test/support/testDatabase';
import { openTab, pressButton } from '@test/support/userActions';

const sampleData = createSampleData('2027-01-14');

async function openCalendar(options: TestDatabaseOptions = {}) {
  const app = await renderApp(options);
  await openTab('Plan');
  return app;
}

test('opens on the current month with today marked', async () => {
  await openCalendar();

  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Thursday, January 14, Today' })).toBeOnTheScreen();
});

test('distinguishes a partly done day from a fully completed one', async () => {
  await openCalendar(sampleData);

  expect(screen.getByRole('button', { name: /January 14,.*Partly done$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /January 7,.*All done$/ })).toBeOnTheScreen();
});

test('shows the plan of the previous month across the year boundary', async () => {
  await openCalendar(sampleData);

  await pressButton('Previous month');

  expect(screen.getByText('2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /December 31,.*All done$/ })).toBeOnTheScreen();
});

test('Today returns from another month and then disappears', async () => {
  await openCalendar();
  await pressButton('Next month');

  await pressButton('Today');

  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Today' })).not.toBeOnTheScreen();
});

test('follows today into the next month at midnight', async () => {
  const app = await openCalendar({ nowMs: Date.parse('2027-01-31T23:59:30') });

  await app.advanceClock(30);

  expect(screen.getByRole('button', { name: 'Monday, February 1, Today' })).toBeOnTheScreen();
});

test('the agenda counts the done workouts of the whole week', async () => {
  await openCalendar(sampleData);

  expect(screen.getByText('2 of 6 done')).toBeOnTheScreen();
});

test('an agenda row opens its day', async () => {
  await openCalendar(sampleData);

  await pressButton('Fri, Jan 15: Afternoon, Hill ride, Planned');

  expect(screen.getByText('January 15 · Tomorrow')).toBeOnTheScreen();
});

test.each([
  { firstWeekday: 0, expectedText: 'Nothing planned this week' },
  { firstWeekday: 1, expectedText: '0 of 1 done' },
] as const)(
  'with first weekday $firstWeekday, a workout on the coming Sunday gives "$expectedText"',
  async ({ firstWeekday, expectedText }) => {
    const planEntries = [buildPlanEntry(legsTemplate, '2027-01-17')];

    await openCalendar({ firstWeekday, templates: [legsTemplate], planEntries });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
