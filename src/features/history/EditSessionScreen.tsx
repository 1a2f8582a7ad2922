import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function EditSessionScreen(): ReactElement {
  return <Text>UNBUILT EditSessionScreen</Text>;
}
