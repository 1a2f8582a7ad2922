import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function AddPastWorkoutScreen(): ReactElement {
  return <Text>UNBUILT AddPastWorkoutScreen</Text>;
}
