import type { UseQueryResult } from '@tanstack/react-query';

import { getCoachOverview, type CoachOverview } from '@/database/coachRepository';
import type { LocalDate } from '@/domain/plan/localDate';

import { useDatabaseQuery } from './useDatabaseQuery';

export type { CoachOverview };

export function useCoachOverview(today: LocalDate): UseQueryResult<CoachOverview> {
  return useDatabaseQuery(['coachOverview', today], (executor) =>
    getCoachOverview(executor, today),
  );
}
