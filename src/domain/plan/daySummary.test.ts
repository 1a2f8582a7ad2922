import { getDayCompletion } from './daySummary';

test.each([
  { day: 'without entries', sessionStatuses: [], expected: 'none' },
  { day: 'without sessions', sessionStatuses: [null, null], expected: 'none' },
  {
    day: 'with one of two entries done',
    sessionStatuses: ['completed', null],
    expected: 'partial',
  },
  { day: 'with a partial session', sessionStatuses: ['partial'], expected: 'partial' },
  { day: 'with all entries done', sessionStatuses: ['completed', 'completed'], expected: 'full' },
] as const)('the completion of a day $day is $expected', ({ sessionStatuses, expected }) => {
  expect(getDayCompletion(sessionStatuses)).toBe(expected);
});
