import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  listMonthWeeks,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '@/domain/plan/localDate';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useMonthSwipe } from './useMonthSwipe';

/** Seven columns cannot wrap, so their text grows only this much. */
export const maxWeekColumnFontScale = 1.3;

interface MonthGridProps {
  monthStart: LocalDate;
  firstWeekday: Weekday;
  /** Called with the adjacent month after a horizontal swipe. */
  onMonthChange: (monthStart: LocalDate) => void;
  /** Not called for a release that ends a swipe. */
  onDayPress: (date: LocalDate) => void;
  renderDay: (date: LocalDate, onPress: () => void) => ReactNode;
}

export function MonthGrid({
  monthStart,
  firstWeekday,
  onMonthChange,
  onDayPress,
  renderDay,
}: MonthGridProps): ReactElement {
  const { formatWeekday } = useDateFormatters();
  const { swipeGesture, slideStyle, isSwiping } = useMonthSwipe(monthStart, onMonthChange);

  function handleDayPress(date: LocalDate): void {
    if (!isSwiping.get()) onDayPress(date);
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.grid}>
        {/* The label of each day names its weekday. */}
        <Row aria-hidden style={styles.weekdayRow}>
          {listWeekdays(firstWeekday).map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={maxWeekColumnFontScale}
              style={styles.column}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          ))}
        </Row>
        <Animated.View style={slideStyle}>
          {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
            <Row key={weekIndex} align="stretch">
              {week.map((date, columnIndex) => (
                // The date is the key, so that a press cannot carry over to another month's day.
                <View key={date ?? columnIndex} style={styles.column}>
                  {date !== null && renderDay(date, () => handleDayPress(date))}
                </View>
              ))}
            </Row>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { overflow: 'hidden' },
  weekdayRow: { paddingBottom: spacing.sm },
  column: { flex: 1 },
});
