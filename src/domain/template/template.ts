import type { BaseInterval, Stage } from './stage';
import type { ExerciseId } from '../exercise/exercise';

export const templateTypes = ['strength', 'running', 'cycling', 'tabata'] as const;
export type TemplateType = (typeof templateTypes)[number];

export const efforts = ['easy', 'moderate', 'hard', 'sprint'] as const;
export type Effort = (typeof efforts)[number];

export type StrengthItem = {
  exerciseId: ExerciseId;
  setCount: number;
  restSec: number;
  /** Per dumbbell. */
  weightKg: number | null;
} & ({ mode: 'reps'; repCount: number } | { mode: 'time'; durationSec: number });

export interface RunInterval extends BaseInterval {
  speedKmh: number;
  inclinePct: number;
}

export interface CycleInterval extends BaseInterval {
  effort: Effort;
  cadenceRpm: number | null;
}

export interface StrengthDefinition {
  type: 'strength';
  name: string;
  /** Plays one set of each item in turn instead of all sets of one item. */
  isCircuit: boolean;
  items: StrengthItem[];
}

export interface RunningDefinition {
  type: 'running';
  name: string;
  stages: Stage<RunInterval>[];
}

export interface CyclingDefinition {
  type: 'cycling';
  name: string;
  stages: Stage<CycleInterval>[];
}

export interface TabataDefinition {
  type: 'tabata';
  name: string;
  workSec: number;
  restSec: number;
  roundCount: number;
  setCount: number;
  setRestSec: number;
  /** Rotate through the rounds; empty for a plain timer. */
  exerciseIds: ExerciseId[];
}

/** The content of a workout, whether it is stored, being edited or part of the library. */
export type TemplateDefinition =
  StrengthDefinition | RunningDefinition | CyclingDefinition | TabataDefinition;

/** A stored template. Timestamps are epoch milliseconds. */
export interface Template {
  id: string;
  definition: TemplateDefinition;
  createdAt: number;
  updatedAt: number;
  isDeleted: boolean;
  /** The program enrollment that created the template. */
  enrollmentId: string | null;
}

/** The distinct exercises of `definition` in order of first use. */
export function listExerciseIds(definition: TemplateDefinition): ExerciseId[] {
  switch (definition.type) {
    case 'strength':
      return [...new Set(definition.items.map((item) => item.exerciseId))];
    case 'tabata':
      return [...new Set(definition.exerciseIds)];
    case 'running':
    case 'cycling':
      return [];
  }
}
