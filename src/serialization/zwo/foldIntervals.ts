import { createStage } from '@/domain/template/defaults';
import { templateLimits } from '@/domain/template/limits';
import { expandStages, type BaseInterval, type Stage } from '@/domain/template/stage';

/** Orders the intervals of a group by exertion. The scale is arbitrary. */
export type GetLoad<Interval> = (interval: Interval) => number;

const maxPatternLength = templateLimits.intervalsPerGroup.max;

/** Intervals are flat records that one function creates, so their keys have the same order. */
export function areIntervalsEqual(first: BaseInterval, second: BaseInterval | undefined): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The lightest intervals of a pattern are its recoveries, unless all are equally light. */
function assignRoles<Interval extends BaseInterval>(
  pattern: Interval[],
  getLoad: GetLoad<Interval>,
): Interval[] {
  const minLoad = Math.min(...pattern.map(getLoad));
  if (pattern.every((interval) => getLoad(interval) === minLoad)) return pattern;
  return pattern.map((interval) => ({
    ...interval,
    role: getLoad(interval) === minLoad ? 'recovery' : 'work',
  }));
}

/** Repeats the first `patternLength` intervals for as long as `intervals` matches them. */
function createLeadingGroup<Interval extends BaseInterval>(
  intervals: readonly Interval[],
  patternLength: number,
  getLoad: GetLoad<Interval>,
): Stage<Interval> {
  const candidates = intervals.slice(0, patternLength * templateLimits.repeatCount.max);
  const mismatchIndex = candidates.findIndex(
    (interval, index) => !areIntervalsEqual(interval, intervals[index % patternLength]),
  );
  const matchCount = mismatchIndex === -1 ? candidates.length : mismatchIndex;
  const pattern = assignRoles(intervals.slice(0, patternLength), getLoad);
  const skipLastRecovery =
    pattern.at(-1)?.role === 'recovery' && matchCount % patternLength === patternLength - 1;
  const repeatCount = Math.floor(matchCount / patternLength) + (skipLastRecovery ? 1 : 0);
  return { ...createStage('group', pattern, repeatCount), skipLastRecovery };
}

function countPlayedIntervals(stage: Stage): number {
  return expandStages([stage]).length;
}

/** The repeat that covers the most leading intervals, or else the first interval alone. */
function findLongestLeadingGroup<Interval extends BaseInterval>(
  intervals: readonly Interval[],
  getLoad: GetLoad<Interval>,
): Stage<Interval> {
  let longestGroup = createLeadingGroup(intervals, 1, getLoad);
  for (let length = 2; length <= Math.min(maxPatternLength, intervals.length); length += 1) {
    // A multiple of a pattern that reached the repeat limit would cover more but miscount rounds.
    if (longestGroup.repeatCount === templateLimits.repeatCount.max) break;
    const group = createLeadingGroup(intervals, length, getLoad);
    if (group.repeatCount > 1 && countPlayedIntervals(group) > countPlayedIntervals(longestGroup)) {
      longestGroup = group;
    }
  }
  return longestGroup;
}

/** Folds written-out repeats into groups that play exactly the same sequence. */
export function foldIntervals<Interval extends BaseInterval>(
  intervals: readonly Interval[],
  getLoad: GetLoad<Interval>,
): Stage<Interval>[] {
  const groups: Stage<Interval>[] = [];
  let startIndex = 0;
  while (startIndex < intervals.length) {
    const group = findLongestLeadingGroup(intervals.slice(startIndex), getLoad);
    groups.push(group);
    startIndex += countPlayedIntervals(group);
  }
  return groups;
}

function isUnrepeatedGroup(stage: Stage): boolean {
  return stage.kind === 'group' && stage.repeatCount === 1;
}

/** Reduces the stage count by joining adjacent groups that play once. */
export function mergeUnrepeatedGroups<Interval extends BaseInterval>(
  stages: readonly Stage<Interval>[],
): Stage<Interval>[] {
  const mergedStages: Stage<Interval>[] = [];
  for (const stage of stages) {
    const previous = mergedStages.at(-1);
    const canMerge =
      previous !== undefined &&
      isUnrepeatedGroup(previous) &&
      isUnrepeatedGroup(stage) &&
      previous.intervals.length + stage.intervals.length <= maxPatternLength;
    if (canMerge) previous.intervals.push(...stage.intervals);
    else mergedStages.push({ ...stage, intervals: [...stage.intervals] });
  }
  return mergedStages;
}
