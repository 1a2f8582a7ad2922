/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { setTimeZone, timeZones } from '@test/support/timeZones';

import { listRepeatDates } from './weeklyRepeat';

describe.each(timeZones)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('Monday, Wednesday and Friday for 4 weeks add 11 dates, the last on 5 February', () => {
    const dates = listRepeatDates('2027-01-11', { weekdays: [1, 3, 5], weekCount: 4 });

    expect(dates).toHaveLength(11);
    expect(dates.at(-1)).toBe('2027-02-05');
  });

  test('52 weeks stay on Sunday through both daylight-saving changes and the year boundary', () => {
    const dates = listRepeatDates('2027-01-10', { weekdays: [0], weekCount: 52 });

    expect(dates.map((date) => new Date(date).getUTCDay())).toEqual(Array(51).fill(0));
    expect(dates.at(-1)).toBe('2028-01-02');
  });

  test('a repeat can fall on a leap day', () => {
    const dates = listRepeatDates('2028-02-22', { weekdays: [2], weekCount: 3 });

    expect(dates).toEqual(['2028-02-29', '2028-03-07']);
  });
});

test('a weekday before the start date occurs once in each week', () => {
  const dates = listRepeatDates('2027-01-15', { weekdays: [1, 5], weekCount: 2 });

  expect(dates).toEqual(['2027-01-18', '2027-01-22', '2027-01-25']);
});

test('one week on the weekday of the start date adds nothing', () => {
  expect(listRepeatDates('2027-01-11', { weekdays: [1], weekCount: 1 })).toEqual([]);
});

test.each([0, 53])('%i weeks are rejected', (weekCount) => {
  expect(() => listRepeatDates('2027-01-11', { weekdays: [1], weekCount })).toThrow(
    `weekCount ${weekCount} is out of range 1..52`,
  );
});
