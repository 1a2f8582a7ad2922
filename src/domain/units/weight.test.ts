import { formatWeightValue, parseWeightKg } from './weight';

test('a weight entered in pounds displays unchanged', () => {
  expect(formatWeightValue(parseWeightKg('17,5', 'lb')!, 'lb')).toBe('17.5');
});

test('the maximum in pounds is within 200 kg', () => {
  expect(parseWeightKg('440.9', 'lb')).toBeLessThanOrEqual(200);
});

test.each([
  ['0', 'kg'],
  ['200.1', 'kg'],
  ['441', 'lb'],
] as const)('rejects %s %s', (text, unit) => {
  expect(parseWeightKg(text, unit)).toBeNull();
});
