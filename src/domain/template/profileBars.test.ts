import { compileTimeline } from './compileTimeline';
import { createDefaultTabata } from './defaults';
import { getProfileBars } from './profileBars';
import { sumBy } from '../units/numbers';

const longTabata = compileTimeline({
  ...createDefaultTabata('Test'),
  roundCount: 30,
  setCount: 20,
});

test('the height of a running bar is proportional to its speed', () => {
  const segments = [6, 12].map((speedKmh) => ({
    speedKmh,
    durationSec: 60,
    intensity: 'hard' as const,
  }));

  expect(getProfileBars(segments, 60).map((bar) => bar.heightFraction)).toEqual([0.5, 1]);
});

test('1,199 segments are reduced to maxBarCount', () => {
  expect(getProfileBars(longTabata, 60)).toHaveLength(60);
});

test('downsampling keeps the total duration', () => {
  expect(sumBy(getProfileBars(longTabata, 60), (bar) => bar.durationSec)).toBe(
    sumBy(longTabata, (segment) => segment.durationSec),
  );
});

test('downsampling keeps work and rest alternating', () => {
  const intensities = getProfileBars(longTabata, 4).map((bar) => bar.intensity);

  expect(intensities).toEqual(['sprint', 'rest', 'sprint', 'rest']);
});
