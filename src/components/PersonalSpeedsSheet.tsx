import { useFormik, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { getPersonalSpeeds, type PersonalSpeeds } from '@/domain/library/personalSpeeds';
import type { DistanceUnit } from '@/domain/units/distance';
import { speedUnitSymbols } from '@/domain/units/speed';
import { formatSpeedInput, parseSpeedInput, type SpeedInput } from '@/domain/units/speedInput';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSavePersonalSpeeds } from '@/queries/programs';
import { useSettings } from '@/queries/settings';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { FieldRow, NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { DistanceUnitToggle } from './DistanceUnitToggle';

const speedFields = ['walkSpeedKmh', 'easyRunSpeedKmh'] as const;

type SpeedsForm = Record<keyof PersonalSpeeds, SpeedInput>;

function parseSpeeds(form: SpeedsForm, unit: DistanceUnit): PersonalSpeeds {
  return {
    walkSpeedKmh: parseSpeedInput(form.walkSpeedKmh, unit),
    easyRunSpeedKmh: parseSpeedInput(form.easyRunSpeedKmh, unit),
  };
}

function validateSpeeds(
  t: TFunction,
  form: SpeedsForm,
  unit: DistanceUnit,
): FormikErrors<PersonalSpeeds> {
  const speeds = parseSpeeds(form, unit);
  if (speeds.easyRunSpeedKmh <= speeds.walkSpeedKmh) {
    return { easyRunSpeedKmh: t('library.speeds.orderError') };
  }
  const invalidFields = speedFields.filter((field) => Number.isNaN(speeds[field]));
  return Object.fromEntries(invalidFields.map((field) => [field, formatSpeedRangeError(unit, t)]));
}

interface PersonalSpeedsSheetProps {
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (speeds: PersonalSpeeds) => void;
}

export function PersonalSpeedsSheet({ onClose, onSaved }: PersonalSpeedsSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSpeeds = useSavePersonalSpeeds();
  const { distanceUnit } = settings;
  const { values, setFieldValue, submitForm } = useFormik<SpeedsForm>({
    initialValues: getPersonalSpeeds(settings),
    onSubmit: (form) => {
      const speeds = parseSpeeds(form, distanceUnit);
      saveSpeeds.mutate(speeds, {
        onSuccess: () => {
          onClose();
          onSaved?.(speeds);
        },
      });
    },
  });
  // Formik would not validate again when only the unit changes.
  const errors = validateSpeeds(t, values, distanceUnit);
  const errorMessage = errors.walkSpeedKmh ?? errors.easyRunSpeedKmh;

  return (
    <Sheet
      title={t('library.speeds.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('common.save')}
          isDisabled={errorMessage !== undefined}
          onPress={submitForm}
        />
      }
    >
      <FieldRow>
        {speedFields.map((field) => (
          <NumberField
            key={field}
            title={t(`library.speeds.${field}`)}
            unit={speedUnitSymbols[distanceUnit]}
            allowsDecimal
            value={formatSpeedInput(values[field], distanceUnit)}
            onChange={(text) =>
              void setFieldValue(field, { text, unit: distanceUnit } satisfies SpeedInput)
            }
            errorMessage={errors[field]}
          />
        ))}
      </FieldRow>
      <FieldError message={errorMessage} />
      <DistanceUnitToggle />
      <Text variant="secondary" color="textMuted">
        {t('library.speeds.explanation')}
      </Text>
    </Sheet>
  );
}
