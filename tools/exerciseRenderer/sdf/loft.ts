import { transformShape, type Shape } from './shapes';
import { createRange, getElement } from '../math/array';
import { clamp, lerp, smoothMax } from '../math/scalar';
import { createSpline } from '../math/track';
import type { Transform } from '../math/transform';
import type { Vector } from '../math/vector';

/** An elliptical cross-section at `level` on the local y axis, from z = `back` to z = `front`. */
export type LoftSection = [level: number, halfWidth: number, front: number, back: number];

/** One millimetre of a loft. Each slope is the change over that millimetre. */
interface Slice {
  level: number;
  halfWidth: number;
  front: number;
  back: number;
  widthSlope: number;
  frontSlope: number;
  backSlope: number;
}

const END_CAP_RADIUS = 12;

/** Skins `sections` with a smooth surface. `squareness` in 0..1 turns ellipses into squircles. */
export function createLoft(
  transform: Transform,
  sections: readonly LoftSection[],
  squareness = 0,
): Shape {
  const slices = createSlices([...sections].sort((first, second) => first[0] - second[0]));
  const start = getElement(slices, 0).level;
  const end = getElement(slices, slices.length - 1).level;
  return transformShape(transform, (point) => {
    const slice = getElement(slices, Math.floor(clamp(point[1], start, end) - start));
    const capDistance = Math.max(start - point[1], point[1] - end);
    return smoothMax(getSliceDistance(slice, point, squareness), capDistance, END_CAP_RADIUS);
  });
}

function createSlices(sections: readonly LoftSection[]): Slice[] {
  const getHalfWidth = createSpline(sections.map(([level, halfWidth]) => [level, halfWidth]));
  const getFront = createSpline(sections.map(([level, , front]) => [level, front]));
  const getBack = createSpline(sections.map(([level, , , back]) => [level, back]));
  const [start] = getElement(sections, 0);
  const [end] = getElement(sections, sections.length - 1);
  return createRange(end - start).map((sliceIndex) => {
    const level = start + sliceIndex;
    return {
      level,
      halfWidth: getHalfWidth(level),
      front: getFront(level),
      back: getBack(level),
      widthSlope: getHalfWidth(level + 1) - getHalfWidth(level),
      frontSlope: getFront(level + 1) - getFront(level),
      backSlope: getBack(level + 1) - getBack(level),
    };
  });
}

function getSliceDistance(slice: Slice, point: Vector, squareness: number): number {
  const levelOffset = clamp(point[1] - slice.level, 0, 1);
  const halfWidth = slice.halfWidth + slice.widthSlope * levelOffset;
  const front = slice.front + slice.frontSlope * levelOffset;
  const back = slice.back + slice.backSlope * levelOffset;
  const halfDepth = (front - back) / 2;
  const depthOffset = point[2] - (front + back) / 2;

  const widthTerm = (point[0] / halfWidth) ** 2 + Number.EPSILON;
  const depthTerm = (depthOffset / halfDepth) ** 2;
  const roundNorm = Math.sqrt(widthTerm + depthTerm);
  const squareNorm = Math.sqrt(Math.sqrt(widthTerm ** 2 + depthTerm ** 2));
  const gradient = Math.sqrt(widthTerm / halfWidth ** 2 + depthTerm / halfDepth ** 2) / roundNorm;
  const planarDistance = (lerp(roundNorm, squareNorm, squareness) - 1) / gradient;

  // The distance within the slice's plane overestimates the distance to a sloping surface.
  const depthSlope = depthOffset > 0 ? slice.frontSlope : -slice.backSlope;
  const slope = lerp(slice.widthSlope, depthSlope, depthTerm / (widthTerm + depthTerm));
  return planarDistance / Math.sqrt(1 + slope ** 2);
}
