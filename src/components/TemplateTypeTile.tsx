import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { TemplateType } from '@/domain/template/template';
import { IconTile } from '@/ui/IconTile';

const iconsByType: Record<TemplateType, LucideIcon> = {
  strength: Dumbbell,
  running: Footprints,
  cycling: Bike,
  tabata: Zap,
};

export function TemplateTypeTile({ type }: { type: TemplateType }): ReactElement {
  return <IconTile icon={iconsByType[type]} />;
}
