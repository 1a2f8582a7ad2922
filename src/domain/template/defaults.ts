import type { BaseInterval, IntervalRole, Stage, StageKind } from './stage';
import type {
  CycleInterval,
  RunInterval,
  StrengthItem,
  TabataDefinition,
  TemplateDefinition,
  TemplateType,
} from './template';
import { getExercise } from '../exercise/catalog';
import type { ExerciseId } from '../exercise/exercise';

export const defaultRepCount = 12;
export const defaultSetDurationSec = 30;
export const defaultRepeatCount = 4;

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

/** What a new interval is for: a role in a group, or the warm-up or cooldown. */
export type IntervalPurpose = IntervalRole | Exclude<StageKind, 'group'>;

export const defaultRunIntervals: Record<IntervalPurpose, RunInterval> = {
  warmup: { role: 'steady', durationSec: 300, speedKmh: 6, inclinePct: 0 },
  work: { role: 'work', durationSec: 60, speedKmh: 12, inclinePct: 0 },
  recovery: { role: 'recovery', durationSec: 60, speedKmh: 6, inclinePct: 0 },
  steady: { role: 'steady', durationSec: 300, speedKmh: 9, inclinePct: 0 },
  cooldown: { role: 'steady', durationSec: 300, speedKmh: 6, inclinePct: 0 },
};

export const defaultCycleIntervals: Record<IntervalPurpose, CycleInterval> = {
  warmup: { role: 'steady', durationSec: 300, effort: 'easy', cadenceRpm: 80 },
  work: { role: 'work', durationSec: 60, effort: 'hard', cadenceRpm: 100 },
  recovery: { role: 'recovery', durationSec: 60, effort: 'easy', cadenceRpm: 80 },
  steady: { role: 'steady', durationSec: 300, effort: 'moderate', cadenceRpm: 90 },
  cooldown: { role: 'steady', durationSec: 300, effort: 'easy', cadenceRpm: 80 },
};

function createDefaultStages<Interval extends BaseInterval>(
  { warmup, work, recovery, cooldown }: Record<IntervalPurpose, Interval>,
  stagesAfterWarmup: Stage<Interval>[] = [],
): Stage<Interval>[] {
  return [
    createStage('warmup', [warmup]),
    ...stagesAfterWarmup,
    createStage('group', [work, recovery], defaultRepeatCount),
    createStage('cooldown', [cooldown]),
  ];
}

/** The content with which the editor of a new template opens. It can be saved unchanged. */
export function createDefaultDefinition(type: TemplateType, name: string): TemplateDefinition {
  switch (type) {
    case 'strength':
      return { type, name, isCircuit: false, items: [createDefaultStrengthItem('squat')] };
    case 'running':
      return { type, name, stages: createDefaultStages(defaultRunIntervals) };
    case 'cycling': {
      const steadyStage = createStage('group', [defaultCycleIntervals.steady]);
      return { type, name, stages: createDefaultStages(defaultCycleIntervals, [steadyStage]) };
    }
    case 'tabata':
      return createDefaultTabata(name);
  }
}
