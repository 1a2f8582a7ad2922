import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function ProgramDetailScreen(): ReactElement {
  return <Text>UNBUILT ProgramDetailScreen</Text>;
}
