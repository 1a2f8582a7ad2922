import { useFormik, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersonalSpeeds, type PersonalSpeeds } from '@/domain/library/personalSpeeds';
import type { DistanceUnit } from '@/domain/units/distance';
import { formatSpeedValue, parseSpeedKmh, speedUnitSymbols } from '@/domain/units/speed';
import { formatSpeedRangeError } from '@/i18n/formatSpeedRangeError';
import { useSavePersonalSpeeds } from '@/queries/programs';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { FieldRow, NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { DistanceUnitToggle } from './DistanceUnitToggle';

const speedFields = ['walkSpeedKmh', 'easyRunSpeedKmh'] as const;

/** The exact km/h value until the user edits the field, then text in the displayed unit. */
type SpeedInput = number | string;

type SpeedsForm = Record<keyof PersonalSpeeds, SpeedInput> & { unit: DistanceUnit };

function parseSpeedField(form: SpeedsForm, field: keyof PersonalSpeeds): number | null {
  const input = form[field];
  return typeof input === 'number' ? input : parseSpeedKmh(input, form.unit);
}

function parseSpeeds(form: SpeedsForm): PersonalSpeeds | null {
  const walkSpeedKmh = parseSpeedField(form, 'walkSpeedKmh');
  const easyRunSpeedKmh = parseSpeedField(form, 'easyRunSpeedKmh');
  if (walkSpeedKmh === null || easyRunSpeedKmh === null) return null;
  return { walkSpeedKmh, easyRunSpeedKmh };
}

function validateSpeeds(form: SpeedsForm, t: TFunction): FormikErrors<SpeedsForm> {
  const speeds = parseSpeeds(form);
  if (speeds !== null && speeds.easyRunSpeedKmh <= speeds.walkSpeedKmh) {
    return { easyRunSpeedKmh: t('library.speeds.orderError') };
  }
  const message = formatSpeedRangeError(form.unit, t);
  const invalidFields = speedFields.filter((field) => parseSpeedField(form, field) === null);
  return Object.fromEntries(invalidFields.map((field) => [field, message]));
}

interface PersonalSpeedsSheetProps {
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (speeds: PersonalSpeeds) => void;
}

export function PersonalSpeedsSheet({ onClose, onSaved }: PersonalSpeedsSheetProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const saveSpeeds = useSavePersonalSpeeds();
  const { values, errors, isValid, setFieldValue, setValues, submitForm } = useFormik<SpeedsForm>({
    initialValues: { ...getPersonalSpeeds(settings), unit: settings.distanceUnit },
    validate: (form) => validateSpeeds(form, t),
    onSubmit: (form) => {
      const speeds = parseSpeeds(form);
      if (speeds === null) return;
      saveSpeeds.mutate(speeds, {
        onSuccess: () => {
          onClose();
          onSaved?.(speeds);
        },
      });
    },
  });

  function changeUnit(unit: DistanceUnit): void {
    updateSettings({ distanceUnit: unit });
    void setValues({
      unit,
      walkSpeedKmh: parseSpeedField(values, 'walkSpeedKmh') ?? values.walkSpeedKmh,
      easyRunSpeedKmh: parseSpeedField(values, 'easyRunSpeedKmh') ?? values.easyRunSpeedKmh,
    });
  }

  function formatInput(input: SpeedInput): string {
    return typeof input === 'number' ? formatSpeedValue(input, values.unit) : input;
  }

  return (
    <Sheet
      title={t('library.speeds.title')}
      onClose={onClose}
      footer={<Button title={t('common.save')} isDisabled={!isValid} onPress={submitForm} />}
    >
      <FieldRow>
        {speedFields.map((field) => (
          <NumberField
            key={field}
            title={t(`library.speeds.${field}`)}
            unit={speedUnitSymbols[values.unit]}
            allowsDecimal
            value={formatInput(values[field])}
            onChange={(text) => void setFieldValue(field, text)}
            errorMessage={errors[field]}
          />
        ))}
      </FieldRow>
      <FieldError message={errors.walkSpeedKmh ?? errors.easyRunSpeedKmh} />
      <DistanceUnitToggle value={values.unit} onChange={changeUnit} />
      <Text variant="secondary" color="textMuted">
        {t('library.speeds.explanation')}
      </Text>
    </Sheet>
  );
}
