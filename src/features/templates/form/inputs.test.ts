import { parseCadenceInput, parseDurationInput, parseWeightInput } from './inputs';

test('reads 20 in the minutes input as 20:00', () => {
  expect(parseDurationInput({ minutes: '20', seconds: '' })).toBe(1200);
});

test('reads a blank weight as no weight', () => {
  expect(parseWeightInput(' ', 'kg')).toBeNull();
});

test('reads a blank cadence as no target', () => {
  expect(parseCadenceInput('')).toBeNull();
});
