import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function HistoryScreen(): ReactElement {
  return <Text>UNBUILT HistoryScreen</Text>;
}
