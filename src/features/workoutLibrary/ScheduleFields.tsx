import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { DatePickerSheet } from '@/components/DatePickerSheet';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { slots } from '@/domain/plan/planEntry';
import { areRecommendedWeekdays, type ProgramSchedule } from '@/domain/program/programSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { useToday } from '@/services/useToday';
import { Card, ListCard } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

interface ScheduleFieldsProps extends PropsWithChildren {
  value: ProgramSchedule;
  weekdaysError: string | undefined;
  onChange: (value: ProgramSchedule) => void;
}

/** `children` are further rows below the start date. */
export function ScheduleFields({
  value,
  weekdaysError,
  onChange,
  children,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <>
      <Card>
        <Text variant="rowTitle" role="heading">
          {t('programs.setup.weekdays')}
        </Text>
        <WeekdayPicker
          value={value.weekdays}
          firstWeekday={firstWeekday}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
        <FieldError message={weekdaysError} />
        {weekdaysError === undefined && !areRecommendedWeekdays(value.weekdays) && (
          <Text variant="secondary" color="textMuted" aria-live="polite">
            {t('programs.setup.restDayAdvice')}
          </Text>
        )}
        <SegmentedControl
          label={t('programs.setup.slot')}
          options={slots}
          getTitle={(slot) => t(`workout.slots.${slot}`)}
          value={value.slot}
          onChange={(slot) => onChange({ ...value, slot })}
        />
      </Card>
      <ListCard>
        <ListRow
          title={t('programs.setup.startDate')}
          subtitle={joinDetails(
            formatRelativeDay(value.startDate, today),
            formatDate(value.startDate, 'weekdayMonthDay'),
          )}
          leading={<Icon icon={CalendarDays} size={22} color="textMuted" />}
          onPress={() => setIsPickingDate(true)}
        />
        {children}
      </ListCard>
      {isPickingDate && (
        <DatePickerSheet
          title={t('programs.setup.startDate')}
          value={value.startDate}
          today={today}
          firstWeekday={firstWeekday}
          minDate={today}
          onSelect={(startDate) => onChange({ ...value, startDate })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
