import {
  addDaysToDate,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFirstWeekday } from '@/services/useFirstWeekday';

/** "This week", "Last week" or a date range, with the year if the week ended in another one. */
export function useWeekFormatter(today: LocalDate): (weekStart: LocalDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const currentWeekStart = getWeekStart(today, useFirstWeekday());
  return (weekStart) => {
    if (weekStart === currentWeekStart) return t('history.thisWeek');
    if (addDaysToDate(weekStart, 7) === currentWeekStart) return t('history.lastWeek');
    const weekEnd = addDaysToDate(weekStart, 6);
    const start = formatDate(weekStart, 'shortMonthDay');
    const end =
      getMonthStart(weekEnd) === getMonthStart(weekStart)
        ? t('history.dayOfMonth', { day: formatDate(weekEnd, 'day') })
        : formatDate(weekEnd, 'shortMonthDay');
    const year = formatDate(weekEnd, 'year');
    if (year === formatDate(today, 'year')) return t('history.weekRange', { start, end });
    if (year === formatDate(weekStart, 'year')) {
      return t('history.weekRangeWithYear', { start, end, year });
    }
    return t('history.weekRange', {
      start: formatDate(weekStart, 'shortMonthDayYear'),
      end: formatDate(weekEnd, 'shortMonthDayYear'),
    });
  };
}
