import type { UseQueryResult } from '@tanstack/react-query';

import { findPlannedWorkout, getDaySummaries, listPlannedWorkouts } from '@/database/planQueries';
import {
  removePlanEntries,
  restorePlanEntries,
  type PlanEntryRemoval,
} from '@/database/planRemoval';
import {
  addPlanEntry,
  movePlanEntry,
  repeatPlanEntry,
  setPlanEntrySkipped,
  type NewPlanEntry,
  type PlanEntryMove,
  type PlanEntryRepeat,
  type PlanEntrySkip,
} from '@/database/planRepository';
import type { DaySummariesByDate } from '@/domain/plan/daySummary';
import { getMonthEnd, type LocalDate } from '@/domain/plan/localDate';
import type { PlanEntry, PlannedWorkout } from '@/domain/plan/planEntry';

import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Both dates are inclusive. */
export function usePlannedWorkouts(
  startDate: LocalDate,
  endDate: LocalDate,
): UseQueryResult<PlannedWorkout[]> {
  return useDatabaseQuery(['plannedWorkouts', startDate, endDate], (executor) =>
    listPlannedWorkouts(executor, startDate, endDate),
  );
}

/** The result is null if `entryId` is null or the entry was removed. */
export function usePlannedWorkout(entryId: string | null): UseQueryResult<PlannedWorkout | null> {
  return useDatabaseQuery(['plannedWorkout', entryId], async (executor) =>
    entryId === null ? null : findPlannedWorkout(executor, entryId),
  );
}

export interface MonthSummaries {
  monthStart: LocalDate;
  summariesByDate: DaySummariesByDate;
}

/** The result stays that of the previous month until `monthStart` has loaded. */
export function useMonthSummaries(monthStart: LocalDate): UseQueryResult<MonthSummaries> {
  return useDatabaseQuery(
    ['monthSummaries', monthStart],
    async (executor) => ({
      monthStart,
      summariesByDate: await getDaySummaries(executor, monthStart, getMonthEnd(monthStart)),
    }),
    { keepsPreviousData: true },
  );
}

export function useAddPlanEntry(): DatabaseMutation<NewPlanEntry> {
  return useDatabaseMutation(addPlanEntry);
}

export function useMovePlanEntry(): DatabaseMutation<PlanEntryMove> {
  return useDatabaseMutation(movePlanEntry);
}

export function useSetPlanEntrySkipped(): DatabaseMutation<PlanEntrySkip> {
  return useDatabaseMutation(setPlanEntrySkipped);
}

export function useRepeatPlanEntry(): DatabaseMutation<PlanEntryRepeat, number> {
  return useDatabaseMutation(repeatPlanEntry);
}

export function useRemovePlanEntries(): DatabaseMutation<PlanEntryRemoval, PlanEntry[]> {
  return useDatabaseMutation(removePlanEntries);
}

export function useRestorePlanEntries(): DatabaseMutation<readonly PlanEntry[]> {
  return useDatabaseMutation(restorePlanEntries);
}
