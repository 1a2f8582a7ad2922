import { quat, vec3 } from 'gl-matrix';

import { toRadians } from './scalar';
import { add, cross, subtract, type Vector } from './vector';

/** A unit quaternion. */
export type Rotation = [x: number, y: number, z: number, w: number];

export interface Transform {
  position: Vector;
  rotation: Rotation;
}

export const IDENTITY_ROTATION: Rotation = [0, 0, 0, 1];
export const IDENTITY_TRANSFORM: Transform = { position: [0, 0, 0], rotation: IDENTITY_ROTATION };

function createAxisRotation(axis: Vector, degrees: number): Rotation {
  const result: Rotation = [0, 0, 0, 1];
  quat.setAxisAngle(result, axis, toRadians(degrees));
  return result;
}

/** Positive angles turn +y towards +z: an upright trunk leans forward. */
export function rotateX(degrees: number): Rotation {
  return createAxisRotation([1, 0, 0], degrees);
}

/** Positive angles turn +z towards +x: an upright trunk turns to its left. */
export function rotateY(degrees: number): Rotation {
  return createAxisRotation([0, 1, 0], degrees);
}

/** Positive angles turn +x towards +y: an upright trunk leans to its right. */
export function rotateZ(degrees: number): Rotation {
  return createAxisRotation([0, 0, 1], degrees);
}

/** Combines rotations from parent to child, so the last one acts on a vector first. */
export function combineRotations(...rotations: Rotation[]): Rotation {
  const result: Rotation = [0, 0, 0, 1];
  for (const rotation of rotations) quat.multiply(result, result, rotation);
  return result;
}

export function invertRotation(rotation: Rotation): Rotation {
  const result: Rotation = [0, 0, 0, 1];
  quat.conjugate(result, rotation);
  return result;
}

export function slerpRotation(start: Rotation, end: Rotation, fraction: number): Rotation {
  const result: Rotation = [0, 0, 0, 1];
  quat.slerp(result, start, end, fraction);
  return result;
}

/** `yAxis` and `zAxis` must be perpendicular unit vectors. */
export function createRotationFromAxes(yAxis: Vector, zAxis: Vector): Rotation {
  const result: Rotation = [0, 0, 0, 1];
  quat.fromMat3(result, [...cross(yAxis, zAxis), ...yAxis, ...zAxis]);
  return result;
}

export function rotateVector(rotation: Rotation, vector: Vector): Vector {
  const result: Vector = [0, 0, 0];
  vec3.transformQuat(result, vector, rotation);
  return result;
}

export function toWorldPoint(transform: Transform, localPoint: Vector): Vector {
  return add(transform.position, rotateVector(transform.rotation, localPoint));
}

export function toLocalPoint(transform: Transform, worldPoint: Vector): Vector {
  return rotateVector(invertRotation(transform.rotation), subtract(worldPoint, transform.position));
}

export function toWorldTransform(parent: Transform, local: Transform): Transform {
  return {
    position: toWorldPoint(parent, local.position),
    rotation: combineRotations(parent.rotation, local.rotation),
  };
}

export function toLocalTransform(parent: Transform, world: Transform): Transform {
  return {
    position: toLocalPoint(parent, world.position),
    rotation: combineRotations(invertRotation(parent.rotation), world.rotation),
  };
}
