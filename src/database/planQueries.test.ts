import { createSampleData } from '@dev/scenarios/sampleData';
import { legsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { filterLargeTableScans, listQueryPlanDetails } from '@test/support/queryPlans';
import { createTestDatabase } from '@test/support/testDatabase';
import { createTestPlan } from '@test/support/testPlan';

import {
  findNextPlannedWorkout,
  findPlannedWorkout,
  getDaySummaries,
  listPlannedWorkouts,
} from './planQueries';
import { deleteSession } from './sessionRepository';

const today = '2027-01-14';
const tomorrow = '2027-01-15';
const session = buildSession(legsTemplate, today);
const doneEntry = buildPlanEntry(legsTemplate, today, 'morning', session);

test('workouts in an inclusive range are listed by date, slot and sort order', async () => {
  const expectedEntries = [
    buildPlanEntry(tabataTemplate, today, 'morning'),
    { ...buildPlanEntry(legsTemplate, today, 'morning'), sortOrder: 1 },
    buildPlanEntry(legsTemplate, today, 'afternoon'),
    buildPlanEntry(legsTemplate, tomorrow, 'morning'),
  ];
  const { database } = await createTestPlan([
    buildPlanEntry(legsTemplate, '2027-01-16'),
    ...expectedEntries.toReversed(),
    buildPlanEntry(legsTemplate, '2027-01-13'),
  ]);

  const workouts = await listPlannedWorkouts(database, today, tomorrow);

  expect(workouts.map(({ entry }) => entry)).toEqual(expectedEntries);
});

test('a planned workout has its template and session', async () => {
  const { database } = await createTestPlan([doneEntry], [session]);

  expect(await findPlannedWorkout(database, doneEntry.id)).toMatchObject({
    entry: doneEntry,
    template: legsTemplate,
    session: { id: session.id },
  });
});

test('an unknown entry is not found', async () => {
  const { database } = await createTestPlan();

  expect(await findPlannedWorkout(database, 'unknown')).toBeNull();
});

test('the next workout is not one that was done ahead of its day', async () => {
  const openEntry = buildPlanEntry(tabataTemplate, tomorrow);
  const { database } = await createTestPlan([doneEntry, openEntry], [session]);

  expect(await findNextPlannedWorkout(database, '2027-01-13')).toMatchObject({ entry: openEntry });
});

test('day summaries give the slots and the completion of each planned day', async () => {
  const openEntry = buildPlanEntry(tabataTemplate, tomorrow, 'afternoon');
  const { database } = await createTestPlan([doneEntry, openEntry], [session]);

  expect(await getDaySummaries(database, '2027-01-01', '2027-01-31')).toEqual({
    [today]: { hasMorningEntry: true, hasAfternoonEntry: false, completion: 'full' },
    [tomorrow]: { hasMorningEntry: false, hasAfternoonEntry: true, completion: 'none' },
  });
});

test('deleting a session removes the tick of its day', async () => {
  const { database, executeWrite } = await createTestPlan([doneEntry], [session]);

  await executeWrite(deleteSession, session.id);

  const summaries = await getDaySummaries(database, today, today);
  expect(summaries[today]?.completion).toBe('none');
});

test.each([{ read: listPlannedWorkouts }, { read: getDaySummaries }])(
  '$read.name reads only the entries of its date range',
  async ({ read }) => {
    const { database } = await createTestDatabase(createSampleData(today));

    const details = await listQueryPlanDetails(database, (executor) =>
      read(executor, '2027-01-01', '2027-01-31'),
    );

    expect(details[0]).toMatch(
      /^SEARCH plan_entries .*plan_entries_by_date \(date>\? AND date<\?\)/,
    );
    expect(filterLargeTableScans(details)).toEqual([]);
  },
);

test('the next workout is found through the date index', async () => {
  const { database } = await createTestDatabase(createSampleData(today));

  const details = await listQueryPlanDetails(database, (executor) =>
    findNextPlannedWorkout(executor, today),
  );

  expect(details[0]).toMatch(/^SEARCH plan_entries .*plan_entries_by_date \(date>\?\)/);
});
