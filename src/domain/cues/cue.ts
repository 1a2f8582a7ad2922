import type { ExerciseId } from '../exercise/exercise';
import type { Intensity, SegmentKind, SequencePosition } from '../template/segment';

export type SpokenTarget =
  | { type: 'speed'; speedKmh: number }
  | { type: 'incline'; inclinePct: number }
  | { type: 'cadence'; cadenceRpm: number }
  | { type: 'weight'; weightKg: number }
  | { type: 'effort'; intensity: Intensity };

/** Identifies a segment in a few words: its exercise or kind, and at most one target. */
export interface SegmentTitle {
  kind: SegmentKind;
  exerciseId: ExerciseId | null;
  target: SpokenTarget | null;
}

export type FixedPhraseType = 'start' | 'go' | 'switchSides' | 'halfway' | 'finish';

/** One sentence of an utterance, independent of language and units. */
export type Phrase =
  | SpokenTarget
  | { type: FixedPhraseType }
  | { type: 'title' | 'next' | 'upcomingExercise'; title: SegmentTitle }
  | { type: 'count'; count: number }
  | { type: 'reps'; repCount: number }
  | { type: 'duration'; durationSec: number }
  | { type: 'rest'; durationSec: number | null }
  | { type: 'set' | 'round'; position: SequencePosition };

export type CueKind =
  | 'start'
  | 'workOpening'
  | 'restOpening'
  | 'next'
  | 'countdown'
  | 'repCount'
  | 'switchSides'
  | 'halfway'
  | 'finish';

export interface Cue {
  kind: CueKind;
  dueAtMs: number;
  phrases: Phrase[];
}

/** A cue that is overdue by more than this is discarded. */
export const maxCueLatenessMs = 1000;

export function includesNextPhrase(cue: Cue): boolean {
  return cue.phrases.some((phrase) => phrase.type === 'next');
}
