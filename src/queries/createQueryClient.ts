import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isStorageError } from '@/domain/storageError';

/** `onWriteError` reports every failed mutation whose screen does not show the error itself. */
export function createQueryClient(onWriteError: () => void): QueryClient {
  // Corruption goes to the error boundary, which offers the file export and ends all writing.
  const sharedOptions = { networkMode: 'always', throwOnError: isStorageError } as const;
  return new QueryClient({
    mutationCache: new MutationCache({
      onError: (_error, _variables, _result, mutation) => {
        if (mutation.meta?.showsOwnError !== true) onWriteError();
      },
    }),
    defaultOptions: {
      // The database is local and has no other writer, so only a mutation makes a result stale.
      queries: { ...sharedOptions, staleTime: Infinity, retry: false },
      mutations: sharedOptions,
    },
  });
}
