import { useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { findPlannedValue } from '@/domain/player/adjustments';

/**
 * A value that is displayed like the planned one restores the planned one exactly. Otherwise,
 * stepping away from 7.5 mph and back would change 12 km/h to 12.07 km/h.
 */
export function useAdjustTarget(
  target: 'speedKmh' | 'weightKg',
  formatValue: (value: number) => string,
): (value: number) => void {
  const { dispatch, getState } = useWorkoutRunner();
  return (value) => {
    const plannedValue = findPlannedValue(getState(), target);
    const isAsPlanned = plannedValue !== null && formatValue(plannedValue) === formatValue(value);
    dispatch({ type: 'adjust', target, value: isAsPlanned ? plannedValue : value });
  };
}
