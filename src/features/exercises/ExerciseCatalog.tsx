import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function ExerciseCatalog(): ReactElement {
  return <Text>UNBUILT ExerciseCatalog</Text>;
}
