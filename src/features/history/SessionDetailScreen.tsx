import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function SessionDetailScreen(): ReactElement {
  return <Text>UNBUILT SessionDetailScreen</Text>;
}
