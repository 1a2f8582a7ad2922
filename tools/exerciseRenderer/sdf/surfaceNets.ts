import type { Mesh, Vertex } from './mesh';
import type { Shape } from './shapes';
import { createRange } from '../math/array';
import { clamp } from '../math/scalar';
import { add, addScaled, lerpVector, normalize, scale, type Vector } from '../math/vector';

/** Grid points have integer keys. A cell has the key of its corner with the lowest coordinates. */
interface Grid {
  cellSize: number;
  getDistance: (key: number) => number;
}

const GRID_SIZE = 1024;
const [STRIDE_X, STRIDE_Y, STRIDE_Z] = [1, GRID_SIZE, GRID_SIZE * GRID_SIZE];
/** The grid index of the world origin. Nothing extends far below the floor. */
const ORIGIN_INDEX: Vector = [GRID_SIZE / 2, GRID_SIZE / 8, GRID_SIZE / 2];
/** For each axis, its stride and then those of the other two axes in right-handed order. */
const AXIS_STRIDES = [
  [STRIDE_X, STRIDE_Y, STRIDE_Z],
  [STRIDE_Y, STRIDE_Z, STRIDE_X],
  [STRIDE_Z, STRIDE_X, STRIDE_Y],
] as const;
const TETRAHEDRON_CORNERS: Vector[] = [
  [1, -1, -1],
  [-1, -1, 1],
  [-1, 1, -1],
  [1, 1, 1],
];
const GRADIENT_STEP_MM = 1.2;
const SEED_RAY_LENGTH_MM = 800;

/**
 * Meshes `shape` with surface nets. It flood-fills along the surface, starting where a ray from
 * `interiorPoint` crosses it, so the cost grows with the area and not with the volume. The shape
 * must be one connected solid.
 */
export function createMesh(shape: Shape, interiorPoint: Vector, cellSize: number): Mesh {
  const grid = createGrid(shape, cellSize);
  const vertexIndexByCell = new Map<number, number>();
  const visitCell = (cellKey: number): number => {
    const vertexIndex = vertexIndexByCell.get(cellKey) ?? vertexIndexByCell.size;
    vertexIndexByCell.set(cellKey, vertexIndex);
    return vertexIndex;
  };
  findSeedCells(grid, interiorPoint).forEach(visitCell);

  const mesh: Mesh = { vertices: [], triangles: [] };
  // A Map's iterator also yields the entries that are added during iteration.
  for (const cellKey of vertexIndexByCell.keys()) {
    const crossings: Vector[] = [];
    for (const [edgeStride, firstStride, secondStride] of AXIS_STRIDES) {
      for (const cornerOffset of [0, firstStride, secondStride, firstStride + secondStride]) {
        const edgeStart = cellKey + cornerOffset;
        const crossing = findCrossing(grid, edgeStart, edgeStart + edgeStride);
        if (!crossing) continue;
        crossings.push(crossing);
        const first = visitCell(edgeStart);
        const second = visitCell(edgeStart - firstStride);
        const third = visitCell(edgeStart - firstStride - secondStride);
        const fourth = visitCell(edgeStart - secondStride);
        // Four cells share the edge, and only one of them emits its quad.
        if (cornerOffset !== 0) continue;
        if (grid.getDistance(edgeStart) < 0) {
          mesh.triangles.push([first, second, third], [first, third, fourth]);
        } else {
          mesh.triangles.push([first, third, second], [first, fourth, third]);
        }
      }
    }
    const centroid = scale(crossings.reduce(add), 1 / crossings.length);
    mesh.vertices.push(projectOntoSurface(shape, centroid, cellSize / 2));
  }
  return mesh;
}

function createGrid(shape: Shape, cellSize: number): Grid {
  const distances = new Map<number, number>();
  const getDistance = (key: number): number => {
    let distance = distances.get(key);
    if (distance === undefined) {
      distance = shape(getGridPoint(key, cellSize));
      distances.set(key, distance);
    }
    return distance;
  };
  return { cellSize, getDistance };
}

function getGridPoint(key: number, cellSize: number): Vector {
  return [
    ((key % GRID_SIZE) - ORIGIN_INDEX[0]) * cellSize,
    ((Math.floor(key / STRIDE_Y) % GRID_SIZE) - ORIGIN_INDEX[1]) * cellSize,
    (Math.floor(key / STRIDE_Z) - ORIGIN_INDEX[2]) * cellSize,
  ];
}

function findSeedCells(grid: Grid, interiorPoint: Vector): number[] {
  const [indexX, indexY, indexZ] = addScaled(ORIGIN_INDEX, interiorPoint, 1 / grid.cellSize);
  const startKey =
    Math.round(indexX) + Math.round(indexY) * STRIDE_Y + Math.round(indexZ) * STRIDE_Z;
  return createRange(Math.ceil(SEED_RAY_LENGTH_MM / grid.cellSize))
    .map((stepIndex) => startKey + stepIndex * STRIDE_X)
    .filter((key) => findCrossing(grid, key, key + STRIDE_X));
}

function findCrossing(grid: Grid, startKey: number, endKey: number): Vector | undefined {
  const startDistance = grid.getDistance(startKey);
  const endDistance = grid.getDistance(endKey);
  if (startDistance < 0 === endDistance < 0) return undefined;
  return lerpVector(
    getGridPoint(startKey, grid.cellSize),
    getGridPoint(endKey, grid.cellSize),
    startDistance / (startDistance - endDistance),
  );
}

function projectOntoSurface(shape: Shape, point: Vector, maximumShift: number): Vertex {
  let gradient: Vector = [0, 0, 0];
  let meanDistance = 0;
  for (const corner of TETRAHEDRON_CORNERS) {
    const distance = shape(addScaled(point, corner, GRADIENT_STEP_MM));
    gradient = addScaled(gradient, corner, distance);
    meanDistance += distance / TETRAHEDRON_CORNERS.length;
  }
  const normal = normalize(gradient);
  const shift = clamp(-meanDistance, -maximumShift, maximumShift);
  return { position: addScaled(point, normal, shift), normal };
}
