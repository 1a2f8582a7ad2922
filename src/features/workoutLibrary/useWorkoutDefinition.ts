import { resolveWorkout, type BundledWorkout } from '@/domain/library/workoutContent';
import type { TemplateDefinition } from '@/domain/template/template';
import { useSettings } from '@/queries/settings';

export function useWorkoutDefinition(workout: BundledWorkout): TemplateDefinition {
  const settings = useSettings();
  return resolveWorkout(workout, settings);
}
