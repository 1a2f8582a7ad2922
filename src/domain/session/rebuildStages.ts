import type { SessionSegment } from './session';
import { groupSegmentsByItem } from './sessionResults';
import type { BaseInterval, Stage } from '../template/stage';

function rebuildStage<Targets>(
  stageSegments: readonly SessionSegment[],
  getTargets: (segment: SessionSegment) => Targets,
): Stage<BaseInterval & Targets> {
  const items = groupSegmentsByItem(stageSegments);
  const repeatCount = Math.max(...items.map((repeats) => repeats.length));
  const firstKind = stageSegments[0]?.kind;
  return {
    kind: firstKind === 'warmup' || firstKind === 'cooldown' ? firstKind : 'group',
    repeatCount,
    skipLastRecovery: items.some((repeats) => repeats.length < repeatCount),
    intervals: items.map(([segment]) => ({
      role: segment.kind === 'work' || segment.kind === 'recovery' ? segment.kind : 'steady',
      durationSec: segment.plannedSec,
      ...getTargets(segment),
    })),
  };
}

/** A recovery cannot be a stage by itself, so it stays with an adjacent interval of its group. */
function isJoinedByRecovery(stage: Stage, nextItemRepeats: readonly SessionSegment[]): boolean {
  if (stage.kind !== 'group' || stage.repeatCount > 1 || nextItemRepeats.length > 1) return false;
  return (
    nextItemRepeats[0]?.kind === 'recovery' ||
    stage.intervals.every((interval) => interval.role === 'recovery')
  );
}

/** The inverse of `expandStages`: intervals whose repeats interleave belong to one stage. */
export function rebuildStages<Targets>(
  segments: readonly SessionSegment[],
  getTargets: (segment: SessionSegment) => Targets,
): Stage<BaseInterval & Targets>[] {
  const itemIndexes = segments.map((segment) => segment.itemIndex);
  const segmentsByStage: SessionSegment[][] = [];
  let stageEndIndex = -1;
  for (const repeats of groupSegmentsByItem(segments)) {
    const [{ itemIndex }] = repeats;
    const stageSegments = segmentsByStage.at(-1);
    const continuesStage =
      stageSegments !== undefined &&
      (itemIndexes.indexOf(itemIndex) < stageEndIndex ||
        isJoinedByRecovery(rebuildStage(stageSegments, getTargets), repeats));
    if (continuesStage) stageSegments.push(...repeats);
    else segmentsByStage.push([...repeats]);
    stageEndIndex = Math.max(stageEndIndex, itemIndexes.lastIndexOf(itemIndex));
  }
  return segmentsByStage.map((stageSegments) => rebuildStage(stageSegments, getTargets));
}
