import type { ReactElement } from 'react';
import { View } from 'react-native';

import { maxWeekColumnFontScale } from '@/components/MonthGrid';
import type { DaySummary } from '@/domain/plan/daySummary';
import type { LocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Dot } from '@/ui/Dot';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { DayTick } from './DayTick';

export const slotDotSize = 6;

const emptyDaySummary: DaySummary = {
  hasMorningEntry: false,
  hasAfternoonEntry: false,
  completion: 'none',
};

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  summary: DaySummary | undefined;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  summary = emptyDaySummary,
  onPress,
}: CalendarDayProps): ReactElement {
  const { hasMorningEntry, hasAfternoonEntry, completion } = summary;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const labelParts = [
    formatDate(date, 'weekdayMonthDay'),
    date === today && t('dates.today'),
    hasMorningEntry && t('plan.calendar.morningPlanned'),
    hasAfternoonEntry && t('plan.calendar.afternoonPlanned'),
    completion !== 'none' && t(`plan.calendar.completions.${completion}`),
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.day, date === today && styles.today]}
    >
      <Text
        variant="rowTitle"
        color={date < today ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={maxWeekColumnFontScale}
      >
        {formatDate(date, 'day')}
      </Text>
      {/* Each slot keeps its side, so that the dots can be told apart without their colours. */}
      <View style={styles.markers}>
        <View style={styles.dotCell}>
          {hasMorningEntry && <Dot color="slotMorning" size={slotDotSize} />}
        </View>
        {completion !== 'none' && <DayTick isFull={completion === 'full'} />}
        <View style={styles.dotCell}>
          {hasAfternoonEntry && <Dot color="slotAfternoon" size={slotDotSize} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  today: { borderColor: colors.text, backgroundColor: colors.surfaceRaised },
  markers: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dotCell: { width: slotDotSize },
}));
