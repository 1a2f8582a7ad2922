import type { Intensity, Segment } from './segment';
import { sumBy } from '../units/numbers';

export type ProfileSegment = Pick<Segment, 'durationSec' | 'intensity' | 'speedKmh'>;

export interface ProfileBar {
  /** The first segment that the bar represents. */
  segmentIndex: number;
  durationSec: number;
  intensity: Intensity;
  /** From 0 to 1. */
  heightFraction: number;
}

const minHeightFraction = 0.25;
const constantSpeedHeightFraction = 0.6;

const heightFractionByIntensity: Record<Intensity, number> = {
  rest: minHeightFraction,
  easy: 0.4,
  moderate: 0.62,
  hard: 0.86,
  sprint: 1,
};

function createBars(segments: readonly ProfileSegment[]): ProfileBar[] {
  const speedsKmh = segments.map((segment) => segment.speedKmh ?? 0);
  const minSpeedKmh = Math.min(...speedsKmh);
  const maxSpeedKmh = Math.max(...speedsKmh);

  function getHeightFraction({ speedKmh, intensity }: ProfileSegment): number {
    if (speedKmh === null) return heightFractionByIntensity[intensity];
    if (minSpeedKmh === maxSpeedKmh) return constantSpeedHeightFraction;
    return Math.max(minHeightFraction, speedKmh / maxSpeedKmh);
  }

  return segments.map((segment, segmentIndex) => ({
    segmentIndex,
    durationSec: segment.durationSec,
    intensity: segment.intensity,
    heightFraction: getHeightFraction(segment),
  }));
}

/** Merges `bars` into one that looks like the longest of them. */
function mergeBars(bars: readonly ProfileBar[]): ProfileBar {
  const longestBar = bars.reduce((longest, bar) =>
    bar.durationSec > longest.durationSec ? bar : longest,
  );
  return {
    ...longestBar,
    segmentIndex: Math.min(...bars.map((bar) => bar.segmentIndex)),
    durationSec: sumBy(bars, (bar) => bar.durationSec),
  };
}

/** Reduces `bars` to one high and one low bar. An average would flatten intervals to a block. */
function reduceToHighAndLow(bars: readonly ProfileBar[]): ProfileBar[] {
  const heights = bars.map((bar) => bar.heightFraction);
  const threshold = (Math.min(...heights) + Math.max(...heights)) / 2;
  return [
    bars.filter((bar) => bar.heightFraction > threshold),
    bars.filter((bar) => bar.heightFraction <= threshold),
  ]
    .filter((partition) => partition.length > 0)
    .map(mergeBars)
    .sort((first, second) => first.segmentIndex - second.segmentIndex);
}

/** One bar per segment, or a downsampled profile of the same duration above `maxBarCount`. */
export function getProfileBars(
  segments: readonly ProfileSegment[],
  maxBarCount: number,
): ProfileBar[] {
  const bars = createBars(segments);
  if (bars.length <= maxBarCount) return bars;
  // An even size keeps work and rest pairs together, so that the reduced bars still alternate.
  const chunkSize = 2 * Math.ceil(bars.length / 2 / Math.floor(maxBarCount / 2));
  return Array.from({ length: Math.ceil(bars.length / chunkSize) }, (_, chunkIndex) =>
    bars.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  ).flatMap(reduceToHighAndLow);
}
