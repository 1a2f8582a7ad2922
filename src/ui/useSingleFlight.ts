import { useRef } from 'react';

/**
 * Returns a press handler that ignores presses while `action` is pending, so that a double tap acts
 * once even before the control has re-rendered as disabled. `action` reports its own failure.
 */
export function useSingleFlight(action: () => Promise<unknown>): () => Promise<void> {
  const isPendingRef = useRef(false);
  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    await Promise.allSettled([action()]);
    isPendingRef.current = false;
  };
}
