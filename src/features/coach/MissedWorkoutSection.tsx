import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DatePickerSheet } from '@/components/DatePickerSheet';
import { useMoveEntryToDay } from '@/components/useMoveEntryToDay';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSetPlanEntrySkipped } from '@/queries/plan';
import { useRescheduleProgram } from '@/queries/programs';
import { useServices } from '@/services/ServicesContext';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { showToast } from '@/ui/toast';

import { MissedWorkoutCard, type MissedWorkoutChoice } from './MissedWorkoutCard';

/** After a choice the next missed workout takes the card, where a second tap would hit it. */
const doubleTapIntervalMs = 500;

interface MissedWorkoutSectionProps {
  workouts: readonly PlannedWorkout[];
  today: LocalDate;
}

/** Asks about one missed workout at a time. */
export function MissedWorkoutSection({
  workouts,
  today,
}: MissedWorkoutSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const firstWeekday = useFirstWeekday();
  const moveEntryToDay = useMoveEntryToDay();
  const { mutate: setSkipped } = useSetPlanEntrySkipped();
  const { mutate: rescheduleProgram } = useRescheduleProgram();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const lastChoiceMsRef = useRef(-Infinity);

  const [workout] = workouts;
  if (workout === undefined) return null;
  const { entry, template } = workout;
  const { name } = template.definition;

  function rescheduleWorkout(): void {
    if (entry.enrollmentId === null) {
      setIsPickingDate(true);
    } else {
      rescheduleProgram(entry, {
        onSuccess: () => showToast(t('coach.missed.programRescheduled')),
      });
    }
  }

  function skipWorkout(): void {
    const action = {
      title: t('common.undo'),
      onPress: () => setSkipped({ id: entry.id, isSkipped: false }),
    };
    setSkipped(
      { id: entry.id, isSkipped: true },
      { onSuccess: () => showToast(t('coach.missed.skipped', { name }), { action }) },
    );
  }

  function handleChoice(choice: MissedWorkoutChoice): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastChoiceMsRef.current < doubleTapIntervalMs) return;
    lastChoiceMsRef.current = nowMs;
    if (choice === 'markAsDone') navigation.navigate('AddPastWorkout', { planEntryId: entry.id });
    else if (choice === 'reschedule') rescheduleWorkout();
    else skipWorkout();
  }

  return (
    <>
      <MissedWorkoutCard
        workout={workout}
        today={today}
        otherCount={workouts.length - 1}
        onChoose={handleChoice}
      />
      {isPickingDate && (
        <DatePickerSheet
          title={t('coach.missed.reschedule')}
          subtitle={name}
          value={null}
          today={today}
          minDate={today}
          firstWeekday={firstWeekday}
          onSelect={(date) => moveEntryToDay(entry, date)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
