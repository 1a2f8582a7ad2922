import type { LucideIcon } from 'lucide-react-native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import type { Slot } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { IconHeading } from '@/ui/IconHeading';
import type { ColorName } from '@/ui/tokens';

export const slotAppearances: Record<Slot, { icon: LucideIcon; color: ColorName }> = {
  morning: { icon: Sunrise, color: 'slotMorning' },
  afternoon: { icon: Sunset, color: 'slotAfternoon' },
};

export function SlotLabel({ slot }: { slot: Slot }): ReactElement {
  const { t } = useTranslation();
  return <IconHeading {...slotAppearances[slot]} title={t(`workout.slots.${slot}`)} />;
}
