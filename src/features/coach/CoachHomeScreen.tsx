import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function CoachHomeScreen(): ReactElement {
  return <Text>UNBUILT CoachHomeScreen</Text>;
}
