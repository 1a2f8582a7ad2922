/** The shorts, and the glutes that are drawn over them when an exercise targets the glutes. */
import { getCoverage, type MuscleCoverage } from './material';
import type { RegionWeights } from './skinWeights';
import { smoothstep, toDegrees } from '../math/scalar';
import {
  combineRotations,
  rotateVector,
  rotateX,
  rotateZ,
  toLocalPoint,
  type Transform,
} from '../math/transform';
import { add, lerpVector, type Vector } from '../math/vector';
import { createEllipsoid } from '../sdf/shapes';
import { STANDING_SPINE } from '../skeleton/proportions';

const WAIST = { height: 1030, forwardTilt: 0.1, bandWidth: 30 };
/** Measured down the thigh from the hip joint. */
const HEM_DISTANCE_MM = 172;
/**
 * Relative to the pelvis joint. The two sides overlap at the midline, because a strip of dark
 * fabric between them reads as underwear.
 */
const getGluteDistance = createEllipsoid(
  [88, -14, -70],
  [134, 90, 128],
  combineRotations(rotateZ(-20), rotateX(24)),
);
/** Bundles run down and outward. Their grooves make the area read as muscle and not as a patch. */
const GLUTE_BUNDLES = { spacing: 42, slope: 0.5, grooveHalfWidth: 6, grooveDepth: 0.85 };

export function getShortsCoverage(
  point: Vector,
  regionWeights: RegionWeights,
  thigh: Transform,
): number {
  const thighPoint = toLocalPoint(thigh, point);
  // Measured as if the figure stood upright, so that a raised thigh stays below the waist.
  const standingPoint = lerpVector(point, add(thigh.position, thighPoint), regionWeights.leg ** 2);
  const hemDepth =
    regionWeights.leg > regionWeights.trunk ? HEM_DISTANCE_MM + thighPoint[1] : Infinity;
  const depth = Math.min(getWaistDepth(standingPoint), hemDepth);
  return getCoverage(depth) * (1 - regionWeights.arm);
}

export function getGluteCoverage(point: Vector, thigh: Transform): MuscleCoverage {
  // The glutes span the hip joint, so they follow half of its flexion.
  const [, thighUp, thighForward] = rotateVector(thigh.rotation, [0, 1, 0]);
  const rotation = rotateX(toDegrees(Math.atan2(thighForward, thighUp)) / 2);
  const [lateral, height, forward] = toLocalPoint(
    { position: STANDING_SPINE.pelvis, rotation },
    point,
  );
  const depth = -getGluteDistance([Math.abs(lateral), height, forward]);
  const highlight = getCoverage(Math.min(depth, getWaistDepth(point) - WAIST.bandWidth));

  const { spacing, slope, grooveHalfWidth, grooveDepth } = GLUTE_BUNDLES;
  const bundle = (height + slope * (Math.abs(lateral) + forward)) / spacing;
  const grooveDistance = Math.min(
    Math.abs(bundle - Math.round(bundle)) * spacing,
    Math.abs(lateral),
  );
  return {
    highlight,
    groove: highlight * grooveDepth * smoothstep(grooveHalfWidth, 0, grooveDistance),
  };
}

function getWaistDepth([, height, forward]: Vector): number {
  return WAIST.height - height - WAIST.forwardTilt * forward;
}
