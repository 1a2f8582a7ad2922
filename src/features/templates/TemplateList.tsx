import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function TemplateList(): ReactElement {
  return <Text>UNBUILT TemplateList</Text>;
}
