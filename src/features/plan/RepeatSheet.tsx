import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { WeekdayPicker } from '@/components/WeekdayPicker';
import { getWeekday } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import {
  listRepeatDates,
  repeatWeekCountRange,
  type WeeklyRepeat,
} from '@/domain/plan/weeklyRepeat';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Button } from '@/ui/Button';
import { ControlRow } from '@/ui/ControlRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

const defaultWeekCount = 4;
/** A long routine would take dozens of taps on the stepper. */
const weekCountPresets = ['4', '8', '12', '26', '52'];

interface RepeatSheetProps {
  workout: PlannedWorkout;
  onConfirm: (repeat: WeeklyRepeat) => void;
  isSaving: boolean;
  onClose: () => void;
}

export function RepeatSheet(props: RepeatSheetProps): ReactElement {
  const { workout, onConfirm, isSaving, onClose } = props;
  const { entry, template } = workout;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const firstWeekday = useFirstWeekday();
  const [weekdays, setWeekdays] = useState([getWeekday(entry.date)]);
  const [weekCount, setWeekCount] = useState(defaultWeekCount);

  const repeatDates = listRepeatDates(entry.date, { weekdays, weekCount });
  const lastDate = repeatDates.at(-1);
  const summary =
    lastDate === undefined
      ? t('plan.repeat.noDates')
      : t('plan.repeat.summary', {
          totalCount: repeatDates.length + 1,
          date: formatDate(lastDate, 'shortMonthDayYear'),
        });

  return (
    <Sheet
      title={t('plan.actions.repeat')}
      subtitle={joinDetails(template.definition.name, t(`workout.slots.${entry.slot}`))}
      onClose={onClose}
      footer={
        <>
          <Text variant="secondary" color="textMuted" align="center" aria-live="polite">
            {summary}
          </Text>
          <Button
            title={t('plan.repeat.confirm')}
            isDisabled={lastDate === undefined || isSaving}
            onPress={() => onConfirm({ weekdays, weekCount })}
          />
        </>
      }
    >
      <WeekdayPicker value={weekdays} firstWeekday={firstWeekday} onChange={setWeekdays} />
      <ControlRow title={t('plan.repeat.length')}>
        <Stepper
          label={t('plan.repeat.weekCountLabel')}
          value={weekCount}
          range={repeatWeekCountRange}
          onChange={setWeekCount}
        >
          <Text variant="rowTitle" align="center" style={styles.weekCount}>
            {t('plan.repeat.weekCount', { count: weekCount })}
          </Text>
        </Stepper>
      </ControlRow>
      <SegmentedControl
        label={t('plan.repeat.weekCountLabel')}
        options={weekCountPresets}
        getTitle={(preset) => t('plan.repeat.weekCountPreset', { preset })}
        value={String(weekCount)}
        onChange={(preset) => setWeekCount(Number(preset))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ weekCount: { minWidth: 80 } });
