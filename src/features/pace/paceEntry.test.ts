import { getFieldText, normalizeEntry } from './paceEntry';

test.each([
  ['10,5', 'km', '5:43'],
  [' １０.５ ', 'km', '5:43'],
  ['6.0', 'mi', '10:00'],
  ['0.6', 'mi', '100:00'],
] as const)('speed %j in %s gives the pace %s', (text, unit, expectedPace) => {
  expect(getFieldText({ field: 'speed', text, unit }, 'pace', unit)).toBe(expectedPace);
});

test.each(['530', '5:30', '5.30', `5'30"`])('pace %j gives 10.9 km/h', (text) => {
  expect(getFieldText({ field: 'pace', text, unit: 'km' }, 'speed', 'km')).toBe('10.9');
});

test('typed text is not rewritten', () => {
  expect(getFieldText({ field: 'speed', text: '10,', unit: 'km' }, 'speed', 'km')).toBe('10,');
});

test('a pace converts to the other unit without passing through the rounded speed', () => {
  expect(getFieldText({ field: 'pace', text: '7:00', unit: 'km' }, 'pace', 'mi')).toBe('11:16');
});

test.each([
  ['pace', '530', '5:30'],
  ['speed', '10,', '10.0'],
  ['pace', '575', '575'],
] as const)('normalizing the %s %j gives %j', (field, text, expectedText) => {
  expect(normalizeEntry({ field, text, unit: 'km' }).text).toBe(expectedText);
});
