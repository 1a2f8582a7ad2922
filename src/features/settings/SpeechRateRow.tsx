import type { ReactElement } from 'react';

import { speechRateRange } from '@/domain/settings/settings';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ControlRow } from '@/ui/ControlRow';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

interface SpeechRateRowProps {
  value: number;
  onChange: (speechRate: number) => void;
}

export function SpeechRateRow({ value, onChange }: SpeechRateRowProps): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.voice.rate');
  return (
    <ControlRow title={title}>
      <Stepper label={title} value={value} range={speechRateRange} step={0.1} onChange={onChange}>
        <Text variant="smallFigure" aria-live="polite">{`${value.toFixed(1)}×`}</Text>
      </Stepper>
    </ControlRow>
  );
}
