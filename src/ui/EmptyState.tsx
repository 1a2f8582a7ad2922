import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Centred in the remaining space. `children` are the buttons that offer the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column align="center">{illustration}</Column>
      <Column gap="sm">
        <Text variant="largeHeading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children !== undefined && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    paddingVertical: spacing.lg,
  },
});
