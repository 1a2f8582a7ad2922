import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { slotAppearances } from '@/components/SlotLabel';
import { listEntryActions, type EntryAction } from '@/domain/plan/entryActions';
import type { LocalDate } from '@/domain/plan/localDate';
import { getOtherSlot, type PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';

interface EntryMenuProps {
  workout: PlannedWorkout;
  today: LocalDate;
  onSelect: (action: EntryAction) => void;
  onClose: () => void;
}

export function EntryMenu({ workout, today, onSelect, onClose }: EntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const otherSlot = getOtherSlot(workout.entry.slot);
  const appearancesByAction: Record<EntryAction, Omit<SheetAction, 'onPress'>> = {
    markAsDone: { title: t('plan.actions.markAsDone'), icon: CircleCheck },
    moveToSlot: {
      title: t(`plan.actions.moveToSlot.${otherSlot}`),
      icon: slotAppearances[otherSlot].icon,
    },
    moveToDay: { title: t('plan.actions.moveToDay'), icon: CalendarDays },
    repeat: { title: t('plan.actions.repeat'), icon: Repeat },
    remove: {
      title: t('plan.actions.remove'),
      subtitle: workout.session === null ? undefined : t('plan.actions.removeDoneHint'),
      icon: Trash2,
      isDestructive: true,
    },
    removeFollowing: {
      title: t('plan.actions.removeFollowing'),
      subtitle: t('plan.actions.removeFollowingHint'),
      icon: CalendarX,
      isDestructive: true,
    },
  };
  return (
    <ActionSheet
      title={workout.template.definition.name}
      actions={listEntryActions(workout, today).map((action) => ({
        ...appearancesByAction[action],
        onPress: () => onSelect(action),
      }))}
      onClose={onClose}
    />
  );
}
