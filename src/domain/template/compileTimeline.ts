import type { Intensity, Segment, SegmentKind } from './segment';
import { expandStages, type BaseInterval, type Stage } from './stage';
import type {
  StrengthDefinition,
  StrengthItem,
  TabataDefinition,
  TemplateDefinition,
} from './template';
import { getExercise } from '../exercise/catalog';

export const defaultIntensityByKind: Record<SegmentKind, Intensity> = {
  work: 'hard',
  steady: 'moderate',
  warmup: 'easy',
  cooldown: 'easy',
  recovery: 'rest',
  rest: 'rest',
};

function createSegment(
  fields: Pick<Segment, 'kind' | 'itemIndex' | 'durationSec'> & Partial<Segment>,
): Segment {
  return {
    intensity: defaultIntensityByKind[fields.kind],
    repCount: null,
    set: null,
    round: null,
    exerciseId: null,
    weightKg: null,
    speedKmh: null,
    inclinePct: null,
    cadenceRpm: null,
    ...fields,
  };
}

interface WorkWithRest {
  work: Segment;
  restSec: number;
}

/** A rest follows every work segment except the last; a rest of 0 s creates no segment. */
function interleaveRests(steps: readonly WorkWithRest[]): Segment[] {
  return steps.flatMap(({ work, restSec }, index) => {
    if (restSec === 0 || index === steps.length - 1) return [work];
    const { itemIndex, set, round } = work;
    return [work, createSegment({ kind: 'rest', durationSec: restSec, itemIndex, set, round })];
  });
}

function createStrengthSet(item: StrengthItem, itemIndex: number, setIndex: number): Segment {
  const { exerciseId, weightKg } = item;
  return createSegment({
    kind: 'work',
    itemIndex,
    durationSec:
      item.mode === 'time'
        ? item.durationSec
        : Math.round(item.repCount * getExercise(exerciseId).secondsPerRep),
    repCount: item.mode === 'reps' ? item.repCount : null,
    set: { index: setIndex, count: item.setCount },
    exerciseId,
    weightKg,
  });
}

function compileStrength({ items, isCircuit }: StrengthDefinition): Segment[] {
  const steps = items.flatMap((item, itemIndex) =>
    Array.from({ length: item.setCount }, (_, setIndex) => ({
      setIndex,
      work: createStrengthSet(item, itemIndex, setIndex),
      restSec: item.restSec,
    })),
  );
  if (isCircuit) {
    steps.sort(
      (first, second) =>
        first.setIndex - second.setIndex || first.work.itemIndex - second.work.itemIndex,
    );
  }
  return interleaveRests(steps);
}

function compileTabata(tabata: TabataDefinition): Segment[] {
  const { roundCount, setCount, exerciseIds } = tabata;
  const steps = Array.from({ length: setCount * roundCount }, (_, stepIndex) => {
    const roundIndex = stepIndex % roundCount;
    // The rotation continues across sets, so that exercises beyond roundCount also play.
    const itemIndex = exerciseIds.length === 0 ? 0 : stepIndex % exerciseIds.length;
    const work = createSegment({
      kind: 'work',
      intensity: 'sprint',
      itemIndex,
      durationSec: tabata.workSec,
      set: { index: Math.floor(stepIndex / roundCount), count: setCount },
      round: { index: roundIndex, count: roundCount },
      exerciseId: exerciseIds[itemIndex] ?? null,
    });
    const isLastRound = roundIndex === roundCount - 1;
    return { work, restSec: tabata.restSec + (isLastRound ? tabata.setRestSec : 0) };
  });
  return interleaveRests(steps);
}

function compileStages<Interval extends BaseInterval>(
  stages: readonly Stage<Interval>[],
  getTargets: (interval: Interval) => Partial<Segment>,
): Segment[] {
  return expandStages(stages).map(({ stage, interval, itemIndex, repeatIndex }) =>
    createSegment({
      kind: stage.kind === 'group' ? interval.role : stage.kind,
      itemIndex,
      durationSec: interval.durationSec,
      round: stage.repeatCount > 1 ? { index: repeatIndex, count: stage.repeatCount } : null,
      ...getTargets(interval),
    }),
  );
}

/** Flattens any template type to the list from which the player, totals and charts derive. */
export function compileTimeline(definition: TemplateDefinition): Segment[] {
  switch (definition.type) {
    case 'strength':
      return compileStrength(definition);
    case 'tabata':
      return compileTabata(definition);
    case 'running':
      return compileStages(definition.stages, ({ speedKmh, inclinePct }) => ({
        speedKmh,
        inclinePct,
      }));
    case 'cycling':
      return compileStages(definition.stages, ({ effort, cadenceRpm }) => ({
        intensity: effort,
        cadenceRpm,
      }));
  }
}
