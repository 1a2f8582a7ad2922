import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error for a field or a failed save. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Column flex={1}>
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
