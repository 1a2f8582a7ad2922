import type { LocalDate } from '@/domain/plan/localDate';
import type { PlanEntry } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useMovePlanEntry } from '@/queries/plan';
import { showToast } from '@/ui/toast';

/** The entry keeps its slot. A toast names the new day, because the entry leaves the screen. */
export function useMoveEntryToDay(): (entry: PlanEntry, date: LocalDate) => void {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { mutate: moveEntry } = useMovePlanEntry();
  return (entry, date) => {
    if (date === entry.date) return;
    const message = t('plan.toasts.moved', { date: formatDate(date, 'weekdayMonthDay') });
    moveEntry({ id: entry.id, date, slot: entry.slot }, { onSuccess: () => showToast(message) });
  };
}
