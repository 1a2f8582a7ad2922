import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '@/components/MonthGrid';
import type { LocalDate } from '@/domain/plan/localDate';
import type { MonthSummaries } from '@/queries/plan';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Card } from '@/ui/Card';
import { spacing } from '@/ui/tokens';

import { CalendarDay } from './CalendarDay';
import { CalendarLegend } from './CalendarLegend';

interface CalendarCardProps {
  month: MonthSummaries;
  today: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
}

export function CalendarCard({
  month: { monthStart, summariesByDate },
  today,
  onMonthChange,
}: CalendarCardProps): ReactElement {
  const navigation = useNavigation();
  const firstWeekday = useFirstWeekday();
  return (
    <Card style={styles.card}>
      <MonthGrid
        monthStart={monthStart}
        firstWeekday={firstWeekday}
        onMonthChange={onMonthChange}
        onDayPress={(date) => navigation.navigate('DayDetail', { date })}
        renderDay={(date, onPress) => (
          <CalendarDay
            date={date}
            today={today}
            summary={summariesByDate[date]}
            onPress={onPress}
          />
        )}
      />
      <CalendarLegend />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.sm } });
