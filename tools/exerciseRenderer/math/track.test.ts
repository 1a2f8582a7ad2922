import { createRange } from './array';
import { createTrack } from './track';

const getValue = createTrack([0.1, 0], [0.2, 95], [0.6, 100], [0.9, 40]);

test('passes through every keyframe', () => {
  expect([0.1, 0.2, 0.6, 0.9].map(getValue)).toEqual([0, 95, 100, 40]);
});

test('holds the first and last values outside the keyframes', () => {
  expect([0, 1].map(getValue)).toEqual([0, 40]);
});

test('does not overshoot after a steep rise', () => {
  const values = createRange(100).map((stepIndex) => getValue(stepIndex / 100));

  expect(Math.max(...values)).toBe(100);
});
