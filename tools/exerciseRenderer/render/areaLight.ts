/** Soft shadows: a light with an angular size is a set of directional shadow maps. */
import { vec3 } from 'gl-matrix';

import { rasterizeTriangles, type ScreenPoint } from './rasterizer';
import { createRange } from '../math/array';
import { lerp, toRadians } from '../math/scalar';
import { createRotationFromAxes, rotateVector } from '../math/transform';
import {
  addScaled,
  cross,
  findPerpendicular,
  getCenter,
  scale,
  subtract,
  type Bounds,
  type Vector,
} from '../math/vector';
import type { Mesh, Vertex } from '../sdf/mesh';

export interface LightCone {
  /** A unit vector that points to the light. */
  axis: Vector;
  halfAngle: number;
  sampleCount: number;
}

export interface AreaLight {
  center: Vector;
  shadowMaps: ShadowMap[];
}

/** Cosine-weighted light at a vertex, as a mean over the light's directions. */
export interface Irradiance {
  received: number;
  unshadowed: number;
}

interface ShadowMap {
  direction: Vector;
  columnAxis: Vector;
  rowAxis: Vector;
  reversedDepth: Float32Array;
}

const SHADOW_MAP_SIZE = 288;
const SHADOW_MAP_CENTER = SHADOW_MAP_SIZE / 2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** The occluder is a coarser mesh of the same surface. These keep it from shadowing itself. */
const NORMAL_OFFSET_MM = 8;
const DEPTH_BIAS_MM = 6;

/** `bounds` must be the same in every frame, or the texels shift and static shadows shimmer. */
export function createAreaLight(cone: LightCone, occluder: Mesh, bounds: Bounds): AreaLight {
  const center = getCenter(bounds);
  const offsets = occluder.vertices.map(({ position }) => subtract(position, center));
  const texelsPerMm = SHADOW_MAP_SIZE / vec3.distance(bounds.minimum, bounds.maximum);
  const shadowMaps = sampleCone(cone).map((direction) => {
    const columnAxis = scale(findPerpendicular(direction), texelsPerMm);
    const rowAxis = cross(columnAxis, direction);
    const points = offsets.map((offset): ScreenPoint => [
      vec3.dot(offset, columnAxis) + SHADOW_MAP_CENTER,
      vec3.dot(offset, rowAxis) + SHADOW_MAP_CENTER,
      vec3.dot(offset, direction),
    ]);
    const { reversedDepth } = rasterizeTriangles(points, occluder.triangles, SHADOW_MAP_SIZE);
    return { direction, columnAxis, rowAxis, reversedDepth };
  });
  return { center, shadowMaps };
}

export function getIrradiance(light: AreaLight, { position, normal }: Vertex): Irradiance {
  const offset = subtract(addScaled(position, normal, NORMAL_OFFSET_MM), light.center);
  let [received, unshadowed] = [0, 0];
  for (const shadowMap of light.shadowMaps) {
    const weight = vec3.dot(normal, shadowMap.direction) / light.shadowMaps.length;
    if (weight <= 0) continue;
    received += weight * getVisibility(shadowMap, offset);
    unshadowed += weight;
  }
  return { received, unshadowed };
}

/** Spreads directions on a Fibonacci spiral. They are the same in every frame, so none flickers. */
function sampleCone({ axis, halfAngle, sampleCount }: LightCone): Vector[] {
  const rotation = createRotationFromAxes(axis, findPerpendicular(axis));
  return createRange(sampleCount).map((sampleIndex) => {
    const axial = lerp(1, Math.cos(toRadians(halfAngle)), (sampleIndex + 0.5) / sampleCount);
    const radial = Math.sqrt(1 - axial ** 2);
    const angle = sampleIndex * GOLDEN_ANGLE;
    return rotateVector(rotation, [radial * Math.cos(angle), axial, radial * Math.sin(angle)]);
  });
}

/** Filters the depth test bilinearly over the four nearest texels. */
function getVisibility(shadowMap: ShadowMap, offset: Vector): number {
  const column = vec3.dot(offset, shadowMap.columnAxis) + SHADOW_MAP_CENTER;
  const row = vec3.dot(offset, shadowMap.rowAxis) + SHADOW_MAP_CENTER;
  const reversedDepth = vec3.dot(offset, shadowMap.direction) + DEPTH_BIAS_MM;
  const topRow = Math.floor(row);
  return lerp(
    getRowVisibility(shadowMap, column, topRow, reversedDepth),
    getRowVisibility(shadowMap, column, topRow + 1, reversedDepth),
    row - topRow,
  );
}

function getRowVisibility(
  shadowMap: ShadowMap,
  column: number,
  row: number,
  reversedDepth: number,
): number {
  const leftColumn = Math.floor(column);
  const texelIndex = row * SHADOW_MAP_SIZE + leftColumn;
  const isLeftLit = reversedDepth > (shadowMap.reversedDepth[texelIndex] ?? -Infinity);
  const isRightLit = reversedDepth > (shadowMap.reversedDepth[texelIndex + 1] ?? -Infinity);
  return lerp(isLeftLit ? 1 : 0, isRightLit ? 1 : 0, column - leftColumn);
}
