import type { View } from '../demonstration';
import type { ScreenPoint } from './rasterizer';
import {
  combineRotations,
  rotateVector,
  rotateX,
  rotateY,
  toLocalPoint,
  type Transform,
} from '../math/transform';
import { add, addScaled, getBounds, getCenter, subtract, type Vector } from '../math/vector';

/** A perspective camera that looks down its local -z. */
export interface Camera extends Transform {
  /** The visible square of the image plane, which lies at distance 1. */
  viewport: { left: number; top: number; size: number };
}

const CAMERA_DISTANCE_MM = 5500;
/** The fraction of the image that the motion spans in its longer direction. */
const FILL_FRACTION = 0.92;
/** Moves the subject up by this fraction of the image, which leaves room for its shadow. */
const SHADOW_ALLOWANCE = 0.012;

/** Returns the camera with the given `view` that frames all of `points` most tightly. */
export function fitCamera(view: View, points: readonly Vector[]): Camera {
  const rotation = combineRotations(rotateY(view.azimuth), rotateX(-view.elevation));
  const target = getCenter(getBounds(points));
  const transform = {
    position: add(target, rotateVector(rotation, [0, 0, CAMERA_DISTANCE_MM])),
    rotation,
  };
  const bounds = getBounds(points.map((point) => projectOntoImagePlane(transform, point)));
  const [width, height] = subtract(bounds.maximum, bounds.minimum);
  const [centerX, centerY] = getCenter(bounds);
  const size = Math.max(width, height) / FILL_FRACTION;
  const top = centerY + size / 2 - size * SHADOW_ALLOWANCE;
  return { ...transform, viewport: { left: centerX - size / 2, top, size } };
}

export function projectPoint(camera: Camera, point: Vector, rasterSize: number): ScreenPoint {
  const [planeX, planeY, reversedDepth] = projectOntoImagePlane(camera, point);
  const { left, top, size } = camera.viewport;
  return [
    ((planeX - left) / size) * rasterSize,
    ((top - planeY) / size) * rasterSize,
    reversedDepth,
  ];
}

/** Returns the floor point seen at image coordinates in 0..1, or undefined above the horizon. */
export function findFloorPoint(camera: Camera, imageX: number, imageY: number): Vector | undefined {
  const { left, top, size } = camera.viewport;
  const ray = rotateVector(camera.rotation, [left + imageX * size, top - imageY * size, -1]);
  return ray[1] < 0 ? addScaled(camera.position, ray, -camera.position[1] / ray[1]) : undefined;
}

function projectOntoImagePlane(camera: Transform, point: Vector): Vector {
  const [localX, localY, localZ] = toLocalPoint(camera, point);
  const reversedDepth = -1 / localZ;
  return [localX * reversedDepth, localY * reversedDepth, reversedDepth];
}
