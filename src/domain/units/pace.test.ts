import { convertToKm } from './distance';
import { formatMinutesAndSeconds } from './duration';
import { getPaceSec, getSpeedKmhForPace, parsePaceSec } from './pace';

test.each([
  [10, 'km', '6:00'],
  [10.5, 'km', '5:43'],
  [6, 'mi', '10:00'],
  [0.6, 'mi', '100:00'],
] as const)('%d %s per hour is a pace of %s', (speed, unit, expectedPace) => {
  expect(formatMinutesAndSeconds(getPaceSec(convertToKm(speed, unit), unit))).toBe(expectedPace);
});

test('a pace of 5:00 per km is 12 km/h', () => {
  expect(getSpeedKmhForPace(300, 'km')).toBe(12);
});

describe('parsePaceSec', () => {
  test.each(['530', '5:30', '05:30', '5.30', '5,30', `5'30"`, '5’30”', ' ５：３０ '])(
    'reads %s as 5:30',
    (text) => {
      expect(parsePaceSec(text, 'km')).toBe(330);
    },
  );

  test.each([
    ['5', 300],
    ['5:', 300],
    ['12', 720],
    ['1230', 750],
  ])('reads %s as %d s', (text, expectedSec) => {
    expect(parsePaceSec(text, 'km')).toBe(expectedSec);
  });

  test.each(['5.5', '575', '5:300', ':30', '-5', ''])('rejects %j', (text) => {
    expect(parsePaceSec(text, 'km')).toBeNull();
  });

  test.each([
    ['2:23', 'km', false],
    ['2:24', 'km', true],
    ['60:00', 'km', true],
    ['60:01', 'km', false],
    ['3:51', 'mi', false],
    ['3:52', 'mi', true],
    ['96:34', 'mi', true],
    ['96:35', 'mi', false],
  ] as const)('%s per %s is in range: %s', (text, unit, isInRange) => {
    expect(parsePaceSec(text, unit) !== null).toBe(isInRange);
  });
});
