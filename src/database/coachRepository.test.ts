import { createSampleData } from '@dev/scenarios/sampleData';
import { hillRideTemplate, legsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession, buildTemplate } from '@dev/scenarios/scenarioData';
import { filterLargeTableScans, listQueryPlanDetails } from '@test/support/queryPlans';
import { createTestDatabase } from '@test/support/testDatabase';
import { createTestPlan } from '@test/support/testPlan';

import { getCoachOverview } from './coachRepository';
import type { Database } from './database';
import { upsertEnrollments } from './enrollmentRows';
import { deleteTemplate } from './templateRepository';
import { upsertTemplate } from './upsertTemplate';

const today = '2027-01-14';
const yesterday = '2027-01-13';

describe('missed workouts', () => {
  const missedEntry = buildPlanEntry(legsTemplate, yesterday);

  async function listMissedDates(database: Database) {
    const { missedWorkouts } = await getCoachOverview(database, today);
    return missedWorkouts.map(({ entry }) => entry.date);
  }

  test('are those of the three days before today, oldest first', async () => {
    const dates = [today, yesterday, '2027-01-11', '2027-01-10'];
    const { database } = await createTestPlan(
      dates.map((date) => buildPlanEntry(legsTemplate, date)),
    );

    expect(await listMissedDates(database)).toEqual(['2027-01-11', yesterday]);
  });

  test('exclude an entry with a partial session', async () => {
    const session = { ...buildSession(legsTemplate, yesterday), status: 'partial' as const };
    const { database } = await createTestPlan(
      [{ ...missedEntry, sessionId: session.id }],
      [session],
    );

    expect(await listMissedDates(database)).toEqual([]);
  });

  test('exclude a skipped entry', async () => {
    const { database } = await createTestPlan([{ ...missedEntry, isSkipped: true }]);

    expect(await listMissedDates(database)).toEqual([]);
  });

  test('exclude an entry of a deleted template', async () => {
    const { database, executeWrite } = await createTestPlan([missedEntry]);

    await executeWrite(deleteTemplate, legsTemplate.id);

    expect(await listMissedDates(database)).toEqual([]);
  });
});

test('the next workout is never a restored entry of a deleted template', async () => {
  const { database } = await createTestDatabase({
    templates: [{ ...legsTemplate, isDeleted: true }, tabataTemplate],
    planEntries: [
      buildPlanEntry(legsTemplate, '2027-01-15'),
      buildPlanEntry(tabataTemplate, '2027-01-16'),
    ],
  });

  const { nextWorkout } = await getCoachOverview(database, today);

  expect(nextWorkout?.template).toEqual(tabataTemplate);
});

describe('quick start', () => {
  async function listQuickStartIds(database: Database) {
    const { quickStartTemplates } = await getCoachOverview(database, today);
    return quickStartTemplates.map(({ id }) => id);
  }

  test('lists templates by their latest session, and unused ones last', async () => {
    const { database } = await createTestDatabase({
      templates: [hillRideTemplate, tabataTemplate, legsTemplate],
      sessions: [
        buildSession(legsTemplate, '2027-01-01'),
        buildSession(tabataTemplate, '2027-01-05'),
        buildSession(legsTemplate, '2027-01-09'),
      ],
    });

    expect(await listQuickStartIds(database)).toEqual(['legs', 'tabata', 'hill-ride']);
  });

  test('lists the newest of the unused templates first', async () => {
    const newerTemplate = { ...tabataTemplate, createdAt: legsTemplate.createdAt + 1 };
    const { database } = await createTestDatabase({ templates: [legsTemplate, newerTemplate] });

    expect(await listQuickStartIds(database)).toEqual(['tabata', 'legs']);
  });

  test('has at most ten templates', async () => {
    const templates = Array.from({ length: 11 }, (_, index) =>
      buildTemplate(`template-${index}`, legsTemplate.definition),
    );
    const { database } = await createTestDatabase({ templates });

    expect(await listQuickStartIds(database)).toHaveLength(10);
  });

  test('omits a deleted template', async () => {
    const { database } = await createTestDatabase({
      templates: [{ ...legsTemplate, isDeleted: true }],
      sessions: [buildSession(legsTemplate, yesterday)],
    });

    expect(await listQuickStartIds(database)).toEqual([]);
  });

  test('omits the templates of a program', async () => {
    const { database } = await createTestDatabase({ templates: [tabataTemplate] });
    await upsertEnrollments(database, [
      {
        id: 'enrollment',
        programId: 'quietStrength',
        weekdays: [1, 3, 5],
        slot: 'morning',
        hasLeft: false,
        createdAt: 0,
        updatedAt: 0,
      },
    ]);
    await upsertTemplate(database, { ...legsTemplate, enrollmentId: 'enrollment' });

    expect(await listQuickStartIds(database)).toEqual(['tabata']);
  });
});

test('the only scans of a large table are those of the latest sessions in index order', async () => {
  const { database } = await createTestDatabase(createSampleData(today));

  const details = await listQueryPlanDetails(database, (executor) =>
    getCoachOverview(executor, today),
  );

  expect(filterLargeTableScans(details)).toEqual([
    'SCAN sessions USING INDEX sessions_by_date',
    'SCAN sessions USING INDEX sessions_by_date',
  ]);
});
