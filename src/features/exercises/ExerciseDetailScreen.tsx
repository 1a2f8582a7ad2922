import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function ExerciseDetailScreen(): ReactElement {
  return <Text>UNBUILT ExerciseDetailScreen</Text>;
}
