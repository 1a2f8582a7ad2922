import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { createManualSession } from '@/domain/session/createManualSession';
import { useTranslation } from '@/i18n/TranslationProvider';
import { usePlannedWorkout } from '@/queries/plan';
import { useSaveSession } from '@/queries/sessions';
import { useSettings } from '@/queries/settings';
import type { RootScreenProps } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useToday';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';

import { PastWorkoutFields } from './PastWorkoutFields';
import {
  createTemplateValues,
  parsePastWorkoutValues,
  validatePastWorkoutValues,
  type PastWorkoutValues,
} from './pastWorkoutValues';
import { ResultFields } from './ResultFields';
import { SessionFormLayout } from './SessionFormLayout';

function PastWorkoutForm({ workout }: { workout: PlannedWorkout | null }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { distanceUnit } = useSettings();
  const today = useToday();
  const sessionSave = useSaveSession();
  // One ID for the form's lifetime, so that a double tap on Save writes the same row twice.
  const [id] = useState(() => services.createId());

  function saveWorkout(values: PastWorkoutValues): void {
    const session = createManualSession(
      { ...parsePastWorkoutValues(values, distanceUnit, t), id, slot: workout?.entry.slot ?? null },
      services.clock.getNowMs(),
    );
    sessionSave.mutate(
      { session, planEntryId: workout?.entry.id ?? null },
      { onSuccess: () => showToast(t('history.form.added')) },
    );
  }

  const form = useFormik<PastWorkoutValues>({
    initialValues: {
      ...createTemplateValues(workout?.template ?? null, distanceUnit),
      name: '',
      localDate: workout?.entry.date ?? today,
      perceivedEffort: null,
      note: '',
    },
    validate: (values) => validatePastWorkoutValues(values, distanceUnit, t),
    onSubmit: saveWorkout,
  });

  function updateValues(changes: Partial<PastWorkoutValues>): void {
    void form.setValues((values) => ({ ...values, ...changes }));
  }

  return (
    <SessionFormLayout
      title={t(workout === null ? 'history.form.pastWorkoutTitle' : 'plan.actions.markAsDone')}
      form={form}
      saveStatus={sessionSave.status}
    >
      <PastWorkoutFields
        values={form.values}
        nameError={form.errors.name}
        canChangeTemplate={workout === null}
        onChange={updateValues}
      />
      <ResultFields
        type={form.values.type}
        values={form.values}
        errors={form.errors}
        onChange={updateValues}
      />
    </SessionFormLayout>
  );
}

export function AddPastWorkoutScreen({ route }: RootScreenProps<'AddPastWorkout'>): ReactElement {
  const query = usePlannedWorkout(route.params?.planEntryId ?? null);
  return (
    <Screen>
      {!query.isSuccess && <NavigationBar dismissal="close" />}
      <QueryContent query={query}>
        {(workout) => <PastWorkoutForm workout={workout} />}
      </QueryContent>
    </Screen>
  );
}
