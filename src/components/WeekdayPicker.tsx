import type { ReactElement } from 'react';

import { listWeekdays, type Weekday } from '@/domain/plan/localDate';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { maxWeekColumnFontScale } from './MonthGrid';

interface WeekdayPickerProps {
  value: readonly Weekday[];
  firstWeekday: Weekday;
  /** Receives the weekdays in ascending order. The list can be empty. */
  onChange: (value: Weekday[]) => void;
}

export function WeekdayPicker({ value, firstWeekday, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useDateFormatters();

  function toggleWeekday(weekday: Weekday): void {
    const weekdays = value.includes(weekday)
      ? value.filter((selectedWeekday) => selectedWeekday !== weekday)
      : [...value, weekday];
    onChange(weekdays.sort((first, second) => first - second));
  }

  return (
    <Row gap="xs">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'wide')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isSelected && styles.selectedWeekday]}
          >
            <Text
              variant="action"
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={maxWeekColumnFontScale}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekday: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.control,
  },
  selectedWeekday: { backgroundColor: colors.text },
}));
