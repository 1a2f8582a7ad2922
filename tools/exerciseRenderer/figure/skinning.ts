/** Deforms the figure's mesh to a skeleton. */
import { quat2 } from 'gl-matrix';

import type { SurfaceVertex } from './material';
import { getElement } from '../math/array';
import {
  IDENTITY_TRANSFORM,
  rotateVector,
  toLocalTransform,
  toWorldPoint,
  toWorldTransform,
  type Transform,
} from '../math/transform';
import type { Mesh } from '../sdf/mesh';
import { listBones, type Skeleton } from '../skeleton/skeleton';

interface Influence {
  /** An index into `listBones`. */
  boneIndex: number;
  weight: number;
}

export interface SkinnedVertex extends SurfaceVertex {
  influences: Influence[];
}

export interface Figure {
  mesh: Mesh<SkinnedVertex>;
  bindSkeleton: Skeleton;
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
