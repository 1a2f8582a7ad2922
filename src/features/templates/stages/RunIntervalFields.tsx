import type { ReactElement } from 'react';

import { useUnitFormatters } from '@/components/useUnitFormatters';
import { defaultIntensityByKind } from '@/domain/template/compileTimeline';
import { speedUnitSymbols } from '@/domain/units/speed';
import { formatSpeedInput } from '@/domain/units/speedInput';
import { useSettings } from '@/queries/settings';
import { DurationField, FieldRow, NumberField } from '@/ui/NumberField';

import type { IntervalFieldsProps } from './intervalFieldsProps';
import { IntervalLayout } from './IntervalLayout';
import { FieldErrors } from '../editor/FieldErrors';
import type { RunIntervalValues } from '../form/formValues';
import { formatDurationInput, formatInclineInput } from '../form/inputs';
import { parseRunInterval } from '../form/parseFormValues';
import { useFieldTexts } from '../form/useFieldTexts';

export function RunIntervalFields({
  interval,
  purpose,
  title,
  label,
  action,
  onChange,
}: IntervalFieldsProps<RunIntervalValues>): ReactElement {
  const { distanceUnit } = useSettings();
  const { formatPace } = useUnitFormatters();
  const parsedInterval = parseRunInterval(interval, distanceUnit);
  const { getFieldProps, errorMessages } = useFieldTexts('running', parsedInterval, label);
  const { speedKmh } = parsedInterval;
  return (
    <IntervalLayout
      title={title}
      intensity={defaultIntensityByKind[purpose]}
      detail={Number.isNaN(speedKmh) ? undefined : formatPace(speedKmh)}
      action={action}
    >
      <FieldRow>
        <DurationField
          {...getFieldProps('durationSec')}
          value={formatDurationInput(interval.durationSec)}
          onChange={(durationSec) => onChange({ ...interval, durationSec })}
        />
        <NumberField
          {...getFieldProps('speedKmh')}
          value={formatSpeedInput(interval.speedKmh, distanceUnit)}
          unit={speedUnitSymbols[distanceUnit]}
          allowsDecimal
          onChange={(text) => onChange({ ...interval, speedKmh: { text, unit: distanceUnit } })}
        />
        <NumberField
          {...getFieldProps('inclinePct')}
          value={formatInclineInput(interval.inclinePct)}
          unit="%"
          allowsDecimal
          onChange={(inclinePct) => onChange({ ...interval, inclinePct })}
        />
      </FieldRow>
      <FieldErrors messages={errorMessages} />
    </IntervalLayout>
  );
}
