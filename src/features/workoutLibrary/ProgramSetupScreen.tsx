import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function ProgramSetupScreen(): ReactElement {
  return <Text>UNBUILT ProgramSetupScreen</Text>;
}
