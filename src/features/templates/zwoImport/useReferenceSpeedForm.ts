import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import type { RunningDefinition } from '@/domain/template/template';
import type { DistanceUnit } from '@/domain/units/distance';
import { formatSpeedValue, parseSpeedKmh } from '@/domain/units/speed';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { createRunningDefinition } from '@/serialization/zwo/createRunningDefinition';
import type { LengthUnit, ZwoWorkout } from '@/serialization/zwo/zwoWorkout';

import { formatZwoProblem } from './formatZwoProblem';

interface FormValues {
  speedText: string;
  /** The unit in which `speedText` was typed, so that toggling the unit loses no precision. */
  typedUnit: DistanceUnit;
  assumedLengthUnit: LengthUnit;
}

interface Conversion {
  referenceSpeedKmh: number | null;
  definition: RunningDefinition | null;
  errorMessage?: string;
}

interface ReferenceSpeedForm extends Conversion, Omit<FormValues, 'typedUnit'> {
  setSpeedText: (text: string) => void;
  setAssumedLengthUnit: (lengthUnit: LengthUnit) => void;
  submitForm: () => void;
}

const defaultSpeedTexts: Record<DistanceUnit, string> = { km: '10.0', mi: '6.0' };

/** Converts `workout` on every edit, because its limits depend on the reference speed. */
export function useReferenceSpeedForm(
  workout: ZwoWorkout,
  distanceUnit: DistanceUnit,
  onSubmit: (definition: RunningDefinition) => void,
): ReferenceSpeedForm {
  const { t } = useTranslation();

  function convertWorkout({ speedText, typedUnit, assumedLengthUnit }: FormValues): Conversion {
    // Text that was out of range when it was typed can be valid after the unit is toggled.
    const referenceSpeedKmh =
      parseSpeedKmh(speedText, typedUnit) ?? parseSpeedKmh(speedText, distanceUnit);
    if (referenceSpeedKmh === null) {
      const errorMessage = formatSpeedRangeError(distanceUnit, t);
      return { referenceSpeedKmh, definition: null, errorMessage };
    }
    const options = { referenceSpeedKmh, distanceUnit, assumedLengthUnit };
    const { value: definition, problem } = createRunningDefinition(workout, options);
    const errorMessage = problem === null ? undefined : formatZwoProblem(problem, distanceUnit, t);
    return { referenceSpeedKmh, definition, errorMessage };
  }

  const { values, setValues, submitForm } = useFormik<FormValues>({
    initialValues: {
      speedText: defaultSpeedTexts[distanceUnit],
      typedUnit: distanceUnit,
      assumedLengthUnit: 'seconds',
    },
    onSubmit: (submittedValues) => {
      const { definition } = convertWorkout(submittedValues);
      if (definition !== null) onSubmit(definition);
    },
  });
  const conversion = convertWorkout(values);

  return {
    ...conversion,
    speedText:
      conversion.referenceSpeedKmh === null || values.typedUnit === distanceUnit
        ? values.speedText
        : formatSpeedValue(conversion.referenceSpeedKmh, distanceUnit),
    assumedLengthUnit: values.assumedLengthUnit,
    setSpeedText: (speedText) => setValues({ ...values, speedText, typedUnit: distanceUnit }),
    setAssumedLengthUnit: (assumedLengthUnit) => setValues({ ...values, assumedLengthUnit }),
    submitForm,
  };
}
