import type { QueryClient } from '@tanstack/react-query';

/**
 * Refetches every mounted query after a write. Each takes milliseconds, and a list of the queries
 * that a write affects could be incomplete. Unmounted results are removed, so that a screen or form
 * never opens with outdated data.
 */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}
