import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';
import { minTouchSize, spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the row. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}

/** The small heading above a group of settings or fields. */
export function GroupLabel({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" color="textMuted" role="heading" style={styles.groupLabel}>
      {title}
    </Text>
  );
}

// The negative margins put a heading closer to its own content than to the preceding section.
const styles = StyleSheet.create({
  header: { minHeight: minTouchSize, marginBottom: -spacing.sm },
  title: { flex: 1 },
  groupLabel: { marginTop: spacing.sm, marginBottom: -spacing.xs, marginLeft: spacing.xs },
});
