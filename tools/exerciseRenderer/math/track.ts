import { getElement } from './array';

export type Keyframe = [time: number, value: number];
export type Track = (time: number) => number;

function getSecant([startTime, startValue]: Keyframe, [endTime, endValue]: Keyframe): number {
  return (endValue - startValue) / (endTime - startTime);
}

function createHermiteCurve(keyframes: readonly Keyframe[], slopes: readonly number[]): Track {
  return (time) => {
    const endIndex = keyframes.findIndex(([keyTime]) => keyTime > time);
    if (endIndex === 0) return getElement(keyframes, 0)[1];
    if (endIndex === -1) return getElement(keyframes, keyframes.length - 1)[1];

    const [startTime, startValue] = getElement(keyframes, endIndex - 1);
    const [endTime, endValue] = getElement(keyframes, endIndex);
    const span = endTime - startTime;
    const fraction = (time - startTime) / span;
    const remainder = 1 - fraction;
    return (
      startValue +
      (endValue - startValue) * fraction ** 2 * (3 - 2 * fraction) +
      getElement(slopes, endIndex - 1) * span * fraction * remainder ** 2 -
      getElement(slopes, endIndex) * span * fraction ** 2 * remainder
    );
  };
}

/**
 * Interpolates motion with a monotone cubic. It comes to rest at both ends and at every extreme,
 * so a joint never overshoots a keyframe into the floor or out of a limb's reach.
 */
export function createTrack(...keyframes: Keyframe[]): Track {
  const slopes = keyframes.map((keyframe, index) => {
    const [previous, next] = [keyframes[index - 1], keyframes[index + 1]];
    if (!previous || !next) return 0;
    const [before, after] = [getSecant(previous, keyframe), getSecant(keyframe, next)];
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return createHermiteCurve(keyframes, slopes);
}

/** Interpolates an outline with a Catmull-Rom spline, which keeps its slope at both ends. */
export function createSpline(keyframes: readonly Keyframe[]): Track {
  const slopes = keyframes.map((keyframe, index) =>
    getSecant(keyframes[index - 1] ?? keyframe, keyframes[index + 1] ?? keyframe),
  );
  return createHermiteCurve(keyframes, slopes);
}
