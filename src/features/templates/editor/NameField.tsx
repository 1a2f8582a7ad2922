import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { templateLimits } from '@/domain/template/limits';
import { TextField } from '@/ui/TextField';

import type { FormValues, SetField } from '../form/formValues';

interface NameFieldProps {
  initialName: string;
  isInvalid: boolean;
  setField: SetField<FormValues>;
}

export const NameField = memo(function NameField({
  initialName,
  isInvalid,
  setField,
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      title={t('templates.name')}
      initialValue={initialName}
      onChange={(name) => setField('name', name)}
      errorMessage={
        isInvalid ? t('templates.rangeErrors.name', templateLimits.nameLength) : undefined
      }
    />
  );
});
