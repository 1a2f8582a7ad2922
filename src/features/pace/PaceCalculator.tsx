import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function PaceCalculator(): ReactElement {
  return <Text>UNBUILT PaceCalculator</Text>;
}
