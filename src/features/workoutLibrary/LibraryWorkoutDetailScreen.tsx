import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function LibraryWorkoutDetailScreen(): ReactElement {
  return <Text>UNBUILT LibraryWorkoutDetailScreen</Text>;
}
