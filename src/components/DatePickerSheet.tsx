import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getMonthEnd, getMonthStart, type LocalDate, type Weekday } from '@/domain/plan/localDate';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Column, Row } from '@/ui/Flex';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { minTouchSize, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { MonthButtons } from './MonthButtons';
import { maxWeekColumnFontScale, MonthGrid } from './MonthGrid';

interface DatePickerSheetProps {
  title: string;
  subtitle?: string;
  /** Null opens the month of `today` without a selection. */
  value: LocalDate | null;
  today: LocalDate;
  firstWeekday: Weekday;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** One tap selects a day. The sheet calls `onClose` before `onSelect`. */
export function DatePickerSheet(props: DatePickerSheetProps): ReactElement {
  const { title, subtitle, value, today, firstWeekday, minDate, maxDate, onSelect, onClose } =
    props;
  const styles = useStyles();
  const { formatDate } = useDateFormatters();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));

  function hasEnabledDate(startDate: LocalDate, endDate: LocalDate): boolean {
    return (
      (minDate === undefined || endDate >= minDate) &&
      (maxDate === undefined || startDate <= maxDate)
    );
  }

  function isMonthEnabled(candidateMonthStart: LocalDate): boolean {
    return hasEnabledDate(candidateMonthStart, getMonthEnd(candidateMonthStart));
  }

  function showMonth(newMonthStart: LocalDate): void {
    if (isMonthEnabled(newMonthStart)) setMonthStart(newMonthStart);
  }

  function selectDay(date: LocalDate): void {
    onClose();
    onSelect(date);
  }

  function renderDay(date: LocalDate, onPress: () => void): ReactElement {
    const isEnabled = hasEnabledDate(date, date);
    const isSelected = date === value;
    return (
      <Touchable
        label={formatDate(date, 'weekdayMonthDay')}
        accessibilityState={{ selected: isSelected }}
        disabled={!isEnabled}
        onPress={() => onPress()}
        style={[
          styles.day,
          date === today && styles.today,
          isSelected && styles.selectedDay,
          !isEnabled && styles.disabledDay,
        ]}
      >
        <Text
          variant="rowTitle"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={maxWeekColumnFontScale}
        >
          {formatDate(date, 'day')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="rowTitle" aria-live="polite">
            {formatDate(monthStart, 'monthYear')}
          </Text>
        </Column>
        <MonthButtons
          monthStart={monthStart}
          onMonthChange={showMonth}
          isMonthEnabled={isMonthEnabled}
        />
      </Row>
      <View style={styles.gridArea}>
        <MonthGrid
          monthStart={monthStart}
          firstWeekday={firstWeekday}
          onMonthChange={showMonth}
          onDayPress={selectDay}
          renderDay={renderDay}
        />
      </View>
    </Sheet>
  );
}

const maxWeekRowCount = 6;

const useStyles = createThemedStyles((colors) => ({
  // A constant height keeps the month buttons under the finger from one month to the next.
  gridArea: { minHeight: maxWeekRowCount * minTouchSize + spacing.xl },
  day: {
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  today: { borderColor: colors.text },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabledDay: { opacity: 0.3 },
}));
