import { vec3 } from 'gl-matrix';

import { createRotationFromAxes, type Transform } from '../math/transform';
import { addScaled, cross, normalize, orthonormalize, subtract, type Vector } from '../math/vector';

const REACH_TOLERANCE_MM = 2;

export interface TwoBoneChain {
  root: Vector;
  target: Vector;
  upperLength: number;
  lowerLength: number;
  /** The direction in which the middle joint leaves the line from `root` to `target`. */
  bendDirection: Vector;
}

/** Solves the middle joint by the law of cosines. Throws if `target` is out of reach. */
export function solveMiddleJoint(chain: TwoBoneChain): Vector {
  const { root, target, upperLength, lowerLength, bendDirection } = chain;
  const reach = upperLength + lowerLength;
  const targetDistance = vec3.distance(root, target);
  if (targetDistance > reach + REACH_TOLERANCE_MM) {
    throw new RangeError(
      `target distance ${targetDistance.toFixed(1)} mm exceeds the chain length ${reach} mm`,
    );
  }
  const distance = Math.min(targetDistance, reach);
  const axis = normalize(subtract(target, root));
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bendOffset = Math.sqrt(Math.max(upperLength ** 2 - axialOffset ** 2, 0));
  const pointOnAxis = addScaled(root, axis, axialOffset);
  return addScaled(pointOnAxis, orthonormalize(bendDirection, axis), bendOffset);
}

/**
 * Returns both bones of a limb. Each points down its local -y and has the hinge as its local x,
 * so the muscles roll with the joint. A knee protrudes at the limb's front, an elbow at its back.
 */
export function solveLimb(
  chain: TwoBoneChain,
  jointType: 'knee' | 'elbow',
): [upper: Transform, lower: Transform] {
  const { root, target, bendDirection } = chain;
  const joint = solveMiddleJoint(chain);
  const axis = jointType === 'knee' ? subtract(target, root) : subtract(root, target);
  const hinge = normalize(cross(bendDirection, axis));
  return [createBone(root, joint, hinge), createBone(joint, target, hinge)];
}

function createBone(start: Vector, end: Vector, hinge: Vector): Transform {
  const yAxis = normalize(subtract(start, end));
  return { position: start, rotation: createRotationFromAxes(yAxis, cross(hinge, yAxis)) };
}
