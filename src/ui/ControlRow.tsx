import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';
import { spacing } from './tokens';

/** A titled row whose control moves below the title when both do not fit on one line. */
export function ControlRow({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row wraps style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, columnGap: spacing.sm, paddingVertical: 6 },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
