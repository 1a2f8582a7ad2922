import type { RunIntervalContent } from './workoutContent';
import type { ExerciseId } from '../exercise/exercise';
import { createStage } from '../template/defaults';
import type { BaseInterval, Stage, StageKind } from '../template/stage';
import type { CycleInterval, StrengthDefinition, StrengthItem } from '../template/template';

type ExerciseTarget = { exerciseId: ExerciseId } & ({ repCount: number } | { durationSec: number });

interface StrengthFormat {
  isCircuit: boolean;
  setCount: number;
  restSec: number;
}

/** Bundled workouts prescribe no weight, because they cannot know the user's dumbbells. */
export function createStrengthContent(
  { isCircuit, setCount, restSec }: StrengthFormat,
  targets: readonly ExerciseTarget[],
): Omit<StrengthDefinition, 'name'> {
  const fields = { setCount, restSec, weightKg: null };
  const items = targets.map((target): StrengthItem =>
    'repCount' in target
      ? { ...fields, ...target, mode: 'reps' }
      : { ...fields, ...target, mode: 'time' },
  );
  return { type: 'strength', isCircuit, items };
}

/** A group whose recovery plays only between the repeats. */
export function createRepeats<Interval extends BaseInterval>(
  repeatCount: number,
  intervals: Interval[],
): Stage<Interval> {
  return { ...createStage('group', intervals, repeatCount), skipLastRecovery: true };
}

export function createWalkStage(kind: StageKind, durationSec: number): Stage<RunIntervalContent> {
  return createStage(kind, [{ role: 'steady', durationSec, speed: 'walk', inclinePct: 0 }]);
}

export function createEasyRideStage(kind: StageKind, durationSec: number): Stage<CycleInterval> {
  return createStage(kind, [{ role: 'steady', durationSec, effort: 'easy', cadenceRpm: 80 }]);
}
