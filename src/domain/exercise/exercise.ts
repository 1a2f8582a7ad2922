import type { LocalizedText } from '../language';

/** In catalog order. IDs are stored in the database and in backups, so they never change. */
export const exerciseIds = [
  'squat',
  'lunge',
  'gluteBridge',
  'wallSit',
  'stepUp',
  'pushUp',
  'pushUpWithRotation',
  'chairDip',
  'crunch',
  'plank',
  'sidePlank',
  'jumpingJack',
  'highKnees',
  'burpee',
  'bicepsCurl',
  'shoulderPress',
  'bentOverRow',
  'romanianDeadlift',
] as const;
export type ExerciseId = (typeof exerciseIds)[number];

export const bodyAreas = ['legs', 'upperBody', 'core', 'cardio'] as const;
export type BodyArea = (typeof bodyAreas)[number];

export type Equipment = 'none' | 'chair' | 'step' | 'dumbbells';

export type Muscle =
  | 'quads'
  | 'glutes'
  | 'hamstrings'
  | 'calves'
  | 'chest'
  | 'shoulders'
  | 'triceps'
  | 'biceps'
  | 'upperBack'
  | 'abs'
  | 'obliques';

export type ExerciseMode = 'reps' | 'time';

export interface Exercise {
  id: ExerciseId;
  name: LocalizedText;
  bodyArea: BodyArea;
  equipment: Equipment;
  muscles: readonly Muscle[];
  defaultMode: ExerciseMode;
  /** Tempo of the demonstration and of counted repetitions; also the basis of set estimates. */
  secondsPerRep: number;
  /** One side is trained for the first half of a set and the other side for the second half. */
  isPerSide: boolean;
  /** A static position, whose personal record is a duration. */
  isHold: boolean;
  involvesJumping: boolean;
}

export interface ExerciseInstructions {
  /** Three to five. For an alternating movement, the last one says how repetitions are counted. */
  steps: readonly LocalizedText[];
  commonMistake: LocalizedText;
  easierVariant: LocalizedText;
}
