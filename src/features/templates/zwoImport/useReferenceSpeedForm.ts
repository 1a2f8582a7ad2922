import { useFormik } from 'formik';

import type { RunningDefinition } from '@/domain/template/template';
import type { DistanceUnit } from '@/domain/units/distance';
import { formatSpeedInput, parseSpeedInput, type SpeedInput } from '@/domain/units/speedInput';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { useTranslation } from '@/i18n/TranslationProvider';
import { createRunningDefinition } from '@/serialization/zwo/createRunningDefinition';
import type { LengthUnit, ZwoWorkout } from '@/serialization/zwo/zwoWorkout';

import { formatZwoProblem } from './formatZwoProblem';

interface FormValues {
  speed: SpeedInput;
  assumedLengthUnit: LengthUnit;
}

interface Conversion {
  referenceSpeedKmh: number | null;
  definition: RunningDefinition | null;
  errorMessage?: string;
}

interface ReferenceSpeedForm extends Conversion {
  speedText: string;
  assumedLengthUnit: LengthUnit;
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

  function convertWorkout({ speed, assumedLengthUnit }: FormValues): Conversion {
    const referenceSpeedKmh = parseSpeedInput(speed, distanceUnit);
    if (Number.isNaN(referenceSpeedKmh)) {
      const errorMessage = formatSpeedRangeError(distanceUnit, t);
      return { referenceSpeedKmh: null, definition: null, errorMessage };
    }
    const options = { referenceSpeedKmh, distanceUnit, assumedLengthUnit };
    const { value: definition, problem } = createRunningDefinition(workout, options);
    const errorMessage = problem === null ? undefined : formatZwoProblem(problem, distanceUnit, t);
    return { referenceSpeedKmh, definition, errorMessage };
  }

  const { values, setValues, submitForm } = useFormik<FormValues>({
    initialValues: {
      speed: { text: defaultSpeedTexts[distanceUnit], unit: distanceUnit },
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
    speedText: formatSpeedInput(values.speed, distanceUnit),
    assumedLengthUnit: values.assumedLengthUnit,
    setSpeedText: (text) => setValues({ ...values, speed: { text, unit: distanceUnit } }),
    setAssumedLengthUnit: (assumedLengthUnit) => setValues({ ...values, assumedLengthUnit }),
    submitForm,
  };
}
