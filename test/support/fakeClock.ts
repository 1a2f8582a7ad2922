import { setImmediate as waitForImmediate } from 'node:timers/promises';

/** Thursday, 14 January 2027, 09:00 local time. */
export const defaultNowMs = new Date(2027, 0, 14, 9).getTime();

/** A clock that moves only when a test moves it, independently of Jest's fake timers. */
export function createFakeClock(startMs = defaultNowMs) {
  let nowMs = startMs;
  let monotonicMs = 0;
  const timeouts = new Set<{ dueAtMonotonicMs: number; callback: () => void }>();

  function moveTo(targetMonotonicMs: number) {
    nowMs += targetMonotonicMs - monotonicMs;
    monotonicMs = targetMonotonicMs;
  }

  function findNextTimeout(endMonotonicMs: number) {
    return [...timeouts]
      .filter((timeout) => timeout.dueAtMonotonicMs <= endMonotonicMs)
      .sort((first, second) => first.dueAtMonotonicMs - second.dueAtMonotonicMs)[0];
  }

  const clock = {
    /** Delays every timeout that is scheduled afterwards, as a busy JS thread would. */
    callbackLatencyMs: 0,
    getNowMs: () => nowMs,
    getMonotonicMs: () => monotonicMs,

    scheduleTimeout(callback: () => void, delayMs: number) {
      const dueAtMonotonicMs = monotonicMs + Math.max(0, delayMs) + clock.callbackLatencyMs;
      const timeout = { dueAtMonotonicMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },

    /** Runs the timeouts that fall due, and lets promises settle after each. */
    async advanceBy(durationMs: number) {
      const endMonotonicMs = monotonicMs + durationMs;
      for (;;) {
        await waitForImmediate();
        const timeout = findNextTimeout(endMonotonicMs);
        if (timeout === undefined) break;
        timeouts.delete(timeout);
        moveTo(timeout.dueAtMonotonicMs);
        timeout.callback();
      }
      moveTo(endMonotonicMs);
    },

    /** Moves only the wall clock and runs no timeout, like device sleep or a clock change. */
    shiftWallClockBy(offsetMs: number) {
      nowMs += offsetMs;
    },
  };
  return clock;
}
