import { MATERIALS, type SurfaceVertex } from './material';
import { smoothMax, toRadians } from '../math/scalar';
import { rotateVector, toWorldPoint, type Transform } from '../math/transform';
import { add, type Vector } from '../math/vector';
import type { Mesh } from '../sdf/mesh';
import { createMesh } from '../sdf/surfaceNets';
import { WRIST_TO_GRIP } from '../skeleton/proportions';
import { mirrorVector, type Side } from '../skeleton/side';

export const DUMBBELL_HEAD = { centerOffset: 105, halfLength: 36, apothem: 52, edgeRadius: 9 };
const HANDLE = { radius: 16, visibleHalfLength: 67 };
const HEXAGON_FACE_ANGLE = toRadians(60);

export function createDumbbellMesh(
  hand: Transform,
  side: Side,
  cellSize: number,
): Mesh<SurfaceVertex> {
  const grip = mirrorVector(side, WRIST_TO_GRIP);
  const { vertices, triangles } = createMesh(getDumbbellDistance, [0, 0, 0], cellSize);
  return {
    triangles,
    vertices: vertices.map(({ position, normal }) => ({
      position: toWorldPoint(hand, add(grip, position)),
      normal: rotateVector(hand.rotation, normal),
      material: Math.abs(position[2]) < HANDLE.visibleHalfLength ? MATERIALS.steel : MATERIALS.iron,
    })),
  };
}

/** A hexagonal dumbbell that is centred on the origin and lies along z. */
function getDumbbellDistance([lateral, vertical, axial]: Vector): number {
  const { centerOffset, halfLength, apothem, edgeRadius } = DUMBBELL_HEAD;
  const headOffset = Math.abs(axial) - centerOffset;
  const slantedFace =
    Math.abs(lateral) * Math.sin(HEXAGON_FACE_ANGLE) +
    Math.abs(vertical) * Math.cos(HEXAGON_FACE_ANGLE);
  const hexagon = smoothMax(slantedFace, Math.abs(vertical), edgeRadius) - apothem;
  const head = smoothMax(hexagon, Math.abs(headOffset) - halfLength, edgeRadius);
  const handle = Math.max(Math.hypot(lateral, vertical) - HANDLE.radius, headOffset);
  return Math.min(head, handle);
}
