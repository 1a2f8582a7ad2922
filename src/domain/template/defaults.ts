import type { BaseInterval, Stage, StageKind } from './stage';
import type { StrengthItem, TabataDefinition } from './template';
import { getExercise } from '../exercise/catalog';
import type { ExerciseId } from '../exercise/exercise';

export const defaultRepCount = 12;
export const defaultSetDurationSec = 30;

export function createDefaultStrengthItem(exerciseId: ExerciseId): StrengthItem {
  const fields = { exerciseId, setCount: 3, restSec: 60, weightKg: null };
  return getExercise(exerciseId).defaultMode === 'reps'
    ? { ...fields, mode: 'reps', repCount: defaultRepCount }
    : { ...fields, mode: 'time', durationSec: defaultSetDurationSec };
}

export function createDefaultTabata(name: string): TabataDefinition {
  return {
    type: 'tabata',
    name,
    workSec: 20,
    restSec: 10,
    roundCount: 8,
    setCount: 1,
    setRestSec: 60,
    exerciseIds: [],
  };
}

export function createStage<Interval extends BaseInterval>(
  kind: StageKind,
  intervals: Interval[],
  repeatCount: number = 1,
): Stage<Interval> {
  return { kind, repeatCount, skipLastRecovery: false, intervals };
}
