import { vec3 } from 'gl-matrix';

import { clamp, lerp } from '../math/scalar';
import {
  createRotationFromAxes,
  IDENTITY_ROTATION,
  invertRotation,
  type Rotation,
  type Transform,
} from '../math/transform';
import {
  findPerpendicular,
  lerpVector,
  normalize,
  orthonormalize,
  subtract,
  type Vector,
} from '../math/vector';

/** A signed distance field: millimetres from the surface, negative inside. */
export type Shape = (point: Vector) => number;

export interface SpindleSize {
  width: number;
  /** The radius along `outward`. */
  depth: number;
  outward: Vector;
  /** In -1..1. A positive taper moves the belly towards the end point. */
  taper?: number;
}

export function transformShape({ position, rotation }: Transform, localShape: Shape): Shape {
  const inverseRotation = invertRotation(rotation);
  // Reused between calls, because meshing samples shapes tens of millions of times.
  const localPoint: Vector = [0, 0, 0];
  return (point) => {
    vec3.subtract(localPoint, point, position);
    vec3.transformQuat(localPoint, localPoint, inverseRotation);
    return localShape(localPoint);
  };
}

export function createSphere(center: Vector, radius: number): Shape {
  return (point) => vec3.distance(point, center) - radius;
}

export function createEllipsoid(
  center: Vector,
  radii: Vector,
  rotation: Rotation = IDENTITY_ROTATION,
): Shape {
  return transformShape({ position: center, rotation }, (point) =>
    getEllipsoidDistance(point, radii[0], radii[1], radii[2]),
  );
}

/** A muscle belly: an ellipsoid with its tips at `start` and `end`. */
export function createSpindle(start: Vector, end: Vector, size: SpindleSize): Shape {
  const { width, depth, outward, taper = 0 } = size;
  const halfLength = vec3.distance(start, end) / 2;
  return transformShape(createSegmentTransform(start, end, outward), (point) => {
    const girth = 1 + taper * clamp(point[1] / halfLength, -1, 1);
    return getEllipsoidDistance(point, width * girth, halfLength, depth * girth);
  });
}

export function createCapsule(
  start: Vector,
  end: Vector,
  startRadius: number,
  endRadius = startRadius,
): Shape {
  const length = vec3.distance(start, end);
  return transformShape(createSegmentTransform(start, end), (point) => {
    const axialOffset = clamp(point[1], -length / 2, length / 2);
    const radius = lerp(startRadius, endRadius, axialOffset / length + 0.5);
    return getLength(point[0], point[1] - axialOffset, point[2]) - radius;
  });
}

export function createRoundedBox(
  center: Vector,
  halfSize: Vector,
  cornerRadius: number,
  rotation: Rotation = IDENTITY_ROTATION,
): Shape {
  return transformShape({ position: center, rotation }, (point) => {
    const excessX = Math.abs(point[0]) - halfSize[0] + cornerRadius;
    const excessY = Math.abs(point[1]) - halfSize[1] + cornerRadius;
    const excessZ = Math.abs(point[2]) - halfSize[2] + cornerRadius;
    const outside = getLength(Math.max(excessX, 0), Math.max(excessY, 0), Math.max(excessZ, 0));
    const inside = Math.min(Math.max(excessX, excessY, excessZ), 0);
    return outside + inside - cornerRadius;
  });
}

function createSegmentTransform(start: Vector, end: Vector, outward?: Vector): Transform {
  const yAxis = normalize(subtract(end, start));
  const zAxis = outward ? orthonormalize(outward, yAxis) : findPerpendicular(yAxis);
  return { position: lerpVector(start, end, 0.5), rotation: createRotationFromAxes(yAxis, zAxis) };
}

/** A first-order estimate. It diverges near the centre, so the interior is clamped. */
function getEllipsoidDistance(
  point: Vector,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
): number {
  const unitX = point[0] / radiusX;
  const unitY = point[1] / radiusY;
  const unitZ = point[2] / radiusZ;
  const norm = getLength(unitX, unitY, unitZ);
  const gradient = getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);
  const centerDistance = -Math.min(radiusX, radiusY, radiusZ);
  return norm === 0 ? centerDistance : Math.max((norm * (norm - 1)) / gradient, centerDistance);
}

/** `Math.hypot` gives the same result several times more slowly. */
function getLength(offsetX: number, offsetY: number, offsetZ: number): number {
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ);
}
