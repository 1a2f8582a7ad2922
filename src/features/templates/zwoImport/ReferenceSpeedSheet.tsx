import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { TemplateOverview } from '@/components/TemplateOverview';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { RunningDefinition } from '@/domain/template/template';
import type { DistanceUnit } from '@/domain/units/distance';
import { formatSpeedValue, parseSpeedKmh, speedUnitSymbols } from '@/domain/units/speed';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { joinDetails } from '@/i18n/joinDetails';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import {
  createRunningDefinition,
  getReferenceRace,
} from '@/serialization/zwo/createRunningDefinition';
import { lengthUnits, type LengthUnit, type ZwoWorkout } from '@/serialization/zwo/zwoWorkout';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { Column } from '@/ui/Flex';
import { FieldRow, NumberField } from '@/ui/NumberField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { formatZwoProblem } from './formatZwoProblem';

interface ReferenceSpeedSheetProps {
  workout: ZwoWorkout;
  onConfirm: (definition: RunningDefinition) => void;
  onClose: () => void;
}

interface FormValues {
  speedText: string;
  /** The unit in which `speedText` was typed, so that toggling the unit loses no precision. */
  typedUnit: DistanceUnit;
  assumedLengthUnit: LengthUnit;
}

const defaultSpeedTexts: Record<DistanceUnit, string> = { km: '10.0', mi: '6.0' };

/** Asks for the speed that a run's powers refer to, and previews the resulting workout. */
export function ReferenceSpeedSheet({
  workout,
  onConfirm,
  onClose,
}: ReferenceSpeedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const { formatPace } = useUnitFormatters();
  const { values, setValues, submitForm } = useFormik<FormValues>({
    initialValues: {
      speedText: defaultSpeedTexts[distanceUnit],
      typedUnit: distanceUnit,
      assumedLengthUnit: 'seconds',
    },
    onSubmit: () => {
      if (result?.value) onConfirm(result.value);
    },
  });

  const { speedText, typedUnit, assumedLengthUnit } = values;
  const speedKmh = parseSpeedKmh(speedText, typedUnit) ?? parseSpeedKmh(speedText, distanceUnit);
  const isValid = speedKmh !== null;
  const result = isValid
    ? createRunningDefinition(workout, {
        referenceSpeedKmh: speedKmh,
        distanceUnit,
        assumedLengthUnit,
      })
    : null;
  const errorMessage = isValid
    ? result?.problem && formatZwoProblem(result.problem, distanceUnit, t)
    : formatSpeedRangeError(distanceUnit, t);
  const race = getReferenceRace(workout) ?? 'unspecified';

  return (
    <Sheet
      title={t('zwo.referenceSpeed.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('zwo.referenceSpeed.review')}
          isDisabled={!result?.value}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">
        {t('zwo.referenceSpeed.explanation', {
          reference: t(`zwo.referenceSpeed.references.${race}`),
        })}
      </Text>
      <FieldRow>
        <NumberField
          title={t('zwo.referenceSpeed.field')}
          value={
            isValid && typedUnit !== distanceUnit
              ? formatSpeedValue(speedKmh, distanceUnit)
              : speedText
          }
          onChange={(text) => setValues({ ...values, speedText: text, typedUnit: distanceUnit })}
          errorMessage={errorMessage ?? undefined}
          unit={joinDetails(speedUnitSymbols[distanceUnit], isValid ? formatPace(speedKmh) : null)}
          allowsDecimal
        />
        <Column justify="center">
          <DistanceUnitToggle
            value={distanceUnit}
            onChange={(value) => updateSettings({ distanceUnit: value })}
          />
        </Column>
      </FieldRow>
      <FieldError message={errorMessage ?? undefined} />
      {workout.lengthUnit !== 'seconds' && (
        <Text variant="secondary" color="textMuted">
          {workout.lengthUnit === null
            ? t('zwo.referenceSpeed.lengthUnitQuestion')
            : t('zwo.referenceSpeed.distanceNote')}
        </Text>
      )}
      {workout.lengthUnit === null && (
        <SegmentedControl
          label={t('zwo.referenceSpeed.lengthUnit')}
          options={lengthUnits}
          getTitle={(option) => t(`zwo.referenceSpeed.lengthUnits.${option}`)}
          value={assumedLengthUnit}
          onChange={(option) => setValues({ ...values, assumedLengthUnit: option })}
        />
      )}
      {result?.value && (
        <>
          <Divider />
          <TemplateOverview definition={result.value} />
        </>
      )}
    </Sheet>
  );
}
