import { MutationCache, QueryClient } from '@tanstack/react-query';

/** `onWriteError` reports every failed mutation whose screen does not show the error itself. */
export function createQueryClient(onWriteError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (_error, _variables, _result, mutation) => {
        if (mutation.meta?.showsOwnError !== true) onWriteError();
      },
    }),
    // The database is local and has no other writer, so only a mutation makes a result stale.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
