import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/domain/plan/localDate';
import type { LocaleService } from '@/services/services';

export const deviceLocale: LocaleService = {
  getLanguage: () => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
  // expo-localization counts Sunday as 1.
  getFirstWeekday: () => ((getCalendars()[0].firstWeekday ?? 1) - 1) as Weekday,
};
