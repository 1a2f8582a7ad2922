import type { ReactElement } from 'react';

import { getDayCompletion } from '@/domain/plan/daySummary';
import type { LocalDate } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import { isProgramActive } from '@/domain/program/programProgress';
import { useCoachOverview, type CoachOverview } from '@/queries/coach';
import { useToday } from '@/services/useToday';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';

import { CoachHeader } from './CoachHeader';
import { AllDoneCard, NothingPlannedCard } from './DayStatusCards';
import { FirstWorkoutCard } from './FirstWorkoutCard';
import { LastSessionSection } from './LastSessionSection';
import { MissedWorkoutSection } from './MissedWorkoutSection';
import { NextWorkoutSection } from './NextWorkoutSection';
import { ProgramProgressCard } from './ProgramProgressCard';
import { QuickStartSection } from './QuickStartSection';
import { SetupSection } from './SetupSection';
import { TodaySlotCard } from './TodaySlotCard';

interface CoachContentProps {
  today: LocalDate;
  overview: CoachOverview;
}

function CoachContent({ today, overview }: CoachContentProps): ReactElement {
  const { todayWorkouts, missedWorkouts, nextWorkout, quickStartTemplates, latestSession } =
    overview;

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
      {overview.programProgress.filter(isProgramActive).map((progress) => (
        <ProgramProgressCard key={progress.enrollment.id} progress={progress} />
      ))}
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
  return (
    <Screen>
      <CoachHeader today={today} />
      <ScreenScrollView defersMount={false}>
        <QueryContent query={overviewQuery}>
          {(overview) => <CoachContent today={today} overview={overview} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
