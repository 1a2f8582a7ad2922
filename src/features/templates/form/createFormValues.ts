import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import {
  createDefaultStrengthItem,
  defaultCycleIntervals,
  defaultRepCount,
  defaultRunIntervals,
  defaultSetDurationSec,
  type IntervalPurpose,
} from '@/domain/template/defaults';
import type { BaseInterval, Stage, StageKind } from '@/domain/template/stage';
import type {
  CycleInterval,
  RunInterval,
  StrengthItem,
  TemplateDefinition,
} from '@/domain/template/template';

import type {
  CycleIntervalValues,
  ExerciseValues,
  FormValues,
  IntervalValues,
  RunIntervalValues,
  StagesValues,
  StrengthItemValues,
} from './formValues';
import { createItemKey } from './keyedItems';

export function createExerciseValues(exerciseId: ExerciseId): ExerciseValues {
  return { key: createItemKey(), exerciseId };
}

function createStrengthItemValues(item: StrengthItem): StrengthItemValues {
  const usesDumbbells = getExercise(item.exerciseId).equipment === 'dumbbells';
  return {
    key: createItemKey(),
    repCount: defaultRepCount,
    durationSec: defaultSetDurationSec,
    ...item,
    weightKg: item.weightKg ?? (usesDumbbells ? '' : null),
  };
}

export function createDefaultItemValues(exerciseId: ExerciseId): StrengthItemValues {
  return createStrengthItemValues(createDefaultStrengthItem(exerciseId));
}

function createRunIntervalValues(interval: RunInterval): RunIntervalValues {
  return { ...interval, key: createItemKey(), type: 'running' };
}

function createCycleIntervalValues(interval: CycleInterval): CycleIntervalValues {
  const cadenceRpm = interval.cadenceRpm ?? '';
  return { ...interval, key: createItemKey(), type: 'cycling', cadenceRpm };
}

export function createDefaultIntervalValues(
  type: IntervalValues['type'],
  purpose: IntervalPurpose,
): IntervalValues {
  return type === 'running'
    ? createRunIntervalValues(defaultRunIntervals[purpose])
    : createCycleIntervalValues(defaultCycleIntervals[purpose]);
}

function createStagesValues<Interval extends BaseInterval, Values extends IntervalValues>(
  { type, name, stages }: { type: Values['type']; name: string; stages: Stage<Interval>[] },
  createIntervalValues: (interval: Interval) => Values,
): StagesValues<Values> {
  function createOuterStageValues(kind: StageKind): Values | null {
    const interval = stages.find((stage) => stage.kind === kind)?.intervals[0];
    return interval === undefined ? null : createIntervalValues(interval);
  }

  return {
    type,
    name,
    warmup: createOuterStageValues('warmup'),
    groups: stages
      .filter((stage) => stage.kind === 'group')
      .map(({ repeatCount, skipLastRecovery, intervals }) => ({
        key: createItemKey(),
        repeatCount,
        skipLastRecovery,
        intervals: intervals.map(createIntervalValues),
      })),
    cooldown: createOuterStageValues('cooldown'),
  };
}

export function createFormValues(definition: TemplateDefinition): FormValues {
  switch (definition.type) {
    case 'strength':
      return { ...definition, items: definition.items.map(createStrengthItemValues) };
    case 'running':
      return createStagesValues(definition, createRunIntervalValues);
    case 'cycling':
      return createStagesValues(definition, createCycleIntervalValues);
    case 'tabata': {
      const { exerciseIds, ...fields } = definition;
      return { ...fields, exercises: exerciseIds.map(createExerciseValues) };
    }
  }
}
