const DEGREES_PER_RADIAN = 180 / Math.PI;
const BISECTION_STEP_COUNT = 40;

export function toRadians(degrees: number): number {
  return degrees / DEGREES_PER_RADIAN;
}

export function toDegrees(radians: number): number {
  return radians * DEGREES_PER_RADIAN;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Returns 0 at `zeroEdge` and 1 at `oneEdge`. Either edge may be the larger one. */
export function smoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Quadratic smooth minimum. It equals `Math.min` once the inputs differ by `radius` or more. */
export function smoothMin(first: number, second: number, radius: number): number {
  const overlap = radius - Math.abs(first - second);
  const minimum = first < second ? first : second;
  return overlap > 0 ? minimum - (overlap * overlap) / (4 * radius) : minimum;
}

export function smoothMax(first: number, second: number, radius: number): number {
  return -smoothMin(-first, -second, radius);
}

/** Finds by bisection the argument in `low..high` for which `getError` returns 0. */
export function findRoot(getError: (value: number) => number, low: number, high: number): number {
  const lowSign = Math.sign(getError(low));
  if (lowSign === Math.sign(getError(high))) {
    throw new RangeError(`getError has the same sign at low ${low} and high ${high}`);
  }
  let [start, end] = [low, high];
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex++) {
    const middle = (start + end) / 2;
    if (Math.sign(getError(middle)) === lowSign) start = middle;
    else end = middle;
  }
  return (start + end) / 2;
}
