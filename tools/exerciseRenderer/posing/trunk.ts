import { vec3 } from 'gl-matrix';

import { findRoot } from '../math/scalar';
import { rotateVector, toLocalPoint, toWorldPoint, type Rotation } from '../math/transform';
import { lerpVector, subtract, type Vector } from '../math/vector';
import type { Pose, Posture, TrunkPose } from '../skeleton/pose';
import { ARM_LENGTH, LEG_LENGTH, PELVIS_TO_HIP } from '../skeleton/proportions';
import { mirrorVector, SIDES, type Side } from '../skeleton/side';
import { getShoulderPosition, solveSpine } from '../skeleton/skeleton';

/** A wrist or elbow on the ground, and the distance that its shoulder keeps from it. */
export interface ArmSupport {
  side: Side;
  point: Vector;
  shoulderDistance: number;
}

/** End-to-end lengths of limbs that look straight without being locked. */
const STRAIGHT_LEG_LENGTH = LEG_LENGTH - 0.5;
export const STRAIGHT_ARM_LENGTH = ARM_LENGTH - 2;

/** Positions `posture` so that `chestPoint`, in the chest's coordinates, is at `worldPoint`. */
export function anchorChest(posture: Posture, chestPoint: Vector, worldPoint: Vector): TrunkPose {
  const { chest } = solveSpine({ ...posture, pelvisPosition: [0, 0, 0] });
  return { ...posture, pelvisPosition: subtract(worldPoint, toWorldPoint(chest, chestPoint)) };
}

/** Positions `posture` so that the point between the shoulder joints is at `worldPoint`. */
export function anchorShoulders(posture: Posture, worldPoint: Vector): TrunkPose {
  const trunk: TrunkPose = { ...posture, pelvisPosition: [0, 0, 0] };
  const midpoint = lerpVector(
    getShoulderPosition(trunk, 'left'),
    getShoulderPosition(trunk, 'right'),
    0.5,
  );
  return { ...posture, pelvisPosition: subtract(worldPoint, midpoint) };
}

/** Returns the pelvis position for straight legs that run along the y axis of `legRotation`. */
export function extendLegs(
  pelvisRotation: Rotation,
  getLeg: Pose['getLeg'],
  legRotation = pelvisRotation,
): Vector {
  const midpoint = lerpVector(getLeg('left').ankle, getLeg('right').ankle, 0.5);
  const base = { position: midpoint, rotation: legRotation };
  const reaches = SIDES.map((side) => {
    const hipOffset = rotateVector(pelvisRotation, mirrorVector(side, PELVIS_TO_HIP));
    const [lateral, axial, forward] = toLocalPoint(base, subtract(getLeg(side).ankle, hipOffset));
    return axial + Math.sqrt(STRAIGHT_LEG_LENGTH ** 2 - lateral ** 2 - forward ** 2);
  });
  return toWorldPoint(base, [0, Math.min(...reaches), 0]);
}

/** Returns the trunk, among those that `getTrunk` gives for `angleRange`, that rests on `support`. */
export function solveSupportedTrunk(
  getTrunk: (angle: number) => TrunkPose,
  angleRange: [low: number, high: number],
  support: ArmSupport,
): TrunkPose {
  const getReachError = (angle: number): number => {
    const shoulder = getShoulderPosition(getTrunk(angle), support.side);
    return vec3.distance(shoulder, support.point) - support.shoulderDistance;
  };
  return getTrunk(findRoot(getReachError, ...angleRange));
}
