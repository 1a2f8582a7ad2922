import type { Session } from '@/domain/session/session';
import {
  legsTemplate,
  sampleTemplates,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';
import { filterLargeTableScans, listQueryPlanDetails } from '@test/support/queryPlans';
import { createTestDatabase } from '@test/support/testDatabase';

import type { SqlExecutor } from './database';
import {
  countStreakWeeks,
  findLatestSession,
  getHistoryPage,
  getWeeklyActivity,
  historyPageSize,
  type HistoryPageRequest,
} from './historyRepository';

const firstPage: HistoryPageRequest = { type: null, firstWeekday: 1, cursor: null };
const monday = '2027-01-11';

async function createDatabaseWith(sessions: Session[]) {
  return (await createTestDatabase({ templates: sampleTemplates, sessions })).database;
}

function buildTabatas(...dates: string[]) {
  return dates.map((date, index) => ({ ...buildSession(tabataTemplate, date), id: `${index}` }));
}

describe('getHistoryPage', () => {
  const simultaneousSessions = buildTabatas(...Array(historyPageSize + 5).fill(monday));

  test('lists sessions from newest to oldest', async () => {
    const oldest = buildSession(legsTemplate, '2027-01-12');
    const morning = buildSession(tabataTemplate, '2027-01-13', 'morning');
    const afternoon = buildSession(legsTemplate, '2027-01-13', 'afternoon');
    const database = await createDatabaseWith([morning, oldest, afternoon]);

    const { sessions } = await getHistoryPage(database, firstPage);

    expect(sessions.map(({ id }) => id)).toEqual([afternoon.id, morning.id, oldest.id]);
  });

  test('sessions with equal start times appear once across pages', async () => {
    const database = await createDatabaseWith(simultaneousSessions);

    const page = await getHistoryPage(database, firstPage);
    const nextPage = await getHistoryPage(database, { ...firstPage, cursor: page.nextCursor });

    expect([...page.sessions, ...nextPage.sessions].map(({ id }) => id).sort()).toEqual(
      simultaneousSessions.map(({ id }) => id).sort(),
    );
  });

  test('the last page has no cursor', async () => {
    const database = await createDatabaseWith(buildTabatas(monday));

    expect((await getHistoryPage(database, firstPage)).nextCursor).toBeNull();
  });

  test('the totals of a week include its sessions on the next page', async () => {
    const database = await createDatabaseWith(simultaneousSessions);

    expect((await getHistoryPage(database, firstPage)).weeks).toEqual([
      { weekStart: monday, sessionCount: 35, activeSec: 35 * 230, distanceKm: 0 },
    ]);
  });

  test('a type filters both sessions and totals', async () => {
    const run = buildSession(speedIntervalsTemplate, monday);
    const database = await createDatabaseWith([run, ...buildTabatas(monday)]);

    expect(await getHistoryPage(database, { ...firstPage, type: 'running' })).toMatchObject({
      sessions: [{ id: run.id }],
      weeks: [{ sessionCount: 1, activeSec: 1080, distanceKm: expect.closeTo(2.2) }],
    });
  });

  test.each([
    { firstWeekday: 0, expectedWeekStarts: ['2026-12-27', '2027-01-03'] },
    { firstWeekday: 1, expectedWeekStarts: ['2026-12-28'] },
  ] as const)(
    'weeks across the year boundary start on weekday $firstWeekday',
    async ({ firstWeekday, expectedWeekStarts }) => {
      const database = await createDatabaseWith(buildTabatas('2026-12-31', '2027-01-03'));

      const { weeks } = await getHistoryPage(database, { ...firstPage, firstWeekday });

      expect(weeks.map((week) => week.weekStart)).toEqual(expectedWeekStarts);
    },
  );
});

test('the latest session is the last one of the latest day', async () => {
  const latest = buildSession(legsTemplate, monday, 'afternoon');
  const database = await createDatabaseWith([latest, ...buildTabatas('2027-01-04', monday)]);

  expect(await findLatestSession(database)).toMatchObject({ id: latest.id });
});

describe('getWeeklyActivity', () => {
  test('includes empty weeks', async () => {
    const database = await createDatabaseWith(buildTabatas('2026-12-28', monday));

    const { weeks } = await getWeeklyActivity(database, ['2026-12-28', '2027-01-04', monday], null);

    expect(weeks.map((week) => week.activeSec)).toEqual([230, 0, 230]);
  });

  test('a week with a leap day ends after seven days', async () => {
    const database = await createDatabaseWith(
      buildTabatas('2028-02-29', '2028-03-05', '2028-03-06'),
    );

    const { weeks } = await getWeeklyActivity(database, ['2028-02-28'], null);

    expect(weeks).toMatchObject([{ sessionCount: 2 }]);
  });

  test('reports the date of the first session of the type', async () => {
    const legs = buildSession(legsTemplate, '2026-03-01');
    const database = await createDatabaseWith([legs, ...buildTabatas('2026-06-01', monday)]);

    const { firstSessionDate } = await getWeeklyActivity(database, [monday], 'tabata');

    expect(firstSessionDate).toBe('2026-06-01');
  });
});

test.each([
  ['is 0 without sessions', [], 0],
  ['counts a week with two sessions once', [monday, '2027-01-14'], 1],
  ['counts the first and the last day of a week', ['2026-12-28', '2027-01-10', monday], 3],
  ['continues while the current week is still empty', ['2026-12-30', '2027-01-06'], 2],
  ['ends at an empty week', ['2026-12-21', '2026-12-28', monday], 1],
  ['is 0 if this week and last week are empty', ['2027-01-03'], 0],
])('the streak %s', async (_name, dates, expectedWeekCount) => {
  const database = await createDatabaseWith(buildTabatas(...dates));

  expect(await countStreakWeeks(database, monday)).toBe(expectedWeekCount);
});

describe('query plans', () => {
  type Read = (executor: SqlExecutor) => Promise<unknown>;
  const cursor = buildSession(legsTemplate, '2027-01-14');

  async function explainRead(read: Read) {
    return listQueryPlanDetails(await createDatabaseWith(buildTabatas(monday)), read);
  }

  test.each([
    firstPage,
    { ...firstPage, cursor },
    { ...firstPage, type: 'tabata' } as const,
    { ...firstPage, type: 'tabata', cursor } as const,
  ])('page request %# reads sessions in index order', async (request) => {
    const details = await explainRead((executor) => getHistoryPage(executor, request));

    expect(details).not.toContainEqual(expect.stringMatching(/TEMP B-TREE FOR .*ORDER BY/));
  });

  test.each<[string, Read]>([
    ['a later page', (executor) => getHistoryPage(executor, { ...firstPage, cursor })],
    ['a filtered page', (executor) => getHistoryPage(executor, { ...firstPage, type: 'tabata' })],
    ['the chart', (executor) => getWeeklyActivity(executor, [monday], null)],
    ['the streak', (executor) => countStreakWeeks(executor, monday)],
  ])('reading %s scans no table', async (_name, read) => {
    expect(filterLargeTableScans(await explainRead(read))).toEqual([]);
  });

  test('the filtered chart searches by both type and date', async () => {
    const details = await explainRead((executor) =>
      getWeeklyActivity(executor, [monday], 'tabata'),
    );

    expect(details).toContainEqual(
      expect.stringContaining('type=? AND local_date>? AND local_date<?'),
    );
  });
});
