import { buildExerciseSession, skippedResult } from '@test/support/sessionBuilders';

import { groupActualSets, groupPlannedSets } from './setGroups';

const date = '2027-01-14';

test('planned sets include the skipped ones', () => {
  const { segments } = buildExerciseSession('squat', date, {}, {}, skippedResult);

  expect(groupPlannedSets(segments)).toMatchObject([{ setCount: 3, repCount: 12 }]);
});

test('a set with a different result starts a new group', () => {
  const { segments } = buildExerciseSession('squat', date, {}, {}, { actualRepCount: 9 });

  expect(groupActualSets(segments)).toMatchObject([
    { setCount: 2, repCount: 12 },
    { setCount: 1, repCount: 9 },
  ]);
});

test('repetition sets that took different times form one group', () => {
  const { segments } = buildExerciseSession('squat', date, { actualSec: 31 }, { actualSec: 44 });

  expect(groupActualSets(segments)).toMatchObject([{ setCount: 2 }]);
});

test('speeds that differ by a floating-point error form one group', () => {
  const speeds = [{ actualSpeedKmh: 12 }, { actualSpeedKmh: 11.999999999999998 }];
  const { segments } = buildExerciseSession('highKnees', date, ...speeds);

  expect(groupActualSets(segments)).toMatchObject([{ setCount: 2 }]);
});

test('a skipped repetition set has no actual result', () => {
  const { segments } = buildExerciseSession('squat', date, { ...skippedResult, actualSec: 4 });

  expect(groupActualSets(segments)).toEqual([]);
});

test('a skipped timed set shows the time spent in it', () => {
  const result = { isCompleted: false, actualSec: 11, longestAttemptSec: 11 };
  const { segments } = buildExerciseSession('plank', date, result);

  expect(groupActualSets(segments)).toMatchObject([{ setCount: 1, durationSec: 11 }]);
});

test('a restarted hold shows its longest attempt', () => {
  const result = { actualSec: 75, longestAttemptSec: 45 };
  const { segments } = buildExerciseSession('plank', date, result);

  expect(groupActualSets(segments)).toMatchObject([{ durationSec: 45 }]);
});
