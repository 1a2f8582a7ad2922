import { vec3 } from 'gl-matrix';

import { findFloorPoint, projectPoint, type Camera } from './camera';
import { averageSamples, BACKDROP_COLOR, createImage, type Image } from './image';
import { CONTACT_LAYERS, createPlaneShadow, type PlaneShadow } from './planeShadow';
import { getSignedArea, NO_TRIANGLE, rasterizeTriangles } from './rasterizer';
import type { Scene } from './scene';
import { createShader } from './shading';
import type { Color, SurfaceVertex } from '../figure/material';
import { poseFigure } from '../figure/skinning';
import { getElement } from '../math/array';
import { smoothstep } from '../math/scalar';
import { toLocalPoint } from '../math/transform';
import { scale, type Vector } from '../math/vector';
import { mergeMeshes, type Mesh } from '../sdf/mesh';
import type { Skeleton } from '../skeleton/skeleton';

/** Returns the colour of the mesh at a raster sample, or undefined where the backdrop shows. */
type MeshSampler = (column: number, row: number) => Color | undefined;

/** Samples along each side of a pixel. */
const SUPERSAMPLING = 3;
/** The floor shadow fades in between these border distances, as fractions of the image size. */
const BORDER_FADE = { start: 0.01, end: 0.08 };
/** A prop's rounded edge stops receiving the contact shadow this far from its contact plane. */
const PROP_SHADOW_DEPTH_MM = 10;

export function renderFrame(scene: Scene, skeleton: Skeleton, size: number): Image {
  const occluder = scene.createOccluder(skeleton);
  const figureMesh = poseFigure(scene.figure, skeleton);
  const sampleMesh = createMeshSampler(scene, figureMesh, occluder, size * SUPERSAMPLING);
  const shadows = [
    scene.ambientShadow,
    ...CONTACT_LAYERS.map((layer) => createPlaneShadow([occluder.vertices], layer)),
  ];

  return createImage(size, (column, row) => {
    const backdrop = getBackdropColor(scene.camera, shadows, column / size, row / size);
    return averageSamples(
      column,
      row,
      SUPERSAMPLING,
      (sampleColumn, sampleRow) => sampleMesh(sampleColumn, sampleRow) ?? backdrop,
    );
  });
}

function createMeshSampler(
  scene: Scene,
  figureMesh: Mesh<SurfaceVertex>,
  occluder: Mesh,
  rasterSize: number,
): MeshSampler {
  const { vertices, triangles } = mergeMeshes([scene.propMesh, figureMesh]);
  const points = vertices.map(({ position }) => projectPoint(scene.camera, position, rasterSize));
  const { triangleIndices } = rasterizeTriangles(points, triangles, rasterSize);
  const shader = createShader(scene.demonstration.view, occluder, scene.bounds);
  // The figure's vertices are shaded on first use, since most of them are hidden.
  const colors = [...getPropColors(scene, figureMesh), ...figureMesh.vertices.map(() => undefined)];
  const getVertexColor = (vertexIndex: number): Color =>
    (colors[vertexIndex] ??= shader(getElement(vertices, vertexIndex)));

  return (column, row) => {
    const triangleIndex = triangleIndices[row * rasterSize + column] ?? NO_TRIANGLE;
    if (triangleIndex === NO_TRIANGLE) return undefined;
    const [firstIndex, secondIndex, thirdIndex] = getElement(triangles, triangleIndex);
    const first = getElement(points, firstIndex);
    const second = getElement(points, secondIndex);
    const third = getElement(points, thirdIndex);
    const area = getSignedArea(first, second, third[0], third[1]);
    const firstWeight = getSignedArea(second, third, column, row) / area;
    const secondWeight = getSignedArea(third, first, column, row) / area;
    const color = scale(getVertexColor(firstIndex), firstWeight);
    vec3.scaleAndAdd(color, color, getVertexColor(secondIndex), secondWeight);
    vec3.scaleAndAdd(color, color, getVertexColor(thirdIndex), 1 - firstWeight - secondWeight);
    return color;
  };
}

function getPropColors(scene: Scene, figureMesh: Mesh): Color[] {
  const plane = scene.demonstration.prop?.contactPlane;
  if (!plane) return [];
  const shadows = CONTACT_LAYERS.map((layer) =>
    createPlaneShadow([figureMesh.vertices], layer, plane),
  );
  return scene.propMesh.vertices.map(({ position }, vertexIndex) => {
    const planeDistance = Math.abs(toLocalPoint(plane, position)[1]);
    const shadow =
      smoothstep(PROP_SHADOW_DEPTH_MM, 0, planeDistance) * sumShadows(shadows, position);
    return scale(getElement(scene.propColors, vertexIndex), 1 - shadow);
  });
}

function sumShadows(shadows: readonly PlaneShadow[], point: Vector): number {
  return shadows.reduce((sum, getShadow) => sum + getShadow(point), 0);
}

function getBackdropColor(
  camera: Camera,
  shadows: readonly PlaneShadow[],
  imageX: number,
  imageY: number,
): Color {
  const floorPoint = findFloorPoint(camera, imageX, imageY);
  if (!floorPoint) return BACKDROP_COLOR;
  const shadow = sumShadows(shadows, floorPoint);
  const borderDistance = Math.min(imageX, 1 - imageX, imageY, 1 - imageY);
  const borderFade = smoothstep(BORDER_FADE.start, BORDER_FADE.end, borderDistance);
  return scale(BACKDROP_COLOR, 1 - shadow * borderFade);
}
