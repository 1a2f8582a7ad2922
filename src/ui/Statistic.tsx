import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';

interface StatisticProps {
  value: string;
  unit?: string;
  label: string;
  size?: 'statistic' | 'figure';
  isCentered?: boolean;
}

/** A large number above its label. In a wrapping `Row`, several share the width. */
export function Statistic({
  value,
  unit,
  label,
  size = 'statistic',
  isCentered = false,
}: StatisticProps): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={unit === undefined ? `${label}: ${value}` : `${label}: ${value} ${unit}`}
      align={isCentered ? 'center' : 'flex-start'}
      style={styles.statistic}
    >
      <Row gap="xs" align="baseline">
        <Text variant={size} maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="secondary" color="textMuted">
            {unit}
          </Text>
        )}
      </Row>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
