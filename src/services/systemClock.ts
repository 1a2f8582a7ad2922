import type { Clock } from './services';

/** Uses only standard globals, so the phone and the preview share it. */
export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
