import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import {
  countDaysBetween,
  parseLocalDate,
  type LocalDate,
  type Weekday,
} from '@/domain/plan/localDate';

import type { dates } from './en/dates';
import { useTranslation } from './TranslationProvider';

interface DateFormatters {
  /** `date` is a calendar date or epoch milliseconds. */
  formatDate: (date: LocalDate | number, pattern: keyof typeof dates.patterns) => string;
  formatWeekday: (weekday: Weekday, width: 'narrow' | 'abbreviated' | 'wide') => string;
  /** "Today", "Tomorrow" or "Yesterday"; null for any other date. */
  formatRelativeDay: (date: LocalDate, today: LocalDate) => string | null;
}

const localesByLanguage = { en: enUS, ko };

export function useDateFormatters(): DateFormatters {
  const { t, language } = useTranslation();
  const locale = localesByLanguage[language];
  return {
    formatDate: (date, pattern) =>
      format(
        typeof date === 'string' ? parseLocalDate(date) : date,
        t(`dates.patterns.${pattern}`),
        { locale },
      ),
    formatWeekday: (weekday, width) => locale.localize.day(weekday, { width }),
    formatRelativeDay: (date, today) => {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('dates.today');
      if (dayOffset === 1) return t('dates.tomorrow');
      return dayOffset === -1 ? t('dates.yesterday') : null;
    },
  };
}
