import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Text } from '@/ui/Text';

export function ErrorScreen({ error }: FallbackProps): ReactElement {
  return <Text color="danger">UNBUILT {String(error)}</Text>;
}
