import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';

import type { SetField, StrengthValues } from '../form/formValues';

interface CircuitSwitchProps {
  isCircuit: boolean;
  setField: SetField<StrengthValues>;
}

export function CircuitSwitch({ isCircuit, setField }: CircuitSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <SwitchRow
        title={t('templates.strength.circuit')}
        subtitle={t('templates.strength.circuitDescription')}
        value={isCircuit}
        onChange={(value) => setField('isCircuit', value)}
      />
    </ListCard>
  );
}
