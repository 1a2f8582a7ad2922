import { getCalendars, getLocales } from 'expo-localization';

import { deviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test.each([
  ['ko', 'ko'],
  ['en', 'en'],
  ['de', 'en'],
  [null, 'en'],
])('maps the language code %s to %s', (languageCode, expectedLanguage) => {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode }]);

  expect(deviceLocale.getLanguage()).toBe(expectedLanguage);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 0],
])('maps the first weekday %s to %s', (firstWeekday, expectedWeekday) => {
  (getCalendars as jest.Mock).mockReturnValue([{ firstWeekday }]);

  expect(deviceLocale.getFirstWeekday()).toBe(expectedWeekday);
});
