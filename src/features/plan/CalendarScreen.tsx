import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function CalendarScreen(): ReactElement {
  return <Text>UNBUILT CalendarScreen</Text>;
}
