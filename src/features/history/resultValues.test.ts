import { createI18n } from '@/i18n/createI18n';

import {
  createResultValues,
  parseResultValues,
  validateResultValues,
  type ResultContext,
  type ResultValues,
} from './resultValues';

const { t } = createI18n('en');
const originalFields = { activeSec: 1080, distanceKm: 2.1834, perceivedEffort: 7, note: 'Windy' };
const kmContext: ResultContext = { originalFields, distanceUnit: 'km' };
const mileContext: ResultContext = { originalFields, distanceUnit: 'mi' };

function parseChanges(changes: Partial<ResultValues>, context = kmContext) {
  return parseResultValues({ ...createResultValues(context), ...changes }, context);
}

function validateChanges(changes: Partial<ResultValues>, context = kmContext) {
  return validateResultValues({ ...createResultValues(context), ...changes }, context, t);
}

test('unedited fields keep their stored values when shown in miles', () => {
  expect(parseChanges({}, mileContext)).toEqual(originalFields);
});

test('a measured duration below the input limit does not block other corrections', () => {
  const context = { ...kmContext, originalFields: { ...originalFields, activeSec: 0 } };

  expect(validateChanges({ note: 'Quick' }, context)).toEqual({});
});

test.each(['5.25', '5,25', ' 5.25 ', '５.２５'])('reads the distance "%s" as 5.25', (distance) => {
  expect(parseChanges({ distance }).distanceKm).toBe(5.25);
});

test('stores a distance in miles as unrounded km', () => {
  expect(parseChanges({ distance: '2' }, mileContext).distanceKm).toBe(3.218688);
});

test('a blank distance removes the distance', () => {
  expect(parseChanges({ distance: ' ' }).distanceKm).toBeNull();
});

test('a blank note removes the note', () => {
  expect(parseChanges({ note: ' \n' }).note).toBeNull();
});

test.each(['0', '500.01', '-5', '1e3', '1,0,5'])('rejects the distance "%s"', (distance) => {
  expect(validateChanges({ distance })).toEqual({
    distance: 'Enter 0.01 to 500 km, or leave it empty.',
  });
});

test.each(['', '0', '721', '1.5'])('rejects a duration of "%s" minutes', (minutes) => {
  expect(validateChanges({ minutes })).toEqual({
    minutes: 'Enter a duration from 0:01 to 720:00.',
  });
});

test('accepts a note of 1000 code points', () => {
  expect(validateChanges({ note: '💪'.repeat(1000) })).toEqual({});
});

test('rejects a note of 1001 code points', () => {
  expect(validateChanges({ note: '가'.repeat(1001) })).toEqual({
    note: 'Use at most 1000 characters.',
  });
});
