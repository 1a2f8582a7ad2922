import { formatDuration, parseDurationSec, roundToMinutes } from './duration';

test.each([
  [0, '0:00'],
  [230, '3:50'],
  [59.6, '1:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [3909, '1:05:09'],
])('formatDuration shows %d s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  ['20', '00', 1200],
  ['20', '', 1200],
  ['', '20', 20],
  ['0', '90', 90],
  ['0', '4', null],
  ['60', '01', null],
  ['1.5', '00', null],
  ['', '', null],
])('parseDurationSec reads %j minutes and %j seconds as %s', (minutes, seconds, expectedSec) => {
  expect(parseDurationSec({ minutes, seconds }, { min: 5, max: 3600 })).toBe(expectedSec);
});

test.each([
  [10, 1],
  [255, 4],
  [270, 5],
])('%i s round to %i min', (durationSec, expectedMinutes) => {
  expect(roundToMinutes(durationSec)).toBe(expectedMinutes);
});
