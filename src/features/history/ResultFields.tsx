import type { FormikErrors } from 'formik';
import type { ReactElement } from 'react';

import { EffortPicker } from '@/components/EffortPicker';
import { hasDistance } from '@/domain/session/sessionDistance';
import type { TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { DurationField, FieldRow, NumberField } from '@/ui/NumberField';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import type { ResultValues } from './resultValues';

interface ResultFieldsProps {
  type: TemplateType;
  values: ResultValues;
  errors: FormikErrors<ResultValues>;
  onChange: (changes: Partial<ResultValues>) => void;
}

export function ResultFields({ type, values, errors, onChange }: ResultFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  return (
    <>
      <Card>
        <FieldRow>
          <DurationField
            title={t('history.form.duration')}
            label={t('workout.measures.duration')}
            value={{ minutes: values.minutes, seconds: values.seconds }}
            onChange={onChange}
            errorMessage={errors.minutes}
          />
          {hasDistance(type) && (
            <NumberField
              title={t('workout.measures.distance')}
              value={values.distance}
              onChange={(distance) => onChange({ distance })}
              unit={distanceUnit}
              allowsDecimal
              errorMessage={errors.distance}
            />
          )}
        </FieldRow>
        <FieldError message={errors.minutes} />
        <FieldError message={errors.distance} />
        {hasDistance(type) && (
          <Text variant="secondary" color="textMuted">
            {t('history.form.distanceHint')}
          </Text>
        )}
      </Card>
      <EffortPicker
        value={values.perceivedEffort}
        onChange={(perceivedEffort) => onChange({ perceivedEffort })}
      />
      <TextField
        title={t('history.form.note')}
        initialValue={values.note}
        onChange={(note) => onChange({ note })}
        placeholder={t('history.form.notePlaceholder')}
        errorMessage={errors.note}
        isMultiline
      />
    </>
  );
}
