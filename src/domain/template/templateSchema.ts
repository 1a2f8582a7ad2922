import { z } from 'zod';

import { maxStagesDurationSec, templateLimits as limits } from './limits';
import {
  getStagesDurationSec,
  intervalRoles,
  stageKinds,
  type BaseInterval,
  type Stage,
} from './stage';
import { efforts, type StrengthItem, type TemplateDefinition } from './template';
import { isValidTemplateName } from './templateName';
import { exerciseIds } from '../exercise/exercise';
import type { NumberRange } from '../units/numbers';
import { weightRanges } from '../units/weight';

// `abort` stops the checks of the enclosing list, which would otherwise expand an out-of-range
// repeatCount from an imported file.
function createNumberSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min, { abort: true }).max(max, { abort: true });
}

function createIntegerSchema(range: NumberRange): z.ZodNumber {
  return createNumberSchema(range).int();
}

function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  { min, max }: NumberRange,
): z.ZodType<Item[]> {
  return z.array(itemSchema).min(min).max(max, { abort: true });
}

function hasValidShape({ kind, repeatCount, intervals }: Stage): boolean {
  const hasActiveInterval = intervals.some((interval) => interval.role !== 'recovery');
  return hasActiveInterval && (kind === 'group' || (repeatCount === 1 && intervals.length === 1));
}

function hasValidOrder(stages: readonly Stage[]): boolean {
  return (
    stages.some((stage) => stage.kind === 'group') &&
    stages.slice(1).every((stage) => stage.kind !== 'warmup') &&
    stages.slice(0, -1).every((stage) => stage.kind !== 'cooldown')
  );
}

function createStagesSchema<Interval extends BaseInterval>(
  intervalSchema: z.ZodType<Interval>,
): z.ZodType<Stage<Interval>[]> {
  const stageSchema = z
    .object({
      kind: z.enum(stageKinds),
      repeatCount: createIntegerSchema(limits.repeatCount),
      skipLastRecovery: z.boolean(),
      intervals: createListSchema(intervalSchema, limits.intervalsPerGroup),
    })
    .refine(hasValidShape, {
      error: 'a stage needs a non-recovery interval; only a group repeats or has several intervals',
    });
  return createListSchema(stageSchema, limits.itemCount)
    .refine(hasValidOrder, {
      error: 'stages must be an optional warmup, at least one group and an optional cooldown',
    })
    .refine((stages) => getStagesDurationSec(stages) <= maxStagesDurationSec, {
      error: `total duration exceeds ${maxStagesDurationSec} s`,
    });
}

const name = z
  .string()
  .trim()
  .refine(isValidTemplateName, {
    error: `name must have ${limits.nameLength.min} to ${limits.nameLength.max} code points`,
  });
const durationSec = createIntegerSchema(limits.durationSec);
const restSec = createIntegerSchema(limits.restSec);
const setCount = createIntegerSchema(limits.setCount);
const exerciseId = z.enum(exerciseIds);
const role = z.enum(intervalRoles);

const baseStrengthItemSchema = z.object({
  exerciseId,
  setCount,
  restSec,
  weightKg: z.number().positive().max(weightRanges.kg.max).nullable(),
});

const strengthItemSchema: z.ZodType<StrengthItem> = z.discriminatedUnion('mode', [
  baseStrengthItemSchema.extend({
    mode: z.literal('reps'),
    repCount: createIntegerSchema(limits.repCount),
  }),
  baseStrengthItemSchema.extend({ mode: z.literal('time'), durationSec }),
]);

const runIntervalSchema = z.object({
  role,
  durationSec,
  speedKmh: createNumberSchema(limits.speedKmh),
  inclinePct: createNumberSchema(limits.inclinePct),
});

const cycleIntervalSchema = z.object({
  role,
  durationSec,
  effort: z.enum(efforts),
  cadenceRpm: createIntegerSchema(limits.cadenceRpm).nullable(),
});

/** The storage rules of every template, shared by the editors, the library, import and restore. */
export const templateDefinitionSchema: z.ZodType<TemplateDefinition> = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('strength'),
      name,
      isCircuit: z.boolean(),
      items: createListSchema(strengthItemSchema, limits.itemCount),
    }),
    z.object({ type: z.literal('running'), name, stages: createStagesSchema(runIntervalSchema) }),
    z.object({ type: z.literal('cycling'), name, stages: createStagesSchema(cycleIntervalSchema) }),
    z.object({
      type: z.literal('tabata'),
      name,
      workSec: durationSec,
      restSec,
      roundCount: createIntegerSchema(limits.roundCount),
      setCount,
      setRestSec: restSec,
      exerciseIds: z.array(exerciseId).max(limits.itemCount.max),
    }),
  ],
);
