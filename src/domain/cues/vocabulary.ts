import type { FixedPhraseType } from './cue';
import type { Intensity, SegmentKind } from '../template/segment';
import type { DistanceUnit } from '../units/distance';
import type { WeightUnit } from '../units/weight';

/** The spoken forms of one language. No result contains a digit or a unit symbol. */
export interface Vocabulary {
  fixedPhrases: Record<FixedPhraseType, string>;
  segmentKinds: Record<SegmentKind, string>;
  intensities: Record<Intensity, string>;
  /** False if its speed or incline alone identifies a work or steady interval. */
  namesTreadmillInterval: boolean;
  formatNext(title: string): string;
  formatUpcomingExercise(title: string): string;
  formatCount(count: number): string;
  formatReps(repCount: number): string;
  formatDuration(durationSec: number): string;
  formatRest(durationSec: number): string;
  formatRepeat(unit: 'set' | 'round', ordinal: number | 'last'): string;
  formatSpeed(speed: number, unit: DistanceUnit): string;
  formatIncline(inclinePct: number): string;
  formatCadence(cadenceRpm: number): string;
  formatWeight(weight: number, unit: WeightUnit): string;
}

/** The non-zero minutes and seconds of a duration. */
export function listDurationParts(
  durationSec: number,
): { unit: 'minute' | 'second'; count: number }[] {
  const parts = [
    { unit: 'minute', count: Math.floor(durationSec / 60) },
    { unit: 'second', count: durationSec % 60 },
  ] as const;
  return parts.filter((part) => part.count > 0);
}
