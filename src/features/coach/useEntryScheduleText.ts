import type { LocalDate } from '@/domain/plan/localDate';
import type { PlanEntry } from '@/domain/plan/planEntry';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';

/** "Tomorrow · Morning" or "Mon, Jan 18 · Afternoon". */
export function useEntryScheduleText({ date, slot }: PlanEntry, today: LocalDate): string {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const dayText = formatRelativeDay(date, today) ?? formatDate(date, 'shortWeekdayMonthDay');
  return joinDetails(dayText, t(`workout.slots.${slot}`));
}
