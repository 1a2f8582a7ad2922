import { replacePersonalSpeeds, resolveSpeedKmh } from './personalSpeeds';
import { createStage } from '../template/defaults';
import type { RunningDefinition } from '../template/template';
import { convertToKm } from '../units/distance';

const speeds = { walkSpeedKmh: 5.5, easyRunSpeedKmh: 8.5 };

function buildRun(speedsKmh: number[]): RunningDefinition {
  const intervals = speedsKmh.map((speedKmh) => ({
    role: 'work' as const,
    durationSec: 60,
    speedKmh,
    inclinePct: 0,
  }));
  return { type: 'running', name: 'Run', stages: [createStage('group', intervals)] };
}

test('a personal speed is used unrounded in either unit', () => {
  expect(resolveSpeedKmh('walk', speeds, 'mi')).toBe(5.5);
  expect(resolveSpeedKmh('easyRun', speeds, 'mi')).toBe(8.5);
});

test.each([
  ['km', 10.6],
  ['mi', 6.6],
] as const)('a multiple is rounded to 0.1 in %s', (unit, expectedSpeed) => {
  expect(resolveSpeedKmh({ easyRunFactor: 1.25 }, speeds, unit)).toBe(
    convertToKm(expectedSpeed, unit),
  );
});

test('a multiple is limited to the maximum speed', () => {
  expect(resolveSpeedKmh({ easyRunFactor: 4 }, speeds, 'km')).toBe(25);
});

test('replacing personal speeds keeps an interval at any other speed', () => {
  const nextSpeeds = { walkSpeedKmh: 6, easyRunSpeedKmh: 9 };

  expect(replacePersonalSpeeds(buildRun([5.5, 8.5, 7]), speeds, nextSpeeds)).toEqual(
    buildRun([6, 9, 7]),
  );
});
