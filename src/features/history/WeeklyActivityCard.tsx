import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addDaysToDate, getWeekStart, type LocalDate } from '@/domain/plan/localDate';
import { getActiveMinutes, type WeekTotals } from '@/domain/session/weekTotals';
import type { TemplateType } from '@/domain/template/template';
import { formatDistanceValue } from '@/domain/units/distance';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useWeeklyActivity } from '@/queries/history';
import { useSettings } from '@/queries/settings';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Card } from '@/ui/Card';
import { ColumnChart, useChartLayout, type ChartColumn } from '@/ui/ColumnChart';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { QueryContent } from '@/ui/QueryContent';
import { Statistic } from '@/ui/Statistic';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

import { useWeekFormatter } from './useWeekFormatter';

function WeekStatistics({ totals }: { totals: WeekTotals }): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const size = useIsNarrowLayout() ? 'figure' : 'statistic';
  const minutes = String(getActiveMinutes(totals));
  const distance = formatDistanceValue(totals.distanceKm, distanceUnit);
  const figures = [
    { label: t('history.chart.active'), value: minutes, unit: t('workout.minutesUnit') },
    {
      label: t('history.chart.sessions', { count: totals.sessionCount }),
      value: String(totals.sessionCount),
    },
    { label: t('workout.measures.distance'), value: distance, unit: distanceUnit },
  ];
  return (
    <Row gap="sm" wraps>
      {figures.map((figure) => (
        <Column key={figure.label} style={styles.figure}>
          <Statistic {...figure} size={size} />
        </Column>
      ))}
    </Row>
  );
}

interface WeekChartProps {
  weeks: readonly WeekTotals[];
  today: LocalDate;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function WeekChart({ weeks, today, selectedIndex, onSelect }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const formatWeek = useWeekFormatter(today);

  function createColumn(totals: WeekTotals): ChartColumn {
    const minutes = getActiveMinutes(totals);
    return {
      value: minutes,
      valueText: String(minutes),
      axisText: formatDate(totals.weekStart, 'numericMonthDay'),
      label: `${formatWeek(totals.weekStart)}: ${t('workout.minutes', { count: minutes })}`,
    };
  }

  return (
    <ColumnChart
      label={t('history.chart.label')}
      columns={weeks.map(createColumn)}
      highlightedIndex={selectedIndex}
      onSelect={onSelect}
    />
  );
}

interface WeeklyActivityCardProps {
  today: LocalDate;
  /** Null selects all types. */
  type: TemplateType | null;
}

export function WeeklyActivityCard({ today, type }: WeeklyActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const formatWeek = useWeekFormatter(today);
  const currentWeekStart = getWeekStart(today, useFirstWeekday());
  const { columnCount: weekCount } = useChartLayout();
  // Offsets count weeks back from the current one. The chart shows the page of the selected week.
  const [selectedOffset, setSelectedOffset] = useState(0);
  const newestOffset = selectedOffset - (selectedOffset % weekCount);
  const oldestOffset = newestOffset + weekCount - 1;
  const selectedIndex = oldestOffset - selectedOffset;

  function getWeekStartAt(offset: number): LocalDate {
    return addDaysToDate(currentWeekStart, -7 * offset);
  }

  const query = useWeeklyActivity(
    Array.from({ length: weekCount }, (_, index) => getWeekStartAt(oldestOffset - index)),
    type,
  );
  const hasEarlierSessions = (query.data?.firstSessionDate ?? today) < getWeekStartAt(oldestOffset);
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column flex={1}>
          <Text variant="label" color="textMuted" aria-live="polite">
            {formatWeek(getWeekStartAt(selectedOffset))}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('history.chart.earlierWeeks')}
          isDisabled={!hasEarlierSessions}
          onPress={() => setSelectedOffset(newestOffset + weekCount)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('history.chart.laterWeeks')}
          isDisabled={newestOffset === 0}
          onPress={() => setSelectedOffset(newestOffset - weekCount)}
        />
      </Row>
      <QueryContent query={query}>
        {({ weeks }) => (
          <>
            {weeks[selectedIndex] && <WeekStatistics totals={weeks[selectedIndex]} />}
            <WeekChart
              weeks={weeks}
              today={today}
              selectedIndex={selectedIndex}
              onSelect={(index) => setSelectedOffset(oldestOffset - index)}
            />
          </>
        )}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the chart's space while it loads.
  card: { minHeight: 252, gap: spacing.sm },
  // A minimum width keeps the figures in position when another week is selected.
  figure: { minWidth: '31%' },
  // The buttons' touch targets extend into the card's padding.
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
