import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { intensityColors } from '@/components/intensityColors';
import type { Intensity } from '@/domain/template/segment';
import { Dot } from '@/ui/Dot';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

interface IntervalLayoutProps extends PropsWithChildren {
  title: string;
  /** Gives the title the colour of the interval's bar in the profile. */
  intensity: Intensity;
  detail?: string;
  action: ReactNode;
}

export function IntervalLayout({
  title,
  intensity,
  detail,
  action,
  children,
}: IntervalLayoutProps): ReactElement {
  return (
    <Column>
      <Row style={styles.header}>
        <Row gap="sm" flex={1}>
          <Dot color={intensityColors[intensity]} />
          <Row flex={1} justify="space-between" wraps>
            <Text variant="secondaryStrong" role="heading">
              {title}
            </Text>
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          </Row>
        </Row>
        {action}
      </Row>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

// The action's touch target extends into the surrounding spacing, which keeps the row compact.
const styles = StyleSheet.create({ header: { marginTop: -spacing.md, marginRight: -spacing.md } });
