import type { Settings } from '@/domain/settings/settings';
import { createStage } from '@/domain/template/defaults';
import { templateLimits as limits } from '@/domain/template/limits';
import type { BaseInterval, Stage } from '@/domain/template/stage';
import type {
  CycleInterval,
  RunInterval,
  StrengthItem,
  TabataDefinition,
  TemplateDefinition,
} from '@/domain/template/template';
import type { DistanceUnit } from '@/domain/units/distance';
import { parseSpeedInput } from '@/domain/units/speedInput';
import type { WeightUnit } from '@/domain/units/weight';

import type {
  CycleIntervalValues,
  FormValues,
  IntervalValues,
  RunIntervalValues,
  StagesValues,
  StrengthItemValues,
  TabataValues,
} from './formValues';
import {
  parseCadenceInput,
  parseDurationInput,
  parseInclineInput,
  parseIntegerInput,
  parseWeightInput,
} from './inputs';

export type DisplayedUnits = Pick<Settings, 'distanceUnit' | 'weightUnit'>;

export function parseStrengthItem(item: StrengthItemValues, unit: WeightUnit): StrengthItem {
  const { exerciseId, mode } = item;
  const fields = {
    exerciseId,
    setCount: parseIntegerInput(item.setCount, limits.setCount),
    restSec: parseIntegerInput(item.restSec, limits.restSec),
    weightKg: item.weightKg === null ? null : parseWeightInput(item.weightKg, unit),
  };
  return mode === 'reps'
    ? { ...fields, mode, repCount: parseIntegerInput(item.repCount, limits.repCount) }
    : { ...fields, mode, durationSec: parseIntegerInput(item.durationSec, limits.durationSec) };
}

export function parseRunInterval(interval: RunIntervalValues, unit: DistanceUnit): RunInterval {
  return {
    role: interval.role,
    durationSec: parseDurationInput(interval.durationSec),
    speedKmh: parseSpeedInput(interval.speedKmh, unit),
    inclinePct: parseInclineInput(interval.inclinePct),
  };
}

export function parseCycleInterval(interval: CycleIntervalValues): CycleInterval {
  return {
    role: interval.role,
    durationSec: parseDurationInput(interval.durationSec),
    effort: interval.effort,
    cadenceRpm: parseCadenceInput(interval.cadenceRpm),
  };
}

function parseStages<Values extends IntervalValues, Interval extends BaseInterval>(
  { warmup, groups, cooldown }: StagesValues<Values>,
  parseInterval: (interval: Values) => Interval,
): Stage<Interval>[] {
  const groupStages = groups.map<Stage<Interval>>((group) => ({
    kind: 'group',
    repeatCount: parseIntegerInput(group.repeatCount, limits.repeatCount),
    skipLastRecovery: group.skipLastRecovery,
    intervals: group.intervals.map(parseInterval),
  }));
  return [
    ...(warmup === null ? [] : [createStage('warmup', [parseInterval(warmup)])]),
    ...groupStages,
    ...(cooldown === null ? [] : [createStage('cooldown', [parseInterval(cooldown)])]),
  ];
}

export function parseTabata(values: TabataValues): TabataDefinition {
  return {
    type: 'tabata',
    name: values.name,
    workSec: parseIntegerInput(values.workSec, limits.durationSec),
    restSec: parseIntegerInput(values.restSec, limits.restSec),
    roundCount: parseIntegerInput(values.roundCount, limits.roundCount),
    setCount: parseIntegerInput(values.setCount, limits.setCount),
    setRestSec: parseIntegerInput(values.setRestSec, limits.restSec),
    exerciseIds: values.exercises.map((exercise) => exercise.exerciseId),
  };
}

/** The result is not validated: every field with invalid text is NaN. */
export function parseFormValues(values: FormValues, units: DisplayedUnits): TemplateDefinition {
  const { type, name } = values;
  switch (type) {
    case 'strength': {
      const items = values.items.map((item) => parseStrengthItem(item, units.weightUnit));
      return { type, name, isCircuit: values.isCircuit, items };
    }
    case 'running': {
      const stages = parseStages(values, (interval) =>
        parseRunInterval(interval, units.distanceUnit),
      );
      return { type, name, stages };
    }
    case 'cycling':
      return { type, name, stages: parseStages(values, parseCycleInterval) };
    case 'tabata':
      return parseTabata(values);
  }
}
