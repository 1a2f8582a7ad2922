import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlExecutor } from '@/database/database';

import { useDatabase } from './DatabaseContext';

interface DatabaseQueryOptions {
  /** Shows the result for the previous key while a new key loads, which avoids a flash. */
  keepsPreviousData?: boolean;
}

/** Runs `read` in a transaction, so that its statements see one consistent state. */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  read: (executor: SqlExecutor) => Promise<Result>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => database.runTransaction(read),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
