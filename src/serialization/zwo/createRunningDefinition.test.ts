import { expandStages } from '@/domain/template/stage';
import { convertToKm } from '@/domain/units/distance';
import { createSteadyXml, createZwoBytes, readZwoFixture } from '@test/support/zwoFiles';

import { createRunningDefinition } from './createRunningDefinition';
import { parseZwo } from './parseZwo';

function importBytes(bytes: Uint8Array, options = {}) {
  return createRunningDefinition(parseZwo(bytes, 'run.zwo').value!, {
    referenceSpeedKmh: 12,
    distanceUnit: 'km',
    assumedLengthUnit: 'seconds',
    ...options,
  });
}

function importRun(stepsXml: string, { durationType = 'time', ...options } = {}) {
  const headerXml = `<sportType>run</sportType><durationType>${durationType}</durationType>`;
  return importBytes(createZwoBytes(stepsXml, headerXml), options);
}

function importIntervals(stepsXml: string, options = {}) {
  return expandStages(importRun(stepsXml, options).value!.stages).map(({ interval }) => interval);
}

test('maps power to a fraction of the reference speed', () => {
  expect(importBytes(readZwoFixture('hillRun')).value?.stages).toMatchObject([
    { kind: 'warmup', intervals: [{ durationSec: 420, speedKmh: 8.4 }] },
    {
      repeatCount: 3,
      skipLastRecovery: true,
      intervals: [
        { role: 'work', durationSec: 180, speedKmh: 10.8, inclinePct: 5 },
        { role: 'recovery', durationSec: 120, speedKmh: 7.2, inclinePct: 0 },
      ],
    },
    { kind: 'cooldown', intervals: [{ durationSec: 300, speedKmh: 7.2 }] },
  ]);
});

test('rounds speeds to 0.1 mph for a user of miles', () => {
  const [interval] = importIntervals(createSteadyXml(60, 0.9), { distanceUnit: 'mi' });

  expect(interval.speedKmh).toBe(convertToKm(6.7, 'mi'));
});

test('derives marathon speed from a 5 km reference speed', () => {
  const stepsXml = createSteadyXml(60, 1, 'pace="1"') + createSteadyXml(60, 1, 'pace="4"');

  expect(importIntervals(stepsXml)).toMatchObject([{ speedKmh: 12 }, { speedKmh: 10.6 }]);
});

test('does not read an empty pace attribute as mile pace', () => {
  const stepsXml = createSteadyXml(60, 1, 'pace="1"') + createSteadyXml(90, 1, 'pace=""');

  expect(importIntervals(stepsXml)).toMatchObject([{ speedKmh: 12 }, { speedKmh: 12 }]);
});

test('turns a ramp into four rising speeds', () => {
  const intervals = importIntervals('<Ramp Duration="480" PowerLow="0.6" PowerHigh="1"/>');

  expect(intervals.map((interval) => interval.speedKmh)).toEqual([7.8, 9, 10.2, 11.4]);
});

test.each([
  { inclines: ['0.01', '0.1'], expectedPcts: [1, 10] },
  { inclines: ['2', '0.1'], expectedPcts: [2, 0.1] },
])('reads the inclines $inclines as $expectedPcts %', ({ inclines, expectedPcts }) => {
  const stepsXml = inclines.map((text) => createSteadyXml(60, 1, `Incline="${text}"`)).join('');

  expect(importIntervals(stepsXml).map((interval) => interval.inclinePct)).toEqual(expectedPcts);
});

test('treats a slower but steep interval as the work', () => {
  const stepsXml = createSteadyXml(60, 0.7, 'Incline="10"') + createSteadyXml(60, 0.8);

  expect(importIntervals(stepsXml.repeat(2))[0].role).toBe('work');
});

test.each([
  { durationType: 'distance', assumedLengthUnit: 'seconds', expectedSec: 120 },
  { durationType: 'time', assumedLengthUnit: 'metres', expectedSec: 400 },
  { durationType: '', assumedLengthUnit: 'metres', expectedSec: 120 },
  { durationType: '', assumedLengthUnit: 'seconds', expectedSec: 400 },
])(
  'length 400 at 12 km/h takes $expectedSec s with "$durationType" declared, $assumedLengthUnit assumed',
  ({ expectedSec, ...options }) => {
    expect(importIntervals(createSteadyXml(400, 1), options)[0].durationSec).toBe(expectedSec);
  },
);

test.each([
  [{ code: 'speedOutOfRange', value: 25.2 }, createSteadyXml(60, 2.1)],
  [{ code: 'speedOutOfRange', value: 0 }, createSteadyXml(60, 0)],
  [{ code: 'inclineOutOfRange', value: 20 }, createSteadyXml(60, 1, 'Incline="0.2"')],
  [{ code: 'inclineOutOfRange', value: -2 }, createSteadyXml(60, 1, 'Incline="-2"')],
])('reports %j instead of clamping', (expectedProblem, stepsXml) => {
  expect(importRun(stepsXml).problem).toMatchObject(expectedProblem);
});
