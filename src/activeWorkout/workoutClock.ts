import type { Clock } from '@/services/services';

const maxWallClockLagMs = 1000;

/**
 * Returns a function that reads wall-clock time, which includes device sleep. Across a backward
 * change of the wall clock it advances by the monotonic time instead.
 */
export function createWorkoutClock(clock: Clock): () => number {
  let lastWallMs = clock.getNowMs();
  let lastMonotonicMs = clock.getMonotonicMs();
  let workoutMs = lastWallMs;

  return function getWorkoutNowMs(): number {
    const wallMs = clock.getNowMs();
    const monotonicMs = clock.getMonotonicMs();
    const wallDeltaMs = wallMs - lastWallMs;
    const monotonicDeltaMs = Math.round(monotonicMs - lastMonotonicMs);
    const wasSetBack = wallDeltaMs < 0 || monotonicDeltaMs - wallDeltaMs > maxWallClockLagMs;
    workoutMs += wasSetBack ? monotonicDeltaMs : wallDeltaMs;
    lastWallMs = wallMs;
    lastMonotonicMs = monotonicMs;
    return workoutMs;
  };
}
