import type { Vector } from '../math/vector';

export interface Vertex {
  position: Vector;
  normal: Vector;
}

/** Vertex indices, counter-clockwise when seen from outside. */
export type Triangle = [number, number, number];

export interface Mesh<MeshVertex = Vertex> {
  vertices: MeshVertex[];
  triangles: Triangle[];
}

export const EMPTY_MESH: Mesh<never> = { vertices: [], triangles: [] };

export function mergeMeshes<MeshVertex>(meshes: readonly Mesh<MeshVertex>[]): Mesh<MeshVertex> {
  const triangles: Triangle[] = [];
  let offset = 0;
  for (const mesh of meshes) {
    for (const [first, second, third] of mesh.triangles) {
      triangles.push([first + offset, second + offset, third + offset]);
    }
    offset += mesh.vertices.length;
  }
  return { vertices: meshes.flatMap((mesh) => mesh.vertices), triangles };
}
