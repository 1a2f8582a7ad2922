import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function DayDetailScreen(): ReactElement {
  return <Text>UNBUILT DayDetailScreen</Text>;
}
