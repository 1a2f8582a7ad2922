import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DatePickerSheet } from '@/components/DatePickerSheet';
import { useMoveEntryToDay } from '@/components/useMoveEntryToDay';
import type { EntryAction } from '@/domain/plan/entryActions';
import type { LocalDate } from '@/domain/plan/localDate';
import { getOtherSlot, type PlanEntry, type PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import {
  useMovePlanEntry,
  useRemovePlanEntries,
  useRepeatPlanEntry,
  useRestorePlanEntries,
} from '@/queries/plan';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { showToast } from '@/ui/toast';

import { EntryMenu } from './EntryMenu';
import { RepeatSheet } from './RepeatSheet';

interface EntryMenuStep {
  name: 'menu' | 'moveToDay' | 'repeat';
  workout: PlannedWorkout;
}

interface EntryMenuFlow {
  openMenu: (workout: PlannedWorkout) => void;
  sheet: ReactElement | null;
}

/** The menu of a plan entry, the sheets that follow it, and their writes. */
export function useEntryMenuFlow(today: LocalDate): EntryMenuFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstWeekday = useFirstWeekday();
  const moveEntryToDay = useMoveEntryToDay();
  const { mutate: moveEntry } = useMovePlanEntry();
  const { mutate: repeatEntry, isPending: isRepeating } = useRepeatPlanEntry();
  const { mutate: removeEntries } = useRemovePlanEntries();
  const { mutate: restoreEntries } = useRestorePlanEntries();
  const [step, setStep] = useState<EntryMenuStep | null>(null);

  function closeSheet(): void {
    setStep(null);
  }

  function offerUndo(removedEntries: PlanEntry[]): void {
    showToast(t('plan.toasts.removed', { count: removedEntries.length }), {
      action: { title: t('common.undo'), onPress: () => restoreEntries(removedEntries) },
    });
  }

  function finishRepeating(addedCount: number): void {
    closeSheet();
    if (addedCount > 0) showToast(t('plan.toasts.added', { count: addedCount }));
    else showToast(t('plan.toasts.alreadyPlanned'), { tone: 'info' });
  }

  function runAction(action: EntryAction, workout: PlannedWorkout): void {
    const { id, date, slot } = workout.entry;
    switch (action) {
      case 'markAsDone':
        return navigation.navigate('AddPastWorkout', { planEntryId: id });
      case 'moveToSlot':
        return moveEntry({ id, date, slot: getOtherSlot(slot) });
      case 'moveToDay':
      case 'repeat':
        return setStep({ name: action, workout });
      case 'remove':
        return removeEntries({ id, scope: 'single' }, { onSuccess: offerUndo });
      case 'removeFollowing':
        return removeEntries({ id, scope: 'following' }, { onSuccess: offerUndo });
    }
  }

  function renderSheet({ name, workout }: EntryMenuStep): ReactElement {
    const { entry, template } = workout;
    switch (name) {
      case 'menu':
        return (
          <EntryMenu
            workout={workout}
            today={today}
            onSelect={(action) => runAction(action, workout)}
            onClose={closeSheet}
          />
        );
      case 'moveToDay':
        return (
          <DatePickerSheet
            title={t('plan.actions.moveToDay')}
            subtitle={template.definition.name}
            value={entry.date}
            today={today}
            firstWeekday={firstWeekday}
            onSelect={(date) => moveEntryToDay(entry, date)}
            onClose={closeSheet}
          />
        );
      case 'repeat':
        return (
          <RepeatSheet
            workout={workout}
            isSaving={isRepeating}
            onConfirm={(repeat) =>
              repeatEntry({ id: entry.id, ...repeat }, { onSuccess: finishRepeating })
            }
            onClose={closeSheet}
          />
        );
    }
  }

  return {
    openMenu: (workout) => setStep({ name: 'menu', workout }),
    sheet: step && renderSheet(step),
  };
}
