import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { runWrite, type WriteContext } from '@/database/writeContext';
import { useServices } from '@/services/ServicesContext';

import { useDatabase } from './DatabaseContext';
import { refreshQueries } from './refreshQueries';

export type DatabaseMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

export interface DatabaseMutationOptions {
  /** Suppresses the error toast, for a screen that shows the failure beside the user's input. */
  showsOwnError?: boolean;
}

/** Runs `write` in one transaction and settles once the mounted screens have fresh data. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (context: WriteContext, input: Input) => Promise<Result>,
  { showsOwnError = false }: DatabaseMutationOptions = {},
): DatabaseMutation<Input, Result> {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runWrite(database, services, (context) => write(context, input)),
    onSuccess: () => refreshQueries(queryClient),
    meta: { showsOwnError },
  });
}
