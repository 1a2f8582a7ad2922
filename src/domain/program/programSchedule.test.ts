/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { boundaryDays, setTimeZone, timeZones } from '@test/support/timeZones';

import { areRecommendedWeekdays, assignTrainingDates, getDefaultSchedule } from './programSchedule';
import { listWeekdays, type LocalDate, type Weekday } from '../plan/localDate';

function listTwoDates(startDate: LocalDate, weekdays: Weekday[], excludedDates?: LocalDate[]) {
  return assignTrainingDates([0, 1], { startDate, weekdays }, excludedDates).map(
    ({ date }) => date,
  );
}

test('the default schedule is every second day from today', () => {
  expect(getDefaultSchedule(new Date(2027, 0, 14, 9).getTime())).toMatchObject({
    startDate: '2027-01-14',
    weekdays: [1, 4, 6],
  });
});

test.each([
  [11, 'morning'],
  [12, 'afternoon'],
])('the default slot at %d:00 is %s', (hour, expectedSlot) => {
  expect(getDefaultSchedule(new Date(2027, 0, 14, hour).getTime()).slot).toBe(expectedSlot);
});

test('the start date is the first date if it is a training day', () => {
  expect(listTwoDates('2027-01-11', [1, 3, 5])).toEqual(['2027-01-11', '2027-01-13']);
});

test('the first date follows a start date that is not a training day', () => {
  expect(listTwoDates('2027-01-14', [1, 3, 5])).toEqual(['2027-01-15', '2027-01-18']);
});

test('an excluded date is not assigned', () => {
  expect(listTwoDates('2027-01-11', [1, 3, 5], ['2027-01-13'])).toEqual([
    '2027-01-11',
    '2027-01-15',
  ]);
});

test('empty weekdays are rejected', () => {
  expect(() => listTwoDates('2027-01-11', [])).toThrow('weekdays must not be empty');
});

test.each<[Weekday[], boolean]>([
  [[1, 3, 5], true],
  [[1, 4], false],
  [[1, 2, 4], false],
  [[0, 3, 6], false],
])('areRecommendedWeekdays(%j) is %s', (weekdays, expectedResult) => {
  expect(areRecommendedWeekdays(weekdays)).toBe(expectedResult);
});

describe.each(timeZones)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(boundaryDays)('a daily schedule continues after $name', ({ date, nextDate }) => {
    expect(listTwoDates(date, listWeekdays(0))).toEqual([date, nextDate]);
  });
});
