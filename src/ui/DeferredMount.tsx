import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts `children` in an interruptible render after the first one. The transition to a screen
 * then starts with its header, instead of waiting for all of its content.
 */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isAfterFirstRender = useDeferredValue(true, false);
  return isAfterFirstRender ? children : null;
}
