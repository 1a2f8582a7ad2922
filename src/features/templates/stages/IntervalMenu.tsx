import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { templateLimits } from '@/domain/template/limits';
import { intervalRoles, type IntervalRole } from '@/domain/template/stage';
import { useTranslation } from '@/i18n/TranslationProvider';

import { ItemMenu } from '../editor/ItemMenu';
import type { IntervalValues } from '../form/formValues';
import { getIntervalTitle } from '../form/groups';
import { patchItem, type UpdateItems } from '../form/keyedItems';

const iconsByRole: Record<IntervalRole, LucideIcon> = {
  work: Flame,
  recovery: Wind,
  steady: Equal,
};

interface IntervalMenuProps {
  interval: IntervalValues;
  intervals: IntervalValues[];
  updateIntervals: UpdateItems<IntervalValues>;
  onClose: () => void;
}

/** Omits the actions that would leave the group with nothing but recoveries. */
export function IntervalMenu({
  interval,
  intervals,
  updateIntervals,
  onClose,
}: IntervalMenuProps): ReactElement {
  const { t } = useTranslation();
  const hasOtherActiveInterval = intervals.some(
    ({ key, role }) => key !== interval.key && role !== 'recovery',
  );
  const roleActions = intervalRoles
    .filter((role) => role !== interval.role && (role !== 'recovery' || hasOtherActiveInterval))
    .map((role) => ({
      title: t(`templates.stages.changeRole.${role}`),
      icon: iconsByRole[role],
      onPress: () => updateIntervals((items) => patchItem(items, interval.key, { role })),
    }));
  return (
    <ItemMenu
      title={getIntervalTitle(t, intervals, interval)}
      item={interval}
      items={intervals}
      updateItems={updateIntervals}
      maxCount={templateLimits.intervalsPerGroup.max}
      isRemovable={hasOtherActiveInterval}
      leadingActions={roleActions}
      onClose={onClose}
    />
  );
}
