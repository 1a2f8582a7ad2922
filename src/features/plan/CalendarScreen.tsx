import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthButtons } from '@/components/MonthButtons';
import { MonthGrid } from '@/components/MonthGrid';
import { getMonthStart, type LocalDate } from '@/domain/plan/localDate';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useMonthSummaries } from '@/queries/plan';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { TitleHeader } from '@/ui/TitleHeader';
import { spacing } from '@/ui/tokens';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';
import { WeekAgenda } from './WeekAgenda';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const navigation = useNavigation();
  const firstWeekday = useFirstWeekday();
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
          {(summariesByDate) => (
            <Card style={styles.calendarCard}>
              <MonthGrid
                monthStart={monthStart}
                firstWeekday={firstWeekday}
                onMonthChange={showMonth}
                renderDay={(date) => (
                  <CalendarDay
                    date={date}
                    today={today}
                    summary={summariesByDate[date]}
                    onPress={() => navigation.navigate('DayDetail', { date })}
                  />
                )}
              />
              <CalendarLegend />
            </Card>
          )}
        </QueryContent>
        <WeekAgenda today={today} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ calendarCard: { paddingHorizontal: spacing.sm } });
