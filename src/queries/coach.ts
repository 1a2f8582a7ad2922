import {
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getCoachOverview, type CoachOverview } from '@/database/coachRepository';
import type { Database } from '@/database/database';
import type { LocalDate } from '@/domain/plan/localDate';

import { useDatabase } from './DatabaseContext';

export type { CoachOverview };

function createOverviewQuery(database: Database, today: LocalDate): UseQueryOptions<CoachOverview> {
  return {
    queryKey: ['coachOverview', today],
    queryFn: () => database.runTransaction((executor) => getCoachOverview(executor, today)),
  };
}

/** Start-up awaits this, so that no spinner follows the splash screen. It never rejects. */
export function prefetchCoachOverview(
  queryClient: QueryClient,
  database: Database,
  today: LocalDate,
): Promise<void> {
  return queryClient.prefetchQuery(createOverviewQuery(database, today));
}

export function useCoachOverview(today: LocalDate): UseQueryResult<CoachOverview> {
  return useQuery(createOverviewQuery(useDatabase(), today));
}
