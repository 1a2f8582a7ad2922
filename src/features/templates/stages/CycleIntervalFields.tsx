import type { ReactElement } from 'react';

import { efforts } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { DurationField, FieldRow, NumberField } from '@/ui/NumberField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import type { IntervalFieldsProps } from './intervalFieldsProps';
import { IntervalLayout } from './IntervalLayout';
import { FieldErrors } from '../editor/FieldErrors';
import type { CycleIntervalValues } from '../form/formValues';
import { formatDurationInput } from '../form/inputs';
import { parseCycleInterval } from '../form/parseFormValues';
import { useFieldTexts } from '../form/useFieldTexts';

export function CycleIntervalFields({
  interval,
  title,
  label,
  action,
  onChange,
}: IntervalFieldsProps<CycleIntervalValues>): ReactElement {
  const { t } = useTranslation();
  const parsedInterval = parseCycleInterval(interval);
  const { getFieldProps, errorMessages } = useFieldTexts('cycling', parsedInterval, label);
  return (
    <IntervalLayout title={title} intensity={interval.effort} action={action}>
      <FieldRow>
        <DurationField
          {...getFieldProps('durationSec')}
          value={formatDurationInput(interval.durationSec)}
          onChange={(durationSec) => onChange({ ...interval, durationSec })}
        />
        <NumberField
          {...getFieldProps('cadenceRpm')}
          value={String(interval.cadenceRpm)}
          unit="rpm"
          onChange={(cadenceRpm) => onChange({ ...interval, cadenceRpm })}
        />
      </FieldRow>
      <FieldErrors messages={errorMessages} />
      <SegmentedControl
        label={`${label}, ${t('workout.measures.effort')}`}
        options={efforts}
        getTitle={(effort) => t(`workout.intensities.${effort}`)}
        value={interval.effort}
        onChange={(effort) => onChange({ ...interval, effort })}
      />
      <Text variant="secondary" color="textMuted">
        {t(`templates.stages.talkTests.${interval.effort}`)}
      </Text>
    </IntervalLayout>
  );
}
