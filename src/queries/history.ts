import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  countStreakWeeks,
  getHistoryPage,
  getWeeklyActivity,
  type HistoryCursor,
  type HistoryPage,
  type WeeklyActivity,
} from '@/database/historyRepository';
import type { LocalDate, Weekday } from '@/domain/plan/localDate';
import type { TemplateType } from '@/domain/template/template';

import { useDatabase } from './DatabaseContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export type { HistoryPage };

/** Sessions from newest to oldest. A null `type` selects all types. */
export function useHistoryPages(
  type: TemplateType | null,
  firstWeekday: Weekday,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['historyPages', type, firstWeekday],
    queryFn: ({ pageParam: cursor }: QueryFunctionContext<QueryKey, HistoryCursor | null>) =>
      database.runTransaction((executor) =>
        getHistoryPage(executor, { type, firstWeekday, cursor }),
      ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useWeeklyActivity(
  weekStarts: readonly LocalDate[],
  type: TemplateType | null,
): UseQueryResult<WeeklyActivity> {
  return useDatabaseQuery(
    ['weeklyActivity', weekStarts, type],
    (executor) => getWeeklyActivity(executor, weekStarts, type),
    { keepsPreviousData: true },
  );
}

export function useStreakWeekCount(currentWeekStart: LocalDate): UseQueryResult<number> {
  return useDatabaseQuery(['streakWeekCount', currentWeekStart], (executor) =>
    countStreakWeeks(executor, currentWeekStart),
  );
}
