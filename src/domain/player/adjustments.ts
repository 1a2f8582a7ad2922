import { clearReachedRepCount, getActualRepCount, isSegmentCompleted } from './attempts';
import type { AdjustableTarget, PlayerState } from './playerState';
import { findCurrentSegment, findSegment, getTimeline } from './timeline';
import { getExercise } from '../exercise/catalog';
import { templateLimits } from '../template/limits';
import type { Segment } from '../template/segment';
import { clampToRange, type NumberRange } from '../units/numbers';
import { convertToKg, weightRanges } from '../units/weight';

const rangesByTarget: Record<AdjustableTarget, NumberRange> = {
  repCount: templateLimits.repCount,
  weightKg: { min: convertToKg(weightRanges.lb.min, 'lb'), max: weightRanges.kg.max },
  speedKmh: templateLimits.speedKmh,
  inclinePct: templateLimits.inclinePct,
};

/** A dumbbell set accepts a weight even if its template has none. */
export function canAdjustTarget(segment: Segment, target: AdjustableTarget): boolean {
  const usesDumbbells =
    segment.exerciseId !== null && getExercise(segment.exerciseId).equipment === 'dumbbells';
  return segment[target] !== null || (target === 'weightKg' && usesDumbbells);
}

/** The current segment or, during a rest, the completed set before it. */
function findAdjustableIndex(state: PlayerState): number | null {
  const segment = findCurrentSegment(state);
  if (segment === null) return null;
  if (segment.kind !== 'rest') return state.segmentIndex;
  return isSegmentCompleted(state, state.segmentIndex - 1) ? state.segmentIndex - 1 : null;
}

/** The set whose repetitions or weight can be corrected now, with its current values. */
export function findCorrectableSet(state: PlayerState): Segment | null {
  const segmentIndex = findAdjustableIndex(state);
  if (segmentIndex === null) return null;
  const segment = findSegment(state, segmentIndex);
  if (segment === null) return null;
  if (!canAdjustTarget(segment, 'repCount') && !canAdjustTarget(segment, 'weightKg')) return null;
  if (segmentIndex === state.segmentIndex) return segment;
  return { ...segment, repCount: getActualRepCount(state, segmentIndex) };
}

/** The template's value of the target that `adjustTarget` would change now. */
export function findPlannedValue(state: PlayerState, target: AdjustableTarget): number | null {
  const segmentIndex = findAdjustableIndex(state);
  if (segmentIndex === null) return null;
  return getTimeline(state).segments[segmentIndex]?.[target] ?? null;
}

export function adjustTarget(
  state: PlayerState,
  target: AdjustableTarget,
  value: number,
): PlayerState {
  const segmentIndex = findAdjustableIndex(state);
  if (segmentIndex === null) return state;
  const segment = findSegment(state, segmentIndex);
  if (segment === null || !canAdjustTarget(segment, target)) return state;

  const otherAdjustments = state.adjustments.filter(
    (adjustment) => adjustment.segmentIndex !== segmentIndex || adjustment.target !== target,
  );
  const adjustment = { segmentIndex, target, value: clampToRange(value, rangesByTarget[target]) };
  const nextState = { ...state, adjustments: [...otherAdjustments, adjustment] };
  return target === 'repCount' ? clearReachedRepCount(nextState, segmentIndex) : nextState;
}
