import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function RestoreBackupScreen(): ReactElement {
  return <Text>UNBUILT RestoreBackupScreen</Text>;
}
