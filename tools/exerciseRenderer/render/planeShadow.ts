/**
 * Shadows on the floor, a seat or a wall, from a blurred map of how near the geometry is.
 * Shadow maps would leave a streak for each light direction on a surface this flat.
 */
import { lerp } from '../math/scalar';
import { IDENTITY_TRANSFORM, toLocalPoint, type Transform } from '../math/transform';
import type { Vector } from '../math/vector';
import type { Vertex } from '../sdf/mesh';

export interface ShadowLayer {
  /** The height in millimetres over which the shadow weakens by a factor of e. */
  falloffHeight: number;
  blurRadiusCells: number;
  opacity: number;
}

/** Returns the fraction of light, in 0..1, that is blocked above `point`. */
export type PlaneShadow = (point: Vector) => number;

/** These follow the figure from frame to frame. */
export const CONTACT_LAYERS: ShadowLayer[] = [
  { falloffHeight: 30, blurRadiusCells: 1, opacity: 0.34 },
  { falloffHeight: 180, blurRadiusCells: 4, opacity: 0.17 },
];
/** Broad enough to be averaged over the loop, so its many pixels are encoded only once. */
export const AMBIENT_LAYER: ShadowLayer = {
  falloffHeight: 1200,
  blurRadiusCells: 11,
  opacity: 0.17,
};

const GRID_SIZE = 280;
const CELL_SIZE_MM = 13;
/** Two box blurs along each axis approximate a Gaussian. */
const BLUR_STRIDES = [1, GRID_SIZE, 1, GRID_SIZE];

/** Returns the mean shadow of `vertexSets`, one for each pose, on the xz plane of `plane`. */
export function createPlaneShadow(
  vertexSets: readonly (readonly Vertex[])[],
  layer: ShadowLayer,
  plane: Transform = IDENTITY_TRANSFORM,
): PlaneShadow {
  const heightMaps = vertexSets.map((vertices) => createHeightMap(vertices, plane));
  const sharpGrid = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (const heightMap of heightMaps) {
    for (const [cellIndex, height] of heightMap) {
      const opacity = (layer.opacity * Math.exp(-height / layer.falloffHeight)) / heightMaps.length;
      sharpGrid[cellIndex] = (sharpGrid[cellIndex] ?? 0) + opacity;
    }
  }
  const grid = BLUR_STRIDES.reduce<Float32Array>(
    (source, stride) => blurGrid(source, stride, layer.blurRadiusCells),
    sharpGrid,
  );
  return (point) => {
    const [planeX, , planeZ] = toLocalPoint(plane, point);
    return sampleGrid(grid, toGridCoordinate(planeX), toGridCoordinate(planeZ));
  };
}

/** Maps each covered cell's index to the distance of its nearest vertex from `plane`. */
function createHeightMap(vertices: readonly Vertex[], plane: Transform): Map<number, number> {
  const heights = new Map<number, number>();
  for (const vertex of vertices) {
    const position = toLocalPoint(plane, vertex.position);
    const row = Math.round(toGridCoordinate(position[2]));
    const cellIndex = row * GRID_SIZE + Math.round(toGridCoordinate(position[0]));
    const height = Math.abs(position[1]);
    if (height < (heights.get(cellIndex) ?? Infinity)) heights.set(cellIndex, height);
  }
  return heights;
}

function blurGrid(source: Float32Array, stride: number, radius: number): Float32Array {
  const result = new Float32Array(source.length);
  for (let cellIndex = 0; cellIndex < source.length; cellIndex++) {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += source[cellIndex + offset * stride] ?? 0;
    }
    result[cellIndex] = sum / (2 * radius + 1);
  }
  return result;
}

function sampleGrid(grid: Float32Array, column: number, row: number): number {
  if (Math.min(column, row) < 0 || Math.max(column, row) >= GRID_SIZE - 1) return 0;
  const topIndex = Math.floor(row) * GRID_SIZE + Math.floor(column);
  const bottomIndex = topIndex + GRID_SIZE;
  return lerp(
    lerp(grid[topIndex] ?? 0, grid[topIndex + 1] ?? 0, column % 1),
    lerp(grid[bottomIndex] ?? 0, grid[bottomIndex + 1] ?? 0, column % 1),
    row % 1,
  );
}

function toGridCoordinate(worldCoordinate: number): number {
  return worldCoordinate / CELL_SIZE_MM + GRID_SIZE / 2;
}
