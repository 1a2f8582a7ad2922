import type { ReactElement } from 'react';

import { templateLimits } from '@/domain/template/limits';
import { useTranslation } from '@/i18n/TranslationProvider';
import { TextField } from '@/ui/TextField';

import type { FormValues, SetField } from '../form/formValues';

interface NameFieldProps {
  initialName: string;
  isInvalid: boolean;
  setField: SetField<FormValues>;
}

export function NameField({ initialName, isInvalid, setField }: NameFieldProps): ReactElement {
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
}
