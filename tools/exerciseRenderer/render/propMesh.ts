import type { Prop } from '../demonstration';
import { MATERIALS, type SurfaceVertex } from '../figure/material';
import { getElement } from '../math/array';
import { getCenter, scale, subtract } from '../math/vector';
import { EMPTY_MESH, type Mesh } from '../sdf/mesh';
import { createRoundedBox, type Shape } from '../sdf/shapes';
import { createMesh } from '../sdf/surfaceNets';

const CORNER_RADIUS_MM = 14;

export function createPropShape(prop: Prop): Shape {
  const boxShapes = prop.boxes.map((box) => {
    const halfSize = scale(subtract(box.maximum, box.minimum), 0.5);
    return createRoundedBox(getCenter(box), halfSize, CORNER_RADIUS_MM);
  });
  return (point) => Math.min(...boxShapes.map((shape) => shape(point)));
}

/** Flat faces are subdivided too, because light and shadow are computed at the vertices. */
export function createPropMesh(prop: Prop | undefined, cellSize: number): Mesh<SurfaceVertex> {
  if (!prop) return EMPTY_MESH;
  const { vertices, triangles } = createMesh(
    createPropShape(prop),
    getCenter(getElement(prop.boxes, 0)),
    cellSize,
  );
  const material = MATERIALS[prop.material];
  return { vertices: vertices.map((vertex) => ({ ...vertex, material })), triangles };
}
