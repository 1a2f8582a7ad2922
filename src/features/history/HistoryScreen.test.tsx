import { fireEvent, screen } from '@testing-library/react-native';

import { historyPageSize } from '@/database/historyRepository';
import {
  legsTemplate,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { openHistory } from '@test/support/historyActions';
import { pressButton, selectOption, waitUntilIdle } from '@test/support/userActions';

const legsToday = buildSession(legsTemplate, '2027-01-14');
const sessions = [
  buildSession(tabataTemplate, '2027-01-05'),
  buildSession(speedIntervalsTemplate, '2027-01-07'),
  legsToday,
];

function listSessionLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+:\d\d$/ })
    .map((row) => row.props.accessibilityLabel);
}

async function scrollListTo(y: number) {
  fireEvent.scroll(screen.getByRole('radio', { name: 'All' }), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: y + 2000 },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
  await waitUntilIdle();
}

test('shows the empty state without sessions', async () => {
  await openHistory();

  expect(screen.getByRole('heading', { name: 'No sessions recorded yet.' })).toBeOnTheScreen();
});

test('lists sessions from newest to oldest', async () => {
  await openHistory({ sessions });

  expect(listSessionLabels()).toEqual([
    'Legs, 4:15',
    'Speed intervals, 18:00',
    'Classic Tabata, 3:50',
  ]);
});

test.each([
  ['2027-01-11', 'This week'],
  ['2027-01-10', 'Last week'],
  ['2026-12-30', 'Dec 28 – Jan 3'],
  ['2026-12-22', 'Dec 21 – 27, 2026'],
  ['2026-01-01', 'Dec 29, 2025 – Jan 4, 2026'],
])('a session of %s is under the heading "%s"', async (date, expectedHeading) => {
  await openHistory({ sessions: [buildSession(legsTemplate, date)] });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('the current week becomes last week at midnight on its last day', async () => {
  const nowMs = new Date(2027, 0, 17, 23, 59).getTime();
  const { advanceClock } = await openHistory({ sessions: [legsToday], nowMs });

  await advanceClock(120);

  expect(screen.getByRole('heading', { name: 'Last week' })).toBeOnTheScreen();
});

test('marks a partial session', async () => {
  await openHistory({ sessions: [{ ...legsToday, status: 'partial' }] });

  expect(screen.getByText('Today · Partial')).toBeOnTheScreen();
});

test('scrolling to the end loads the next page', async () => {
  const firstPageSessions = Array.from({ length: historyPageSize }, (_, index) => ({
    ...legsToday,
    id: `legs-${index}`,
  }));
  await openHistory({
    sessions: [...firstPageSessions, buildSession(tabataTemplate, '2027-01-11')],
  });

  await scrollListTo(1100);
  await scrollListTo(1200);

  expect(listSessionLabels()).toContain('Classic Tabata, 3:50');
});

test('the type filter limits the list', async () => {
  await openHistory({ sessions });

  await selectOption('Running');

  expect(listSessionLabels()).toEqual(['Speed intervals, 18:00']);
});

test('the type filter limits the chart', async () => {
  await openHistory({ sessions });

  await selectOption('Running');

  expect(screen.getByRole('radio', { name: 'Last week: 18 min' })).toBeOnTheScreen();
});

test('a filter without matches offers all sessions again', async () => {
  await openHistory({ sessions });

  await selectOption('Cycling');
  await pressButton('Show all sessions');

  expect(listSessionLabels()).toHaveLength(3);
});

test('selecting a week shows its minutes, sessions and distance', async () => {
  await openHistory({ sessions });

  await selectOption('Last week: 22 min');

  expect(screen.getByLabelText('Active: 22 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sessions: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 2.2 km')).toBeOnTheScreen();
});

test('the chart includes an empty week', async () => {
  await openHistory({ sessions });

  expect(screen.getByRole('radio', { name: 'Dec 28 – Jan 3: 0 min' })).toBeOnTheScreen();
});

test('the chart reaches weeks before its first page', async () => {
  await openHistory({ sessions: [buildSession(speedIntervalsTemplate, '2026-10-06')] });

  await pressButton('Earlier weeks');

  expect(screen.getByRole('radio', { name: 'Oct 5 – 11, 2026: 18 min' })).toBeOnTheScreen();
});

test('the chart cannot move before the first session or after the current week', async () => {
  await openHistory({ sessions });

  expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Later weeks' })).toBeDisabled();
});

test('counts only this week’s plan entries as planned and completed', async () => {
  const planEntries = [
    buildPlanEntry(legsTemplate, '2027-01-10'),
    buildPlanEntry(legsTemplate, '2027-01-14', 'morning', legsToday),
    buildPlanEntry(legsTemplate, '2027-01-17'),
  ];
  await openHistory({ sessions, planEntries });

  expect(screen.getByLabelText('This week’s plan: 1 of 2')).toBeOnTheScreen();
});

test('shows the streak of weeks', async () => {
  await openHistory({ sessions });

  expect(screen.getByLabelText('Streak: 2 weeks')).toBeOnTheScreen();
});
