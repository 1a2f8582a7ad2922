import { formatDistanceValue } from './distance';

test.each([
  [15.45, '15.5'],
  [0.7 + 0.35, '1.1'],
  [15.449, '15.4'],
])('%d km rounds to %s', (distanceKm, expectedText) => {
  expect(formatDistanceValue(distanceKm, 'km')).toBe(expectedText);
});

test('a distance is converted before it is rounded', () => {
  expect(formatDistanceValue(5, 'mi')).toBe('3.1');
});
