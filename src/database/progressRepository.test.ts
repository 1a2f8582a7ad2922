import type { ExerciseId } from '@/domain/exercise/exercise';
import { findPersonalRecords } from '@/domain/session/personalRecords';
import type { Session } from '@/domain/session/session';
import {
  hillRideTemplate,
  sampleTemplates,
  speedIntervalsTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';
import { filterLargeTableScans, listQueryPlanDetails } from '@test/support/queryPlans';
import { buildExerciseSession, skippedResult } from '@test/support/sessionBuilders';
import { createTestDatabase } from '@test/support/testDatabase';

import type { SqlExecutor } from './database';
import {
  findExerciseHistory,
  getPreviousMaxima,
  listPreviousExerciseSets,
} from './progressRepository';
import { deleteSession } from './sessionRepository';

const [monday, tuesday, wednesday] = ['2027-01-11', '2027-01-12', '2027-01-13'];

function buildSquats(date: string, ...repCounts: number[]) {
  return buildExerciseSession(
    'squat',
    date,
    ...repCounts.map((actualRepCount) => ({ actualRepCount })),
  );
}

function buildRun(date: string, distanceKm: number) {
  return { ...buildSession(speedIntervalsTemplate, date), distanceKm };
}

describe('personal records', () => {
  async function listRecords(session: Session, sessions: Session[]) {
    const { database } = await createTestDatabase({ templates: sampleTemplates, sessions });
    return findPersonalRecords(session, await getPreviousMaxima(database, session));
  }

  test('more repetitions in one set than ever before are a record', async () => {
    expect(await listRecords(buildSquats(tuesday, 10, 16), [buildSquats(monday, 15, 15)])).toEqual([
      { measure: 'repCount', exerciseId: 'squat', value: 16, previousValue: 15 },
    ]);
  });

  test('a heavier weight is a record', async () => {
    const records = await listRecords(
      buildExerciseSession('bicepsCurl', tuesday, { actualWeightKg: 10 }),
      [buildExerciseSession('bicepsCurl', monday, { actualWeightKg: 7.5 })],
    );

    expect(records).toMatchObject([{ measure: 'weightKg', value: 10, previousValue: 7.5 }]);
  });

  test('a hold is measured by its longest attempt', async () => {
    const records = await listRecords(
      buildExerciseSession('plank', tuesday, { actualSec: 70, longestAttemptSec: 45 }),
      [buildExerciseSession('plank', monday, { actualSec: 80, longestAttemptSec: 40 })],
    );

    expect(records).toMatchObject([{ measure: 'durationSec', value: 45, previousValue: 40 }]);
  });

  test('a longer timed set of a movement that is not a hold is no record', async () => {
    const records = await listRecords(
      buildExerciseSession('highKnees', tuesday, { longestAttemptSec: 45 }),
      [buildExerciseSession('highKnees', monday, { longestAttemptSec: 30 })],
    );

    expect(records).toEqual([]);
  });

  test('a longer run is a record, whatever the distance of rides', async () => {
    const ride = { ...buildSession(hillRideTemplate, monday), distanceKm: 20 };

    expect(await listRecords(buildRun(tuesday, 5.2), [buildRun(monday, 5), ride])).toEqual([
      { measure: 'distanceKm', exerciseId: null, value: 5.2, previousValue: 5 },
    ]);
  });

  test('a run that is longer by a metre of timer jitter is no record', async () => {
    expect(await listRecords(buildRun(tuesday, 2.201), [buildRun(monday, 2.2)])).toEqual([]);
  });

  test.each([buildSquats(monday, 50), buildRun(monday, 10)])(
    'a first attempt at $type is no record, even once it is saved',
    async (session) => {
      expect(await listRecords(session, [session])).toEqual([]);
    },
  );

  test('the first weight on a bodyweight exercise is no record', async () => {
    const session = buildExerciseSession('squat', tuesday, { actualWeightKg: 5 });

    expect(await listRecords(session, [buildSquats(monday, 12)])).toEqual([]);
  });

  test('equalling the best result is no record', async () => {
    expect(await listRecords(buildSquats(tuesday, 15), [buildSquats(monday, 15)])).toEqual([]);
  });

  test('a skipped set is no record', async () => {
    const session = buildExerciseSession('squat', tuesday, {
      ...skippedResult,
      actualRepCount: 30,
    });

    expect(await listRecords(session, [buildSquats(monday, 15)])).toEqual([]);
  });

  test('a weight that was lifted 0 times is no record', async () => {
    const records = await listRecords(
      buildExerciseSession('bicepsCurl', tuesday, { actualWeightKg: 30, actualRepCount: 0 }),
      [buildExerciseSession('bicepsCurl', monday, { actualWeightKg: 7.5 })],
    );

    expect(records).toEqual([]);
  });

  test('a session keeps its record after a later session exceeds it', async () => {
    const sessions = [
      buildSquats(monday, 10),
      buildSquats(tuesday, 12),
      buildSquats(wednesday, 20),
    ];

    expect(await listRecords(sessions[1]!, sessions)).toMatchObject([{ value: 12 }]);
  });

  test('deleting a session corrects the records after it', async () => {
    const mistake = buildSquats(tuesday, 150);
    const session = buildSquats(wednesday, 16);
    const { database, executeWrite } = await createTestDatabase({
      sessions: [buildSquats(monday, 15), mistake, session],
    });

    await executeWrite(deleteSession, mistake.id);

    expect(findPersonalRecords(session, await getPreviousMaxima(database, session))).toMatchObject([
      { value: 16, previousValue: 15 },
    ]);
  });
});

describe('findExerciseHistory', () => {
  async function readHistory(exerciseId: ExerciseId, sessions: Session[]) {
    const { database } = await createTestDatabase({ sessions });
    return findExerciseHistory(database, exerciseId, 2);
  }

  test('is null if every set was skipped', async () => {
    const sessions = [buildExerciseSession('squat', monday, skippedResult)];

    expect(await readHistory('squat', sessions)).toBeNull();
  });

  test('the best set is the heaviest one with the most repetitions', async () => {
    const session = buildExerciseSession(
      'bicepsCurl',
      monday,
      { actualWeightKg: 5, actualRepCount: 20 },
      { actualWeightKg: 10, actualRepCount: 6 },
      { actualWeightKg: 10, actualRepCount: 8 },
    );

    const history = await readHistory('bicepsCurl', [session]);

    expect(history?.bestSet).toMatchObject({ weightKg: 10, repCount: 8 });
  });

  test('the best set of a hold is the longest one', async () => {
    const holds = [{ longestAttemptSec: 20, actualWeightKg: 10 }, { longestAttemptSec: 60 }];

    const history = await readHistory('wallSit', [
      buildExerciseSession('wallSit', monday, ...holds),
    ]);

    expect(history?.bestSet).toMatchObject({ durationSec: 60, weightKg: null });
  });

  test('the best set has the date on which it was first reached', async () => {
    const history = await readHistory('squat', [buildSquats(tuesday, 15), buildSquats(monday, 15)]);

    expect(history?.bestSet.localDate).toBe(monday);
  });

  test('the trend has the maximum of each of the latest sessions, oldest first', async () => {
    const history = await readHistory('squat', [
      buildSquats(monday, 30),
      buildSquats(tuesday, 10, 12),
      buildSquats(wednesday, 14, 11),
    ]);

    expect(history?.sessionMaxima).toMatchObject([
      { localDate: tuesday, repCount: 12 },
      { localDate: wednesday, repCount: 14 },
    ]);
  });
});

test('the previous sets are the completed ones of the latest session that has any', async () => {
  const { database } = await createTestDatabase({
    sessions: [
      buildSquats(monday, 10),
      buildExerciseSession('squat', tuesday, { actualRepCount: 14 }, skippedResult),
      buildExerciseSession('squat', wednesday, skippedResult),
    ],
  });

  expect(await listPreviousExerciseSets(database, 'squat')).toMatchObject([{ actualRepCount: 14 }]);
});

describe('query plans', () => {
  type Read = (executor: SqlExecutor) => Promise<unknown>;

  const readRecords: Read = (executor) => getPreviousMaxima(executor, buildSquats(tuesday, 10));
  const readRunRecord: Read = (executor) => getPreviousMaxima(executor, buildRun(tuesday, 5));
  const readTrend: Read = (executor) => findExerciseHistory(executor, 'squat', 8);
  const readPreviousSets: Read = (executor) => listPreviousExerciseSets(executor, 'squat');

  async function explainRead(read: Read) {
    const { database } = await createTestDatabase({ sessions: [buildSquats(monday, 10)] });
    return listQueryPlanDetails(database, read);
  }

  test.each([readRecords, readTrend, readPreviousSets])(
    '%p finds sets in the covering index',
    async (read) => {
      expect(await explainRead(read)).toContainEqual(
        expect.stringContaining('COVERING INDEX session_segments_by_exercise (exercise_id=?'),
      );
    },
  );

  test.each([readRecords, readRunRecord])('%p scans no table', async (read) => {
    expect(filterLargeTableScans(await explainRead(read))).toEqual([]);
  });

  test.each([readTrend, readPreviousSets])('%p scans only the date index', async (read) => {
    expect(filterLargeTableScans(await explainRead(read))).toEqual([
      'SCAN sessions USING COVERING INDEX sessions_by_date',
    ]);
  });
});
