import { sumBy } from '../units/numbers';

export const stageKinds = ['warmup', 'group', 'cooldown'] as const;
export type StageKind = (typeof stageKinds)[number];

export const intervalRoles = ['work', 'recovery', 'steady'] as const;
export type IntervalRole = (typeof intervalRoles)[number];

export interface BaseInterval {
  role: IntervalRole;
  durationSec: number;
}

/**
 * The structure that running and cycling share. A warm-up or cooldown has one interval and
 * `repeatCount` 1. A plain stage between them is a group of one steady interval.
 */
export interface Stage<Interval extends BaseInterval = BaseInterval> {
  kind: StageKind;
  repeatCount: number;
  /** Omits a trailing recovery interval in the last repeat. */
  skipLastRecovery: boolean;
  intervals: Interval[];
}

/** The intervals that play in one repeat of `stage`. */
function getRepeatIntervals<Interval extends BaseInterval>(
  stage: Stage<Interval>,
  repeatIndex: number,
): Interval[] {
  const omitsLastInterval =
    stage.skipLastRecovery &&
    repeatIndex === stage.repeatCount - 1 &&
    stage.intervals.at(-1)?.role === 'recovery';
  return omitsLastInterval ? stage.intervals.slice(0, -1) : stage.intervals;
}

export interface ExpandedInterval<Interval extends BaseInterval> {
  stage: Stage<Interval>;
  interval: Interval;
  /** Index of `interval` among the intervals of all stages, ignoring repeats. */
  itemIndex: number;
  repeatIndex: number;
}

/** Lists every interval in playing order, with repeats written out. */
export function expandStages<Interval extends BaseInterval>(
  stages: readonly Stage<Interval>[],
): ExpandedInterval<Interval>[] {
  const expandedIntervals: ExpandedInterval<Interval>[] = [];
  let firstItemIndex = 0;
  for (const stage of stages) {
    for (let repeatIndex = 0; repeatIndex < stage.repeatCount; repeatIndex += 1) {
      for (const [index, interval] of getRepeatIntervals(stage, repeatIndex).entries()) {
        expandedIntervals.push({ stage, interval, itemIndex: firstItemIndex + index, repeatIndex });
      }
    }
    firstItemIndex += stage.intervals.length;
  }
  return expandedIntervals;
}

export function getStagesDurationSec(stages: readonly Stage[]): number {
  return sumBy(expandStages(stages), ({ interval }) => interval.durationSec);
}
