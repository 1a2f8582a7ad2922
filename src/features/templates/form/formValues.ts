import type { SetStateAction } from 'react';

import type { ExerciseId, ExerciseMode } from '@/domain/exercise/exercise';
import type { IntervalRole } from '@/domain/template/stage';
import type { Effort } from '@/domain/template/template';
import type { SpeedInput } from '@/domain/units/speedInput';

import type { DurationInput, NumberInput } from './inputs';
import type { KeyedItem } from './keyedItems';

export interface ExerciseValues extends KeyedItem {
  exerciseId: ExerciseId;
}

/** Holds the amounts of both modes, so that switching back restores what was typed. */
export interface StrengthItemValues extends ExerciseValues {
  mode: ExerciseMode;
  repCount: NumberInput;
  durationSec: NumberInput;
  setCount: NumberInput;
  restSec: NumberInput;
  /** Null while the item has no weight field. */
  weightKg: NumberInput | null;
}

export interface StrengthValues {
  type: 'strength';
  name: string;
  isCircuit: boolean;
  items: StrengthItemValues[];
}

interface BaseIntervalValues extends KeyedItem {
  role: IntervalRole;
  durationSec: DurationInput;
}

export interface RunIntervalValues extends BaseIntervalValues {
  type: 'running';
  speedKmh: SpeedInput;
  inclinePct: NumberInput;
}

export interface CycleIntervalValues extends BaseIntervalValues {
  type: 'cycling';
  effort: Effort;
  cadenceRpm: NumberInput;
}

export type IntervalValues = RunIntervalValues | CycleIntervalValues;

export interface GroupValues<Interval extends IntervalValues = IntervalValues> extends KeyedItem {
  repeatCount: NumberInput;
  skipLastRecovery: boolean;
  intervals: Interval[];
}

/** Only `groups` can be reordered, so the warm-up and cooldown are not part of that list. */
export interface StagesValues<Interval extends IntervalValues = IntervalValues> {
  type: Interval['type'];
  name: string;
  warmup: Interval | null;
  groups: GroupValues<Interval>[];
  cooldown: Interval | null;
}

export interface TabataValues {
  type: 'tabata';
  name: string;
  workSec: NumberInput;
  restSec: NumberInput;
  roundCount: NumberInput;
  setCount: NumberInput;
  setRestSec: NumberInput;
  exercises: ExerciseValues[];
}

export type FormValues =
  | StrengthValues
  | StagesValues<RunIntervalValues>
  | StagesValues<CycleIntervalValues>
  | TabataValues;

/** Formik's `setFieldValue`, typed for the fields of `Values`. Its identity never changes. */
export type SetField<Values> = <Name extends keyof Values & string>(
  name: Name,
  value: SetStateAction<Values[Name]>,
) => void;
