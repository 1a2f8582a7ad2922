import { getExercise } from '../exercise/catalog';
import { groupBy } from '../groupBy';
import type { SessionItem, SessionSegment, SessionStatus } from './session';
import type { Segment, SegmentKind } from '../template/segment';
import { sumBy } from '../units/numbers';

const itemLabelByKind: Record<SegmentKind, string> = {
  work: 'Work',
  rest: 'Rest',
  warmup: 'Warm-up',
  steady: 'Steady',
  recovery: 'Recovery',
  cooldown: 'Cooldown',
};

/** The result of completing `segment` exactly as planned. */
export function createSegmentResultAsPlanned(segment: Segment): SessionSegment {
  return {
    itemIndex: segment.itemIndex,
    kind: segment.kind,
    intensity: segment.intensity,
    exerciseId: segment.exerciseId,
    isCompleted: true,
    plannedSec: segment.durationSec,
    actualSec: segment.durationSec,
    longestAttemptSec: segment.durationSec,
    plannedRepCount: segment.repCount,
    actualRepCount: segment.repCount,
    plannedWeightKg: segment.weightKg,
    actualWeightKg: segment.weightKg,
    plannedSpeedKmh: segment.speedKmh,
    actualSpeedKmh: segment.speedKmh,
    plannedInclinePct: segment.inclinePct,
    actualInclinePct: segment.inclinePct,
    cadenceRpm: segment.cadenceRpm,
  };
}

/** The sets or repeats of one template item. */
export type ItemSegments = [SessionSegment, ...SessionSegment[]];

/** Groups the segments other than rests by template item, in template order. */
export function groupSegmentsByItem(segments: readonly SessionSegment[]): ItemSegments[] {
  const activeSegments = segments.filter((segment) => segment.kind !== 'rest');
  return [...groupBy(activeSegments, (segment) => segment.itemIndex).values()];
}

export function getItemStatus(segments: ItemSegments): SessionStatus | 'skipped' {
  if (segments.every((segment) => segment.isCompleted)) return 'completed';
  return segments.some((segment) => segment.isCompleted) ? 'partial' : 'skipped';
}

export function createSessionItems(segments: readonly SessionSegment[]): SessionItem[] {
  return groupSegmentsByItem(segments).map((itemSegments) => {
    const [{ exerciseId, kind, plannedSec, plannedRepCount }] = itemSegments;
    const completedSetCount = itemSegments.filter((segment) => segment.isCompleted).length;
    return {
      label: exerciseId === null ? itemLabelByKind[kind] : getExercise(exerciseId).name.en,
      plannedSec: plannedRepCount === null ? plannedSec : null,
      plannedRepCount,
      actualSec: sumBy(itemSegments, (segment) => segment.actualSec),
      completedSetCount,
      isSkipped: completedSetCount === 0,
    };
  });
}
