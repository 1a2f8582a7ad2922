import { getElement } from '../math/array';
import type { Triangle } from '../sdf/mesh';

/** Raster coordinates, with rows counted downwards. A larger `reversedDepth` is nearer. */
export type ScreenPoint = [column: number, row: number, reversedDepth: number];

/** The nearest triangle at each sample of a square grid, in row-major order. */
export interface Raster {
  size: number;
  reversedDepth: Float32Array;
  triangleIndices: Int32Array;
}

export const NO_TRIANGLE = -1;
/** Keeps rounding errors from opening gaps along the edge between two triangles. */
const MINIMUM_WEIGHT = -1e-6;

export function rasterizeTriangles(
  points: readonly ScreenPoint[],
  triangles: readonly Triangle[],
  size: number,
): Raster {
  const raster = {
    size,
    reversedDepth: new Float32Array(size * size).fill(-Infinity),
    triangleIndices: new Int32Array(size * size).fill(NO_TRIANGLE),
  };
  triangles.forEach((triangle, triangleIndex) => {
    const first = getElement(points, triangle[0]);
    const second = getElement(points, triangle[1]);
    const third = getElement(points, triangle[2]);
    drawTriangle(raster, first, second, third, triangleIndex);
  });
  return raster;
}

/** Twice the area between an edge and a point; positive if the three run counter-clockwise. */
export function getSignedArea(
  start: ScreenPoint,
  end: ScreenPoint,
  column: number,
  row: number,
): number {
  return (end[1] - start[1]) * (column - start[0]) - (end[0] - start[0]) * (row - start[1]);
}

function drawTriangle(
  raster: Raster,
  first: ScreenPoint,
  second: ScreenPoint,
  third: ScreenPoint,
  triangleIndex: number,
): void {
  const area = getSignedArea(first, second, third[0], third[1]);
  const isBackFacing = area <= 0;
  if (isBackFacing) return;

  const left = Math.max(0, Math.ceil(Math.min(first[0], second[0], third[0])));
  const right = Math.min(raster.size - 1, Math.max(first[0], second[0], third[0]));
  const top = Math.max(0, Math.ceil(Math.min(first[1], second[1], third[1])));
  const bottom = Math.min(raster.size - 1, Math.max(first[1], second[1], third[1]));
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const firstWeight = getSignedArea(second, third, column, row) / area;
      const secondWeight = getSignedArea(third, first, column, row) / area;
      const thirdWeight = 1 - firstWeight - secondWeight;
      if (Math.min(firstWeight, secondWeight, thirdWeight) < MINIMUM_WEIGHT) continue;

      const reversedDepth =
        firstWeight * first[2] + secondWeight * second[2] + thirdWeight * third[2];
      const sampleIndex = row * raster.size + column;
      if (reversedDepth <= (raster.reversedDepth[sampleIndex] ?? Infinity)) continue;
      raster.reversedDepth[sampleIndex] = reversedDepth;
      raster.triangleIndices[sampleIndex] = triangleIndex;
    }
  }
}
