import { parseSpeedKmh } from './speed';

test.each([
  ['0.9', 'km'],
  ['25.1', 'km'],
  ['0.5', 'mi'],
  ['15.6', 'mi'],
] as const)('rejects %s in %s', (text, unit) => {
  expect(parseSpeedKmh(text, unit)).toBeNull();
});

test('does not round the km/h value of a speed in mph', () => {
  expect(parseSpeedKmh('6.0', 'mi')).toBeCloseTo(9.656064, 9);
});
