/** Builds the skinned mesh of the figure around its bind skeleton. */
import type { Muscle } from '@/domain/exercise/exercise';

import { createBodyField } from './bodyField';
import { getBodyMaterial } from './bodyMaterial';
import { createDumbbellMesh } from './dumbbell';
import type { Figure, SkinnedVertex } from './skinning';
import { getBoneWeights } from './skinWeights';
import type { HandShape } from '../anatomy/hand';
import { mergeMeshes, type Mesh } from '../sdf/mesh';
import { createMesh } from '../sdf/surfaceNets';
import { SIDES } from '../skeleton/side';
import { listBones, type Skeleton } from '../skeleton/skeleton';

export interface Appearance {
  handShape: HandShape;
  hasDumbbells: boolean;
  targetMuscles: readonly Muscle[];
}

export function createFigure(
  bindSkeleton: Skeleton,
  appearance: Appearance,
  cellSize: number,
): Figure {
  const body = createBodyMesh(bindSkeleton, appearance, cellSize);
  const dumbbells = appearance.hasDumbbells ? createHeldDumbbells(bindSkeleton, cellSize) : [];
  return { mesh: mergeMeshes([body, ...dumbbells]), bindSkeleton };
}

function createBodyMesh(
  skeleton: Skeleton,
  { handShape, targetMuscles }: Appearance,
  cellSize: number,
): Mesh<SkinnedVertex> {
  const bones = listBones(skeleton);
  const field = createBodyField(skeleton, handShape);
  const mesh = createMesh(field.shape, skeleton.spine.chest.position, cellSize);
  const vertices = mesh.vertices.map(({ position, normal }) => {
    const partDistances = field.getPartDistances(position);
    const sample = {
      point: position,
      partDistances,
      nearbyTissues: field.getNearbyTissues(position),
    };
    const influences = getBoneWeights(position, partDistances, skeleton).map(([bone, weight]) => ({
      boneIndex: bones.indexOf(bone),
      weight,
    }));
    return {
      position,
      normal,
      material: getBodyMaterial(sample, skeleton, targetMuscles),
      influences,
    };
  });
  return { vertices, triangles: mesh.triangles };
}

function createHeldDumbbells(skeleton: Skeleton, cellSize: number): Mesh<SkinnedVertex>[] {
  return SIDES.map((side) => {
    const { hand } = skeleton[side];
    const influences = [{ boneIndex: listBones(skeleton).indexOf(hand), weight: 1 }];
    const { vertices, triangles } = createDumbbellMesh(hand, side, cellSize);
    return { vertices: vertices.map((vertex) => ({ ...vertex, influences })), triangles };
  });
}
