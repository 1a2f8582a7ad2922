import { expandStages, getStagesDurationSec } from '@/domain/template/stage';
import { createSteadyXml, createZwoBytes, readZwoFixture } from '@test/support/zwoFiles';

import { createCyclingDefinition } from './createCyclingDefinition';
import { parseZwo } from './parseZwo';

const sprintXml = createSteadyXml(20, 1.5);
const recoveryXml = createSteadyXml(10, 0.5);
const warmupXml = '<Warmup Duration="600" PowerLow="0.4" PowerHigh="0.8"/>';

function importBytes(bytes: Uint8Array) {
  return createCyclingDefinition(parseZwo(bytes, 'ride.zwo').value!);
}

function importStages(stepsXml: string) {
  return importBytes(createZwoBytes(stepsXml)).value!.stages;
}

function importIntervals(stepsXml: string) {
  return expandStages(importStages(stepsXml)).map(({ interval }) => interval);
}

function createDistinctStepsXml(stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) =>
    createSteadyXml(10 + (index % 50), 1),
  ).join('');
}

test('maps every supported step with its cadence', () => {
  const { value } = importBytes(readZwoFixture('thresholdRide'));

  expect(value?.stages).toMatchObject([
    { kind: 'warmup', intervals: [{ durationSec: 480, effort: 'easy', cadenceRpm: 85 }] },
    { intervals: [{ role: 'steady', durationSec: 300, effort: 'moderate', cadenceRpm: 90 }] },
    {
      repeatCount: 4,
      intervals: [
        { role: 'work', durationSec: 120, effort: 'hard', cadenceRpm: 95 },
        { role: 'recovery', durationSec: 60, effort: 'easy', cadenceRpm: 80 },
      ],
    },
    { intervals: [{ durationSec: 60, effort: 'easy' }] },
    { intervals: [{ durationSec: 60, effort: 'moderate' }] },
    { intervals: [{ durationSec: 120, effort: 'hard' }] },
    { intervals: [{ durationSec: 330, effort: 'easy', cadenceRpm: null }] },
    { intervals: [{ durationSec: 30, effort: 'sprint' }] },
    { kind: 'cooldown', intervals: [{ durationSec: 300, effort: 'easy' }] },
  ]);
});

test.each([
  [0.75, 'easy'],
  [0.76, 'moderate'],
  [0.89, 'moderate'],
  [0.89999998, 'hard'],
  [1.18, 'hard'],
  [1.19, 'sprint'],
])('maps power %d to %s', (power, effort) => {
  expect(importIntervals(createSteadyXml(60, power))).toMatchObject([{ effort }]);
});

test('maps a free ride that is an FTP test to hard', () => {
  expect(importIntervals('<FreeRide Duration="1200" ftptest="1"/>')[0].effort).toBe('hard');
});

test('a cooldown between other steps descends whatever the order of its powers', () => {
  const cooldownXml = '<Cooldown Duration="120" PowerLow="0.5" PowerHigh="1"/>';

  const efforts = importIntervals(cooldownXml + sprintXml).map((interval) => interval.effort);

  expect(efforts).toEqual(['moderate', 'easy', 'sprint']);
});

test('a lone warm-up becomes a group, which every template needs', () => {
  expect(importStages(warmupXml)).toMatchObject([{ kind: 'group' }]);
});

describe('folding', () => {
  test('folds a written-out repeat into one group', () => {
    expect(importStages((sprintXml + recoveryXml).repeat(20))).toMatchObject([
      { repeatCount: 20, intervals: [{ role: 'work' }, { role: 'recovery' }] },
    ]);
  });

  test('skips the last recovery if the file omits it', () => {
    const stages = importStages((sprintXml + recoveryXml).repeat(3) + sprintXml);

    expect(stages).toMatchObject([{ repeatCount: 4, skipLastRecovery: true }]);
  });

  test('folds a pattern of six steps', () => {
    expect(importStages(createDistinctStepsXml(6).repeat(7))).toMatchObject([{ repeatCount: 7 }]);
  });

  test('continues in a second group after 30 repeats', () => {
    const stages = importStages((sprintXml + recoveryXml).repeat(40));

    expect(stages).toMatchObject([{ repeatCount: 30 }, { repeatCount: 10 }]);
  });

  test('does not call the lower half of an over-under a recovery', () => {
    const stages = importStages((createSteadyXml(60, 1.05) + createSteadyXml(120, 0.88)).repeat(2));

    expect(stages[0].intervals).toMatchObject([{ role: 'steady' }, { role: 'steady' }]);
  });

  test('keeps 30 distinct steps as separate stages', () => {
    expect(importStages(createDistinctStepsXml(30))).toHaveLength(30);
  });

  test('joins 31 distinct steps into groups of six', () => {
    const stages = importStages(createDistinctStepsXml(31));

    expect(stages.map((stage) => stage.intervals.length)).toEqual([6, 6, 6, 6, 6, 1]);
  });
});

describe('durations', () => {
  test('keeps the total of fractional durations', () => {
    const stages = importStages(warmupXml + (createSteadyXml(30.4, 1) + recoveryXml).repeat(20));

    expect(getStagesDurationSec(stages)).toBe(1408);
  });

  test('splits a step over 60 minutes without changing the total', () => {
    const intervals = importIntervals(createSteadyXml(7201, 0.7));

    expect(intervals.map((interval) => interval.durationSec)).toEqual([2400, 2400, 2401]);
  });

  test('accepts exactly 4 hours', () => {
    expect(getStagesDurationSec(importStages(createSteadyXml(14_400, 0.7)))).toBe(14_400);
  });
});

test.each([
  [{ code: 'workoutTooLong' }, createSteadyXml(14_401, 0.7)],
  [{ code: 'workoutTooLong' }, createSteadyXml(5, 1, 'Repeat="999999999999"')],
  [{ code: 'stepTooShort', stepNumber: 2 }, sprintXml + createSteadyXml(4, 1)],
  [{ code: 'cadenceOutOfRange', stepNumber: 1, value: 20 }, createSteadyXml(60, 1, 'Cadence="20"')],
  [{ code: 'tooManyStages', stageCount: 31 }, createDistinctStepsXml(181)],
])('reports %j for a ride beyond that limit', (expectedProblem, stepsXml) => {
  expect(importBytes(createZwoBytes(stepsXml)).problem).toEqual(expectedProblem);
});

test('rejects a distance-based ride', () => {
  const bytes = createZwoBytes(sprintXml, '<durationType>distance</durationType>');

  expect(importBytes(bytes).problem).toEqual({ code: 'distanceBasedRide' });
});
