import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function SettingsScreen(): ReactElement {
  return <Text>UNBUILT SettingsScreen</Text>;
}
