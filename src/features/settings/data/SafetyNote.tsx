import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function SafetyNote({ message }: { message: string }): ReactElement {
  return (
    <Row gap="sm" align="flex-start" justify="center" style={styles.note}>
      <Column>
        <Icon icon={ShieldCheck} size={18} color="success" />
      </Column>
      <Text variant="secondary" color="textMuted" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.xs },
  message: { flexShrink: 1 },
});
