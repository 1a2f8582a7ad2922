import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function WorkoutLibraryScreen(): ReactElement {
  return <Text>UNBUILT WorkoutLibraryScreen</Text>;
}
