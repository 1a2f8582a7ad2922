import { useState, type ReactElement } from 'react';

import { MonthButtons } from '@/components/MonthButtons';
import { getMonthStart, type LocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useMonthSummaries } from '@/queries/plan';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { TitleHeader } from '@/ui/TitleHeader';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

import { CalendarCard } from './CalendarCard';
import { WeekAgenda } from './WeekAgenda';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const today = useToday();
  // Null shows the current month, also after it changes at midnight.
  const [otherMonthStart, setOtherMonthStart] = useState<LocalDate | null>(null);
  const currentMonthStart = getMonthStart(today);
  const monthStart = otherMonthStart ?? currentMonthStart;
  const hasTodayButton = monthStart !== currentMonthStart;
  const summariesQuery = useMonthSummaries(monthStart);

  function showMonth(newMonthStart: LocalDate): void {
    setOtherMonthStart(newMonthStart === currentMonthStart ? null : newMonthStart);
  }

  return (
    <Screen>
      <TitleHeader
        overline={formatDate(monthStart, 'year')}
        title={formatDate(monthStart, hasTodayButton && isNarrowLayout ? 'shortMonth' : 'month')}
        actions={
          <>
            {hasTodayButton && (
              <Button
                title={t('dates.today')}
                variant="link"
                size="small"
                onPress={() => showMonth(currentMonthStart)}
              />
            )}
            <MonthButtons monthStart={monthStart} onMonthChange={showMonth} />
          </>
        }
      />
      <ScreenScrollView>
        <QueryContent query={summariesQuery}>
          {(month) => <CalendarCard month={month} today={today} onMonthChange={showMonth} />}
        </QueryContent>
        <WeekAgenda today={today} />
      </ScreenScrollView>
    </Screen>
  );
}
