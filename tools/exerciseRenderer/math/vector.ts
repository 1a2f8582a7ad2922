/** Value-returning forms of gl-matrix's functions, so that geometry reads as expressions. */
import { vec3 } from 'gl-matrix';

/** Millimetres. +x is the standing figure's left, +y is up and +z is forward. */
export type Vector = [x: number, y: number, z: number];

export interface Bounds {
  minimum: Vector;
  maximum: Vector;
}

export function add(first: Vector, second: Vector): Vector {
  const result: Vector = [0, 0, 0];
  vec3.add(result, first, second);
  return result;
}

export function subtract(first: Vector, second: Vector): Vector {
  const result: Vector = [0, 0, 0];
  vec3.subtract(result, first, second);
  return result;
}

export function scale(vector: Vector, factor: number): Vector {
  const result: Vector = [0, 0, 0];
  vec3.scale(result, vector, factor);
  return result;
}

export function addScaled(origin: Vector, direction: Vector, factor: number): Vector {
  const result: Vector = [0, 0, 0];
  vec3.scaleAndAdd(result, origin, direction, factor);
  return result;
}

export function cross(first: Vector, second: Vector): Vector {
  const result: Vector = [0, 0, 0];
  vec3.cross(result, first, second);
  return result;
}

export function normalize(vector: Vector): Vector {
  const result: Vector = [0, 0, 0];
  vec3.normalize(result, vector);
  return result;
}

export function lerpVector(start: Vector, end: Vector, fraction: number): Vector {
  const result: Vector = [0, 0, 0];
  vec3.lerp(result, start, end, fraction);
  return result;
}

/** Returns the unit vector nearest to `vector` that is perpendicular to `unitAxis`. */
export function orthonormalize(vector: Vector, unitAxis: Vector): Vector {
  return normalize(addScaled(vector, unitAxis, -vec3.dot(vector, unitAxis)));
}

export function findPerpendicular(unitAxis: Vector): Vector {
  const isNearXAxis = Math.abs(unitAxis[0]) > Math.SQRT1_2;
  return orthonormalize(isNearXAxis ? [0, 0, 1] : [1, 0, 0], unitAxis);
}

export function getBounds(points: readonly Vector[]): Bounds {
  const minimum: Vector = [Infinity, Infinity, Infinity];
  const maximum: Vector = [-Infinity, -Infinity, -Infinity];
  for (const point of points) {
    vec3.min(minimum, minimum, point);
    vec3.max(maximum, maximum, point);
  }
  return { minimum, maximum };
}

export function getCenter({ minimum, maximum }: Bounds): Vector {
  return lerpVector(minimum, maximum, 0.5);
}
