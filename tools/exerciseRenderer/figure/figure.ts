/** Builds the skinned mesh of the figure and deforms it to a skeleton. */
import { quat2 } from 'gl-matrix';

import type { Muscle } from '@/domain/exercise/exercise';

import { createBodyField } from './bodyField';
import { getBodyMaterial } from './bodyMaterial';
import { createDumbbellMesh } from './dumbbell';
import type { SurfaceVertex } from './material';
import { getBoneWeights } from './skinWeights';
import type { HandShape } from '../anatomy/hand';
import { getElement } from '../math/array';
import {
  IDENTITY_TRANSFORM,
  rotateVector,
  toLocalTransform,
  toWorldPoint,
  toWorldTransform,
  type Transform,
} from '../math/transform';
import { mergeMeshes, type Mesh } from '../sdf/mesh';
import { createMesh } from '../sdf/surfaceNets';
import { SIDES } from '../skeleton/side';
import { listBones, type Skeleton } from '../skeleton/skeleton';

export interface Appearance {
  handShape: HandShape;
  hasDumbbells: boolean;
  targetMuscles: readonly Muscle[];
}

interface Influence {
  /** An index into `listBones`. */
  boneIndex: number;
  weight: number;
}

interface SkinnedVertex extends SurfaceVertex {
  influences: Influence[];
}

export interface Figure {
  mesh: Mesh<SkinnedVertex>;
  bindSkeleton: Skeleton;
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

/** Uses dual quaternion skinning, because linear blending collapses a shoulder or a deep knee. */
export function poseFigure(
  { mesh, bindSkeleton }: Figure,
  skeleton: Skeleton,
): Mesh<SurfaceVertex> {
  const bindBones = listBones(bindSkeleton);
  const boneMotions = listBones(skeleton).map((bone, boneIndex) => {
    const inverseBind = toLocalTransform(getElement(bindBones, boneIndex), IDENTITY_TRANSFORM);
    const { rotation, position } = toWorldTransform(bone, inverseBind);
    return quat2.fromRotationTranslation(quat2.create(), rotation, position);
  });
  const blendMotions = createMotionBlender(boneMotions);
  const vertices = mesh.vertices.map(({ position, normal, material, influences }) => {
    const motion = blendMotions(influences);
    return {
      position: toWorldPoint(motion, position),
      normal: rotateVector(motion.rotation, normal),
      material,
    };
  });
  return { vertices, triangles: mesh.triangles };
}

/** The returned function runs once per vertex and frame, so it overwrites its previous result. */
function createMotionBlender(boneMotions: quat2[]): (influences: Influence[]) => Transform {
  const [sum, term] = [quat2.create(), quat2.create()];
  const result: Transform = { position: [0, 0, 0], rotation: [0, 0, 0, 1] };
  return (influences) => {
    quat2.scale(sum, sum, 0);
    for (const { boneIndex, weight } of influences) {
      const motion = getElement(boneMotions, boneIndex);
      // A quaternion and its negation are the same rotation; mixing signs takes the long arc.
      const sign = quat2.dot(sum, motion) < 0 ? -1 : 1;
      quat2.add(sum, sum, quat2.scale(term, motion, sign * weight));
    }
    quat2.normalize(sum, sum);
    quat2.getReal(result.rotation, sum);
    quat2.getTranslation(result.position, sum);
    return result;
  };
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
