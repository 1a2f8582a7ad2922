import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function ExportDataScreen(): ReactElement {
  return <Text>UNBUILT ExportDataScreen</Text>;
}
