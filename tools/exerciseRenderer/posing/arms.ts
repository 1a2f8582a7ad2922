import { vec3 } from 'gl-matrix';

import {
  combineRotations,
  createRotationFromAxes,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  slerpRotation,
  type Rotation,
  type Transform,
} from '../math/transform';
import { add, lerpVector, subtract, type Vector } from '../math/vector';
import type { ArmPose } from '../skeleton/pose';
import {
  ARM_LENGTH,
  CONTACT_HEIGHT,
  FOREARM_LENGTH,
  UPPER_ARM_LENGTH,
} from '../skeleton/proportions';
import { getSideSign, mirrorVector, type Side } from '../skeleton/side';

/** Degrees from an arm that hangs beside the chest with its palm towards the thigh. */
export interface ArmAngles {
  /** Raises the arm forward. */
  flexion?: number;
  /** Raises the arm sideways. */
  abduction?: number;
  /** Turns the upper arm so that a bent forearm swings outward. */
  externalRotation?: number;
  elbowFlexion?: number;
  /** Turns the palm forward; a negative angle turns it backward. */
  supination?: number;
}

/** A palm on a horizontal surface. The vectors describe the left arm. */
export interface HandPlacement {
  wrist: Vector;
  elbowDirection: Vector;
  /** Degrees by which the fingers turn outward from +z. */
  fingersOut?: number;
}

/** Poses a free arm by its joint angles. */
export function bendArm(side: Side, shoulder: Transform, angles: ArmAngles): ArmPose {
  const {
    flexion = 0,
    abduction = 0,
    externalRotation = 0,
    elbowFlexion = 0,
    supination = 0,
  } = angles;
  const sign = getSideSign(side);
  const upperArm = combineRotations(
    shoulder.rotation,
    rotateX(-flexion),
    rotateZ(sign * abduction),
    rotateY(sign * externalRotation),
  );
  const forearm = combineRotations(upperArm, rotateX(-elbowFlexion));
  const elbow = add(shoulder.position, rotateVector(upperArm, [0, -UPPER_ARM_LENGTH, 0]));
  return {
    wrist: add(elbow, rotateVector(forearm, [0, -FOREARM_LENGTH, 0])),
    handRotation: combineRotations(forearm, rotateY(sign * supination)),
    elbowDirection: rotateVector(upperArm, [0, 0, -1]),
  };
}

/** Pins a hand in world space, so it stays put however the trunk moves. */
export function plantHand(side: Side, placement: HandPlacement): ArmPose {
  return {
    wrist: mirrorVector(side, placement.wrist),
    handRotation: getPalmDownRotation(side, placement.fingersOut ?? 0),
    elbowDirection: mirrorVector(side, placement.elbowDirection),
  };
}

/** Rests a forearm on the floor. `elbow` must be one upper arm's length from `shoulder`. */
export function plantForearm(
  side: Side,
  shoulder: Transform,
  elbow: Vector,
  fingersOut: number,
): ArmPose {
  const handRotation = getPalmDownRotation(side, fingersOut);
  const [wristX, , wristZ] = add(elbow, rotateVector(handRotation, [0, -FOREARM_LENGTH, 0]));
  return {
    wrist: [wristX, CONTACT_HEIGHT.wrist, wristZ],
    handRotation,
    elbowDirection: subtract(elbow, shoulder.position),
  };
}

/** Moves a hand onto or off a surface. The wrist stops short of a target that is out of reach. */
export function blendArms(
  shoulder: Transform,
  start: ArmPose,
  end: ArmPose,
  fraction: number,
): ArmPose {
  const target = lerpVector(start.wrist, end.wrist, fraction);
  const reachFraction = Math.min(ARM_LENGTH / vec3.distance(shoulder.position, target), 1);
  return {
    wrist: lerpVector(shoulder.position, target, reachFraction),
    handRotation: slerpRotation(start.handRotation, end.handRotation, fraction),
    elbowDirection: lerpVector(start.elbowDirection, end.elbowDirection, fraction),
  };
}

function getPalmDownRotation(side: Side, fingersOut: number): Rotation {
  const fingersForward = createRotationFromAxes([0, 0, -1], mirrorVector(side, [-1, 0, 0]));
  return combineRotations(rotateY(getSideSign(side) * fingersOut), fingersForward);
}
