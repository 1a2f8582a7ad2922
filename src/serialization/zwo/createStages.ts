import { createStage } from '@/domain/template/defaults';
import { maxStagesDurationSec, templateLimits } from '@/domain/template/limits';
import { getStagesDurationSec, type BaseInterval, type Stage } from '@/domain/template/stage';
import { clampToRange } from '@/domain/units/numbers';

import { createIntervals, type MapPhase } from './createIntervals';
import { foldIntervals, mergeUnrepeatedGroups, type GetLoad } from './foldIntervals';
import { ZwoError } from './zwoError';
import type { ZwoStep } from './zwoWorkout';

const maxStageCount = templateLimits.itemCount.max;

/** A template needs a group, so a file with only these two steps has neither stage. */
function findWarmupAndCooldown(steps: readonly ZwoStep[]): {
  warmup?: ZwoStep;
  cooldown?: ZwoStep;
} {
  const warmup = steps[0]?.kind === 'warmup' ? steps[0] : undefined;
  const cooldown = steps.at(-1)?.kind === 'cooldown' ? steps.at(-1) : undefined;
  return steps.some((step) => step !== warmup && step !== cooldown) ? { warmup, cooldown } : {};
}

function flattenRamp(step: ZwoStep): ZwoStep {
  return { ...step, phases: step.phases.map((phase) => ({ ...phase, powerDelta: 0 })) };
}

/** Adds the error from rounding fractional durations to the longest interval that plays once. */
function correctTotalDuration<Interval extends BaseInterval>(
  stages: readonly Stage<Interval>[],
  totalSec: number,
): Stage<Interval>[] {
  const errorSec = totalSec - getStagesDurationSec(stages);
  const [longestStage] = stages
    .filter((stage) => stage.repeatCount === 1 && stage.intervals.length === 1)
    .sort((first, second) => getStagesDurationSec([second]) - getStagesDurationSec([first]));

  function addError(interval: Interval): Interval {
    const durationSec = clampToRange(interval.durationSec + errorSec, templateLimits.durationSec);
    return { ...interval, durationSec };
  }

  return stages.map((stage) =>
    stage === longestStage ? { ...stage, intervals: stage.intervals.map(addError) } : stage,
  );
}

function fitStageCount<Interval extends BaseInterval>(
  stages: Stage<Interval>[],
): Stage<Interval>[] {
  if (stages.length <= maxStageCount) return stages;
  const mergedStages = mergeUnrepeatedGroups(stages);
  if (mergedStages.length <= maxStageCount) return mergedStages;
  throw new ZwoError({ code: 'tooManyStages', stageCount: mergedStages.length });
}

/** Converts `steps` to stages within the template limits, or throws a `ZwoError`. */
export function createStages<Interval extends BaseInterval>(
  steps: readonly ZwoStep[],
  mapPhase: MapPhase<Interval>,
  getLoad: GetLoad<Interval>,
): Stage<Interval>[] {
  const { warmup, cooldown } = findWarmupAndCooldown(steps);
  // A warm-up or cooldown stage holds a single interval.
  const { intervals, totalSec } = createIntervals(
    steps.map((step) => (step === warmup || step === cooldown ? flattenRamp(step) : step)),
    mapPhase,
  );
  const foldedStages = [
    ...(warmup ? [createStage('warmup', intervals.slice(0, 1))] : []),
    ...foldIntervals(intervals.slice(warmup ? 1 : 0, cooldown ? -1 : undefined), getLoad),
    ...(cooldown ? [createStage('cooldown', intervals.slice(-1))] : []),
  ];
  const stages = correctTotalDuration(foldedStages, totalSec);
  // Rounding can exceed the limit when every interval repeats and none can take the error.
  if (getStagesDurationSec(stages) > maxStagesDurationSec) {
    throw new ZwoError({ code: 'workoutTooLong' });
  }
  return fitStageCount(stages);
}
