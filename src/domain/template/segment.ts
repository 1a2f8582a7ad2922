import { efforts } from './template';
import type { ExerciseId } from '../exercise/exercise';
import { getDistanceKm } from '../units/distance';
import { sumBy } from '../units/numbers';

export const segmentKinds = ['work', 'rest', 'warmup', 'steady', 'recovery', 'cooldown'] as const;
export type SegmentKind = (typeof segmentKinds)[number];

export const intensities = ['rest', ...efforts] as const;
export type Intensity = (typeof intensities)[number];

/** A zero-based position in a sequence, such as the second of three sets. */
export interface SequencePosition {
  index: number;
  count: number;
}

/** One step of a workout. A target that does not apply to the workout type is null. */
export interface Segment {
  kind: SegmentKind;
  /** For cycling, this is the interval's effort. */
  intensity: Intensity;
  /**
   * The template item that the segment comes from: a strength item, an interval counted across
   * all stages, or a Tabata exercise (0 without exercises). A rest belongs to the preceding item.
   */
  itemIndex: number;
  /** Exact for a timed segment; an estimate for a repetition set. */
  durationSec: number;
  /** Non-null only for a repetition set. */
  repCount: number | null;
  /** The strength set or Tabata set. */
  set: SequencePosition | null;
  /** The Tabata round, or the repeat of a running or cycling group that repeats. */
  round: SequencePosition | null;
  exerciseId: ExerciseId | null;
  weightKg: number | null;
  speedKmh: number | null;
  inclinePct: number | null;
  cadenceRpm: number | null;
}

export interface TimelineTotals {
  durationSec: number;
  /** True if `durationSec` includes the estimate of a repetition set. */
  isApproximate: boolean;
  /** Null unless the segments have speeds. */
  distanceKm: number | null;
}

export function getTimelineTotals(segments: readonly Segment[]): TimelineTotals {
  const distanceKm = sumBy(segments, ({ speedKmh, durationSec }) =>
    getDistanceKm(speedKmh ?? 0, durationSec),
  );
  return {
    durationSec: sumBy(segments, (segment) => segment.durationSec),
    isApproximate: segments.some((segment) => segment.repCount !== null),
    distanceKm: distanceKm > 0 ? distanceKm : null,
  };
}
