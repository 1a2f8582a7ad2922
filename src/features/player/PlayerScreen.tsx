import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function PlayerScreen(): ReactElement {
  return <Text>UNBUILT PlayerScreen</Text>;
}
