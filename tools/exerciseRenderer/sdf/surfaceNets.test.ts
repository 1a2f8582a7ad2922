import { createSphere } from './shapes';
import { createMesh } from './surfaceNets';
import type { Vector } from '../math/vector';

const CENTER: Vector = [3, 201, -7];
const sphere = createSphere(CENTER, 100);
const { vertices, triangles } = createMesh(sphere, CENTER, 10);

test('puts every vertex on the surface', () => {
  const errors = vertices.map(({ position }) => Math.abs(sphere(position)));

  expect(Math.max(...errors)).toBeLessThan(0.1);
});

test('leaves no hole: every edge is shared with a triangle that runs the other way', () => {
  const edges = triangles.flatMap(([first, second, third]) => [
    [first, second],
    [second, third],
    [third, first],
  ]);
  const edgeKeys = new Set(edges.map((edge) => edge.join()));

  expect(edges.filter(([start, end]) => !edgeKeys.has([end, start].join()))).toEqual([]);
});
