import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProgramProgressCards } from '@/components/ProgramProgressCards';
import { getDayCompletion } from '@/domain/plan/daySummary';
import type { LocalDate } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import type { SessionHeader } from '@/domain/session/session';
import { useCoachOverview, type CoachOverview } from '@/queries/coach';
import { useLatestSession } from '@/queries/sessions';
import { useToday } from '@/services/useToday';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';

import { CoachHeader } from './CoachHeader';
import { AllDoneCard, NothingPlannedCard } from './DayStatusCards';
import { FirstWorkoutCard } from './FirstWorkoutCard';
import { LastSessionSection } from './LastSessionSection';
import { MissedWorkoutSection } from './MissedWorkoutSection';
import { NextWorkoutSection } from './NextWorkoutSection';
import { QuickStartSection } from './QuickStartSection';
import { SetupSection } from './SetupSection';
import { TodaySlotCard } from './TodaySlotCard';

interface CoachContentProps {
  today: LocalDate;
  overview: CoachOverview;
  latestSession: SessionHeader | null;
}

function CoachContent({ today, overview, latestSession }: CoachContentProps): ReactElement {
  const { todayWorkouts, missedWorkouts, nextWorkout, quickStartTemplates } = overview;
  const navigation = useNavigation();

  const hasPlan = todayWorkouts.length > 0 || missedWorkouts.length > 0 || nextWorkout !== null;
  const needsSetup = !hasPlan && quickStartTemplates.length === 0;
  if (needsSetup && latestSession === null) {
    return (
      <>
        <FirstWorkoutCard />
        <SetupSection />
      </>
    );
  }

  const sessionStatuses = todayWorkouts.map(({ session }) => session?.status ?? null);
  const hasOpenWorkout = sessionStatuses.includes(null);
  return (
    <>
      {getDayCompletion(sessionStatuses) === 'full' && <AllDoneCard workouts={todayWorkouts} />}
      {todayWorkouts.length === 0 ? (
        <NothingPlannedCard today={today} />
      ) : (
        slots.map((slot) => (
          <TodaySlotCard key={slot} slot={slot} today={today} todayWorkouts={todayWorkouts} />
        ))
      )}
      <MissedWorkoutSection workouts={missedWorkouts} today={today} />
      <ProgramProgressCards
        onPress={(programId) => navigation.navigate('ProgramDetail', { programId })}
      />
      {!hasOpenWorkout && nextWorkout !== null && (
        <NextWorkoutSection workout={nextWorkout} today={today} />
      )}
      <QuickStartSection templates={quickStartTemplates} />
      {latestSession !== null && <LastSessionSection session={latestSession} today={today} />}
      {needsSetup && <SetupSection />}
    </>
  );
}

export function CoachHomeScreen(): ReactElement {
  const today = useToday();
  const overviewQuery = useCoachOverview(today);
  const latestSessionQuery = useLatestSession();
  return (
    <Screen>
      <CoachHeader today={today} />
      <ScreenScrollView>
        <QueryContent query={overviewQuery}>
          {(overview) => (
            <QueryContent query={latestSessionQuery}>
              {(latestSession) => (
                <CoachContent today={today} overview={overview} latestSession={latestSession} />
              )}
            </QueryContent>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
