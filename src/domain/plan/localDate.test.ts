/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { boundaryDays, setTimeZone, timeZones } from '@test/support/timeZones';

import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getLocalDate,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  getWeekStart,
  isSameYear,
  listMonthWeeks,
  listWeekdays,
  parseLocalDate,
} from './localDate';

const sunday = 0;
const monday = 1;

describe.each([
  ['Asia/Seoul', '2026-12-31T15:00:00.000Z'],
  ['America/New_York', '2027-01-01T05:00:00.000Z'],
  ['Pacific/Auckland', '2026-12-31T11:00:00.000Z'],
])('midnight in %s', (timeZone, newYearInstant) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a date starts at local midnight', () => {
    expect(parseLocalDate('2027-01-01').toISOString()).toBe(newYearInstant);
  });

  test('the local date changes exactly at midnight', () => {
    const midnightMs = Date.parse(newYearInstant);

    expect(getLocalDate(midnightMs - 1)).toBe('2026-12-31');
    expect(getLocalDate(midnightMs)).toBe('2027-01-01');
  });
});

describe.each(timeZones)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(boundaryDays)('adds and subtracts a day across $name', ({ date, nextDate }) => {
    expect(addDaysToDate(date, 1)).toBe(nextDate);
    expect(addDaysToDate(nextDate, -1)).toBe(date);
  });

  test.each(boundaryDays)('counts one day across $name', ({ date, nextDate }) => {
    expect(countDaysBetween(date, nextDate)).toBe(1);
    expect(countDaysBetween(nextDate, date)).toBe(-1);
  });

  test('11 January 2027 is a Monday', () => {
    expect(getWeekday('2027-01-11')).toBe(monday);
  });

  test.each([
    { date: '2027-01-01', sundayStart: '2026-12-27', mondayStart: '2026-12-28' },
    { date: '2027-03-14', sundayStart: '2027-03-14', mondayStart: '2027-03-08' },
    { date: '2027-04-05', sundayStart: '2027-04-04', mondayStart: '2027-04-05' },
    { date: '2027-09-27', sundayStart: '2027-09-26', mondayStart: '2027-09-27' },
    { date: '2027-11-07', sundayStart: '2027-11-07', mondayStart: '2027-11-01' },
    { date: '2028-03-01', sundayStart: '2028-02-27', mondayStart: '2028-02-28' },
  ])('the week of $date starts on the first weekday', ({ date, sundayStart, mondayStart }) => {
    expect(getWeekStart(date, sunday)).toBe(sundayStart);
    expect(getWeekStart(date, monday)).toBe(mondayStart);
  });

  test('February of a leap year runs from the 1st to the 29th', () => {
    expect(getMonthStart('2028-02-15')).toBe('2028-02-01');
    expect(getMonthEnd('2028-02-15')).toBe('2028-02-29');
  });

  test('adds and subtracts a month across the year boundary', () => {
    expect(addMonthsToDate('2026-12-01', 1)).toBe('2027-01-01');
    expect(addMonthsToDate('2027-01-01', -1)).toBe('2026-12-01');
  });

  test('a year runs from 1 January to 31 December', () => {
    expect(isSameYear('2027-01-01', '2027-12-31')).toBe(true);
    expect(isSameYear('2027-01-01', '2026-12-31')).toBe(false);
  });

  describe.each([sunday, monday] as const)('a month grid with first weekday %i', (firstWeekday) => {
    test.each([
      ['2027-03', 31],
      ['2027-04', 30],
      ['2027-09', 30],
      ['2027-11', 30],
      ['2027-12', 31],
      ['2028-02', 29],
    ])('lists every day of %s once and in order', (month, dayCount) => {
      const expectedDates = Array.from(
        { length: dayCount },
        (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
      );

      const cells = listMonthWeeks(`${month}-01`, firstWeekday).flat();

      expect(cells.filter((date) => date !== null)).toEqual(expectedDates);
    });
  });

  test('January 2027 has six rows when weeks start on Sunday', () => {
    const weeks = listMonthWeeks('2027-01-01', sunday);

    expect(weeks.slice(5)).toEqual([['2027-01-31', null, null, null, null, null, null]]);
  });

  test('January 2027 starts in the fifth column when weeks start on Monday', () => {
    const [firstWeek] = listMonthWeeks('2027-01-01', monday);

    expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  });
});

test('weekdays are listed from the first weekday', () => {
  expect(listWeekdays(sunday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(listWeekdays(monday)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});
