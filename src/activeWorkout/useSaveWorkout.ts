import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refreshQueries } from '@/queries/refreshQueries';
import type { DatabaseMutation } from '@/queries/useDatabaseMutation';

import { usePlayerController } from './PlayerControllerProvider';

/** `onSaved` also runs if the summary has closed by then. The caller shows a failure. */
export function useSaveWorkout(onSaved: () => void): DatabaseMutation<void> {
  const controller = usePlayerController();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => controller.saveWorkout(),
    onSuccess: () => {
      onSaved();
      return refreshQueries(queryClient);
    },
    meta: { showsOwnError: true },
  });
}
