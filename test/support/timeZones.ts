/** Defined by timeZoneEnvironment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Without daylight saving, with it in the northern summer, and with it in the southern summer. */
export const timeZones = ['Asia/Seoul', 'America/New_York', 'Pacific/Auckland'];

/** Days that are shorter or longer than 24 hours in one of `timeZones`, or end a month or year. */
export const boundaryDays = [
  { name: 'the start of daylight saving in New York', date: '2027-03-14', nextDate: '2027-03-15' },
  { name: 'the end of daylight saving in New York', date: '2027-11-07', nextDate: '2027-11-08' },
  { name: 'the start of daylight saving in Auckland', date: '2027-09-26', nextDate: '2027-09-27' },
  { name: 'the end of daylight saving in Auckland', date: '2027-04-04', nextDate: '2027-04-05' },
  { name: 'the day before a leap day', date: '2028-02-28', nextDate: '2028-02-29' },
  { name: 'a leap day', date: '2028-02-29', nextDate: '2028-03-01' },
  { name: 'the last day of a year', date: '2026-12-31', nextDate: '2027-01-01' },
];

/** Requires the docblock `@jest-environment ./test/support/timeZoneEnvironment.js`. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
