import { createDefaultStrengthItem } from './defaults';
import { templateLimits } from './limits';
import type { TemplateDefinition } from './template';
import type { ExerciseId } from '../exercise/exercise';

export function acceptsExercises({ type }: TemplateDefinition): boolean {
  return type === 'strength' || type === 'tabata';
}

/** Returns null if `definition` is at the item limit. */
export function appendExercise(
  definition: TemplateDefinition,
  exerciseId: ExerciseId,
): TemplateDefinition | null {
  const maxItemCount = templateLimits.itemCount.max;
  switch (definition.type) {
    case 'strength': {
      const items = [...definition.items, createDefaultStrengthItem(exerciseId)];
      return items.length > maxItemCount ? null : { ...definition, items };
    }
    case 'tabata': {
      const exerciseIds = [...definition.exerciseIds, exerciseId];
      return exerciseIds.length > maxItemCount ? null : { ...definition, exerciseIds };
    }
    default:
      throw new Error(`definition of type ${definition.type} accepts no exercises`);
  }
}
