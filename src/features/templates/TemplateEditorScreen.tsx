import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

export function TemplateEditorScreen(): ReactElement {
  return <Text>UNBUILT TemplateEditorScreen</Text>;
}
