import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SessionRow } from '@/components/SessionRow';
import type { LocalDate } from '@/domain/plan/localDate';
import { getActiveMinutes, type WeekTotals } from '@/domain/session/weekTotals';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Divider } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import type { HistoryListItem } from './historyListItems';
import { useWeekFormatter } from './useWeekFormatter';

function WeekHeader({ totals, today }: { totals: WeekTotals; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const formatWeek = useWeekFormatter(today);
  return (
    <View style={useStyles().weekHeader}>
      <SectionHeader
        title={formatWeek(totals.weekStart)}
        detail={t('workout.minutes', { count: getActiveMinutes(totals) })}
      />
    </View>
  );
}

interface HistoryListRowProps {
  item: HistoryListItem;
  today: LocalDate;
}

/** Each session draws its own part of the week's card, so that the list can recycle single rows. */
export const HistoryListRow = memo(function HistoryListRow({
  item,
  today,
}: HistoryListRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  if (item.kind === 'week') return <WeekHeader totals={item.totals} today={today} />;
  const { session, isFirstOfWeek, isLastOfWeek } = item;
  return (
    <View style={[styles.row, isFirstOfWeek && styles.firstRow, isLastOfWeek && styles.lastRow]}>
      {!isFirstOfWeek && <Divider />}
      <SessionRow
        session={session}
        today={today}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  weekHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
