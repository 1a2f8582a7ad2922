import { createBoneLocator, type Tissue } from './tissue';
import { createRotationFromAxes, toWorldTransform, type Transform } from '../math/transform';
import { createLoft, type LoftSection } from '../sdf/loft';
import { createCapsule } from '../sdf/shapes';
import type { Side } from '../skeleton/side';

/** Lays a loft from heel to toe, so that a section reads [forward, halfWidth, top, bottom]. */
const FOOT_TO_LOFT: Transform = {
  position: [0, 0, 0],
  rotation: createRotationFromAxes([0, 0, 1], [0, 1, 0]),
};
const UPPER_SECTIONS: LoftSection[] = [
  [-66, 18, -25, -85],
  [-50, 34, -2, -88],
  [0, 40, 0, -88],
  [45, 42, 2, -88],
  [110, 47, -30, -88],
  [165, 41, -43, -86],
  [193, 27, -50, -82],
  [205, 12, -58, -78],
];
const SOLE_SECTIONS: LoftSection[] = [
  [-70, 18, -58, -85],
  [-50, 38, -54, -89],
  [30, 42, -56, -89],
  [110, 50, -60, -89],
  [165, 44, -62, -87],
  [195, 29, -62, -83],
  [208, 12, -64, -80],
];
const SQUARENESS = { upper: 0.35, sole: 0.9 };

export function createShoeTissues(foot: Transform, side: Side): Tissue[] {
  const getFootPoint = createBoneLocator(foot, side);
  const loftTransform = toWorldTransform(foot, FOOT_TO_LOFT);
  const upper = createLoft(loftTransform, UPPER_SECTIONS, SQUARENESS.upper);
  const collar = createCapsule(getFootPoint(0, 30, 0), getFootPoint(0, 6, -2), 40, 39);
  const sole = createLoft(loftTransform, SOLE_SECTIONS, SQUARENESS.sole);
  return [{ name: 'base', blendRadius: 0, innerBlendRadius: 8, shapes: [upper, collar, sole] }];
}
