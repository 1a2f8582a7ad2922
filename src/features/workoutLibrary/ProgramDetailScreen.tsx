import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';

import type { BundledWorkout } from '@/domain/library/workoutContent';
import { isProgramActive } from '@/domain/program/programProgress';
import { programsById } from '@/domain/program/programsById';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useProgramProgress } from '@/queries/programs';
import type { RootScreenProps } from '@/routes';
import { Button } from '@/ui/Button';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenFooter, useScreenPadding } from '@/ui/Screen';
import { VirtualList } from '@/ui/VirtualList';

import { LeaveProgramButton } from './LeaveProgramButton';
import { ProgramOverview } from './ProgramOverview';
import { ProgramWeekCard } from './ProgramWeekCard';
import { ProgramWorkoutSheet } from './ProgramWorkoutSheet';
import { StartNextWorkoutButton } from './StartNextWorkoutButton';

export function ProgramDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ProgramDetail'>): ReactElement {
  const { programId } = route.params;
  const program = programsById[programId];
  const { t } = useTranslation();
  const screenPadding = useScreenPadding();
  const [selectedWorkout, setSelectedWorkout] = useState<BundledWorkout | null>(null);
  const progressQuery = useProgramProgress();
  const progressList = progressQuery.data?.filter(
    ({ enrollment }) => enrollment.programId === programId,
  );
  const activeProgress = progressList?.find(isProgramActive);
  const progress = activeProgress ?? progressList?.find(({ doneCount }) => doneCount > 0);

  return (
    <Screen>
      <NavigationBar actions={<LeaveProgramButton program={program} progress={activeProgress} />} />
      <QueryContent query={progressQuery}>
        {() => (
          <>
            <VirtualList
              data={program.weeks}
              renderItem={({ item, index }) => (
                <ProgramWeekCard
                  week={item}
                  weekIndex={index}
                  progress={progress}
                  onWorkoutPress={setSelectedWorkout}
                />
              )}
              ListHeaderComponent={<ProgramOverview program={program} progress={progress} />}
              contentContainerStyle={screenPadding}
            />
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
