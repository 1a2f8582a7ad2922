import { maxStagesDurationSec, templateLimits } from '@/domain/template/limits';
import type { BaseInterval } from '@/domain/template/stage';
import { clampToRange, sumBy } from '@/domain/units/numbers';

import { areIntervalsEqual } from './foldIntervals';
import { ZwoError } from './zwoError';
import type { ZwoPhase, ZwoStep } from './zwoWorkout';

/** Maps a phase to a sport's targets. `durationSec` is unrounded and can exceed the limits. */
export type MapPhase<Interval> = (phase: ZwoPhase, step: ZwoStep) => Interval;

const rampPartCountRange = { min: 1, max: 4 };
const minRampPartSec = 60;

function splitRamp(phase: ZwoPhase, partCount: number): ZwoPhase[] {
  return Array.from({ length: partCount }, (_, partIndex) => ({
    ...phase,
    length: phase.length / partCount,
    power: phase.power + phase.powerDelta * ((partIndex + 0.5) / partCount - 0.5),
  }));
}

function mergeEqualTargets<Interval extends BaseInterval>(parts: readonly Interval[]): Interval[] {
  const mergedParts: Interval[] = [];
  for (const part of parts) {
    const previous = mergedParts.at(-1);
    if (previous && areIntervalsEqual({ ...previous, durationSec: part.durationSec }, part)) {
      previous.durationSec += part.durationSec;
    } else {
      mergedParts.push({ ...part });
    }
  }
  return mergedParts;
}

/** One repeat of `step`. An interval has constant targets, so a ramp becomes several. */
function mapStep<Interval extends BaseInterval>(
  step: ZwoStep,
  mapPhase: MapPhase<Interval>,
): Interval[] {
  return step.phases.flatMap((phase) => {
    const interval = mapPhase(phase, step);
    if (phase.powerDelta === 0) return [interval];
    const maxPartCount = Math.floor(Math.round(interval.durationSec) / minRampPartSec);
    const parts = splitRamp(phase, clampToRange(maxPartCount, rampPartCountRange));
    return mergeEqualTargets(parts.map((part) => mapPhase(part, step)));
  });
}

/** Rounds to whole seconds, and splits an interval over the limit into near-equal parts. */
function fitDuration<Interval extends BaseInterval>(
  interval: Interval,
  { stepNumber }: ZwoStep,
): Interval[] {
  const { min, max } = templateLimits.durationSec;
  const durationSec = Math.round(interval.durationSec);
  if (durationSec < min) throw new ZwoError({ code: 'stepTooShort', stepNumber });
  const partCount = Math.ceil(durationSec / max);
  return Array.from({ length: partCount }, (_, partIndex) => ({
    ...interval,
    durationSec: Math.floor((durationSec + partIndex) / partCount),
  }));
}

/** Lists every interval in playing order. `totalSec` is summed before they are rounded. */
export function createIntervals<Interval extends BaseInterval>(
  steps: readonly ZwoStep[],
  mapPhase: MapPhase<Interval>,
): { intervals: Interval[]; totalSec: number } {
  const mappedSteps = steps.map((step) => ({ step, pattern: mapStep(step, mapPhase) }));
  const totalSec = Math.round(
    sumBy(mappedSteps, ({ step, pattern }) =>
      sumBy(pattern, (interval) => interval.durationSec * step.repeatCount),
    ),
  );
  // Checked before repeats are written out, so that a huge `Repeat` allocates nothing.
  if (totalSec > maxStagesDurationSec) throw new ZwoError({ code: 'workoutTooLong' });

  const intervals = mappedSteps.flatMap(({ step, pattern }) => {
    const fittedPattern = pattern.flatMap((interval) => fitDuration(interval, step));
    return Array.from({ length: step.repeatCount }).flatMap(() => fittedPattern);
  });
  return { intervals, totalSec };
}
