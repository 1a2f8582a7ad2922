import { useFormik } from 'formik';
import { useDeferredValue, type ReactElement } from 'react';

import { PersonalSpeedsRow } from '@/components/PersonalSpeedsRow';
import type { WorkoutSettings } from '@/domain/library/workoutContent';
import { listProgramWorkouts } from '@/domain/program/program';
import { programsById } from '@/domain/program/programsById';
import { getDefaultSchedule, type ProgramSchedule } from '@/domain/program/programSchedule';
import { getProgramRequirements } from '@/domain/program/programSummary';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useEnrollInProgram } from '@/queries/programs';
import type { RootScreenProps } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';

import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';
import { useSpeedsPrompt } from './useSpeedsPrompt';

export function ProgramSetupScreen({ route }: RootScreenProps<'ProgramSetup'>): ReactElement {
  const { programId } = route.params;
  const program = programsById[programId];
  const requirements = getProgramRequirements(program);
  const { t, language } = useTranslation();
  const { clock } = useServices();
  const enrollInProgram = useEnrollInProgram({ showsOwnError: true });
  const { runWithSpeeds, speedsSheet } = useSpeedsPrompt(requirements);

  function saveEnrollment(schedule: ProgramSchedule, settings: WorkoutSettings): void {
    const count = listProgramWorkouts(program).length;
    enrollInProgram.mutate(
      { programId, schedule, settings },
      { onSuccess: () => showToast(t('programs.setup.done', { count })) },
    );
  }

  const { values, dirty, setValues, submitForm } = useFormik({
    initialValues: getDefaultSchedule(clock.getNowMs()),
    onSubmit: (schedule) => runWithSpeeds((settings) => saveEnrollment(schedule, settings)),
  });
  const hasWeekdays = values.weekdays.length > 0;
  // A tapped weekday is shown before the preview has formatted every date of the program.
  const previewedSchedule = useDeferredValue(values);

  return (
    <Screen>
      <NavigationBar title={program.name[language]} />
      <ScreenScrollView>
        <ScheduleFields
          value={values}
          weekdaysError={hasWeekdays ? undefined : t('programs.setup.noWeekdays')}
          onChange={setValues}
        >
          {requirements.usesPersonalSpeeds && <PersonalSpeedsRow />}
        </ScheduleFields>
        {previewedSchedule.weekdays.length > 0 && (
          <SchedulePreview program={program} schedule={previewedSchedule} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <FieldError message={enrollInProgram.isError ? t('common.writeFailed') : undefined} />
        <Button
          title={t('programs.setup.confirm')}
          isDisabled={!hasWeekdays}
          onPress={submitForm}
        />
      </ScreenFooter>
      {speedsSheet}
      <UnsavedChangesGuard hasChanges={dirty} isSaved={enrollInProgram.isSuccess} />
    </Screen>
  );
}
