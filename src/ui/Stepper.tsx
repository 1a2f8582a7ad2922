import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';

import { clampToRange, roundToDigits, type NumberRange } from '@/domain/units/numbers';
import { useTranslation } from '@/i18n/TranslationProvider';

import { Row } from './Flex';
import { IconButton } from './IconButton';

interface StepperProps extends PropsWithChildren {
  /** Completes the accessible names "Decrease …" and "Increase …". */
  label: string;
  value: number;
  range: NumberRange;
  /** A multiple of 0.1. */
  step?: number;
  onChange: (value: number) => void;
}

/** `children` displays the value between the two buttons. */
export function Stepper({
  label,
  value,
  range,
  step = 1,
  onChange,
  children,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValueBy(delta: number): void {
    onChange(clampToRange(roundToDigits(value + delta, 1), range));
  }

  return (
    <Row gap="sm">
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => changeValueBy(-step)}
      />
      {children}
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => changeValueBy(step)}
      />
    </Row>
  );
}
