import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import type { BundledWorkout } from '@/domain/library/workoutContent';
import type { PlanEntry } from '@/domain/plan/planEntry';
import { isProgramActive } from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { getProgramRequirements } from '@/domain/program/programSummary';
import { useLanguage } from '@/i18n/useLanguage';
import { useProgramProgress } from '@/queries/programs';
import { useTemplate } from '@/queries/templates';
import type { RootScreenProps } from '@/routes';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { LeaveProgramButton } from './LeaveProgramButton';
import { PersonalSpeedsRow } from './PersonalSpeedsRow';
import { ProgramHero } from './ProgramHero';
import { ActiveProgramCard, FinishedProgramCard } from './ProgramStatusCard';
import { ProgramWeekCard } from './ProgramWeekCard';
import { ProgramWorkoutSheet } from './ProgramWorkoutSheet';
import { RequirementTags } from './RequirementTags';

function StartNextWorkoutButton({ entry }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation();
  const { data: template } = useTemplate(entry.templateId);
  const startWorkout = useStartWorkout();

  function handlePress(): void {
    if (!template) return;
    startWorkout({
      definition: template.definition,
      templateId: template.id,
      planEntryId: entry.id,
    });
  }

  return (
    <Button
      title={t('programs.startNext')}
      icon={Play}
      isIconFilled
      isDisabled={!template}
      onPress={handlePress}
    />
  );
}

export function ProgramDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ProgramDetail'>): ReactElement {
  const { programId } = route.params;
  const program = programsById[programId];
  const requirements = getProgramRequirements(program);
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedWorkout, setSelectedWorkout] = useState<BundledWorkout | null>(null);
  const progressQuery = useProgramProgress();
  const attempts = progressQuery.data?.filter(
    ({ enrollment }) => enrollment.programId === programId,
  );
  const activeProgress = attempts?.find(isProgramActive);
  const progress = activeProgress ?? attempts?.find(({ doneCount }) => doneCount > 0);

  return (
    <Screen>
      <NavigationBar actions={<LeaveProgramButton program={program} progress={activeProgress} />} />
      <QueryContent query={progressQuery}>
        {() => (
          <>
            <ScreenScrollView>
              <ProgramHero program={program} progress={progress} />
              {activeProgress && <ActiveProgramCard program={program} progress={activeProgress} />}
              {progress && !activeProgress && <FinishedProgramCard />}
              <RequirementTags requirements={requirements} />
              <Text>{program.description[language]}</Text>
              {requirements.usesPersonalSpeeds && (
                <ListCard>
                  <PersonalSpeedsRow />
                </ListCard>
              )}
              <SectionHeader title={t('programs.weekByWeek')} />
              {program.weeks.map((week, weekIndex) => (
                <ProgramWeekCard
                  key={weekIndex}
                  week={week}
                  weekIndex={weekIndex}
                  progress={progress}
                  onWorkoutPress={setSelectedWorkout}
                />
              ))}
            </ScreenScrollView>
            <ScreenFooter>
              {activeProgress ? (
                <StartNextWorkoutButton entry={activeProgress.nextEntry} />
              ) : (
                <Button
                  title={progress ? t('programs.setUpAgain') : t('programs.setUp')}
                  icon={CalendarPlus}
                  onPress={() => navigation.navigate('ProgramSetup', { programId })}
                />
              )}
            </ScreenFooter>
          </>
        )}
      </QueryContent>
      {selectedWorkout && (
        <ProgramWorkoutSheet workout={selectedWorkout} onClose={() => setSelectedWorkout(null)} />
      )}
    </Screen>
  );
}
