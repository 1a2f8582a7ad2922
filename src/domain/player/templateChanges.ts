import type { AdjustableTarget, PlayerState } from './playerState';
import { getTimeline } from './timeline';
import type { Segment } from '../template/segment';
import type { TemplateDefinition } from '../template/template';

export interface TemplateChange {
  /** A segment of the changed item, as planned. */
  segment: Segment;
  target: AdjustableTarget;
  value: number;
}

/** The latest adjustment of each item's target, unless it restored the planned value. */
export function listTemplateChanges(state: PlayerState): TemplateChange[] {
  // A Tabata template has no field for the weight of its exercises.
  if (state.definition.type === 'tabata') return [];
  const changesByKey = new Map<string, TemplateChange>();
  for (const { segmentIndex, target, value } of state.adjustments) {
    const segment = getTimeline(state).segments[segmentIndex];
    if (segment) changesByKey.set(`${segment.itemIndex}:${target}`, { segment, target, value });
  }
  return [...changesByKey.values()].filter(
    ({ segment, target, value }) => segment[target] !== value,
  );
}

type TemplateItem = Partial<Pick<Segment, AdjustableTarget | 'exerciseId'>>;

function listAdjustableItems(definition: TemplateDefinition): TemplateItem[] {
  if (definition.type === 'strength') return definition.items;
  return definition.type === 'running' ? definition.stages.flatMap((stage) => stage.intervals) : [];
}

/**
 * `definition` can be newer than the workout's snapshot, so a change applies only where the item
 * still has the exercise and the value that the workout started with.
 */
export function applyTemplateChanges(
  definition: TemplateDefinition,
  changes: readonly TemplateChange[],
): TemplateDefinition {
  const updatedDefinition = structuredClone(definition);
  const items = listAdjustableItems(updatedDefinition);
  for (const { segment, target, value } of changes) {
    const item = items[segment.itemIndex];
    if (item === undefined || (item.exerciseId ?? null) !== segment.exerciseId) continue;
    if (item[target] === segment[target]) item[target] = value;
  }
  return updatedDefinition;
}
