import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function CreateTemplateButton(): ReactElement {
  return <Text>UNBUILT CreateTemplateButton</Text>;
}
