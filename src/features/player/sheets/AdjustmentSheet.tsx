import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clampToRange, roundToDigits, type NumberRange } from '@/domain/units/numbers';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Sheet, type SheetProps } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { usePlayerMetrics } from '../layout/usePlayerMetrics';
import { Figure } from '../PlayerText';

/** Holds `AdjustmentControl`s, side by side where they fit. Each change applies at once. */
export function AdjustmentSheet({
  children,
  subtitle,
  footerAccessory,
  ...sheetProps
}: Omit<SheetProps, 'footer'> & { footerAccessory?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isCompact } = usePlayerMetrics();
  const isShortWindow = isLandscape && isCompact;
  return (
    <Sheet
      {...sheetProps}
      subtitle={isShortWindow ? undefined : subtitle}
      footer={
        <Row gap="md">
          {footerAccessory}
          <Button
            title={t('player.controls.confirm')}
            variant="inverse"
            size={isShortWindow ? 'small' : 'regular'}
            onPress={sheetProps.onClose}
            style={styles.closeButton}
          />
        </Row>
      }
    >
      <Row align="flex-start" wraps style={styles.controls}>
        {children}
      </Row>
    </Sheet>
  );
}

interface AdjustmentControlProps {
  label: string;
  unit?: string;
  value: number;
  valueText?: string;
  range: NumberRange;
  step: number;
  /** Each is offered in both directions, so that a large change takes few taps. */
  largeSteps: readonly number[];
  onChange: (value: number) => void;
}

export function AdjustmentControl(props: AdjustmentControlProps): ReactElement {
  const { unit, valueText, largeSteps, ...stepperProps } = props;
  const { label, value, range, onChange } = stepperProps;
  const deltas = [...largeSteps.toReversed().map((step) => -step), ...largeSteps];
  return (
    <Column align="center" style={styles.control}>
      <Text variant="label" color="textMuted">
        {unit === undefined ? label : `${label} (${unit})`}
      </Text>
      <Stepper {...stepperProps}>
        <Column align="center" style={styles.value}>
          <Figure size={56} aria-live="polite">
            {valueText ?? value}
          </Figure>
        </Column>
      </Stepper>
      <Row gap="sm" justify="center" wraps>
        {deltas.map((delta) => {
          const title = delta < 0 ? `−${-delta}` : `+${delta}`;
          return (
            <Button
              key={delta}
              title={title}
              label={`${label} ${title}`}
              variant="secondary"
              size="small"
              isDisabled={delta < 0 ? value <= range.min : value >= range.max}
              onPress={() => onChange(clampToRange(roundToDigits(value + delta, 1), range))}
              style={styles.largeStep}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  closeButton: { flex: 1 },
  controls: { rowGap: spacing.xl },
  control: { flexGrow: 1, flexBasis: 256, gap: 6 },
  value: { minWidth: 112 },
  largeStep: { minWidth: 48, paddingHorizontal: spacing.sm },
});
