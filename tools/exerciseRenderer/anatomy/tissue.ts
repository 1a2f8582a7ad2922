import { smoothMax, smoothMin } from '../math/scalar';
import { rotateVector, toWorldPoint, type Transform } from '../math/transform';
import type { Vector } from '../math/vector';
import type { Shape } from '../sdf/shapes';
import { mirrorVector, type Side } from '../skeleton/side';

export type MuscleTissueName =
  | 'abdominals'
  | 'adductors'
  | 'biceps'
  | 'calves'
  | 'deltoids'
  | 'erectors'
  | 'forearms'
  | 'glutes'
  | 'hamstrings'
  | 'infraspinatus'
  | 'lats'
  | 'neck'
  | 'obliques'
  | 'pectorals'
  | 'quadriceps'
  | 'rhomboids'
  | 'serratus'
  | 'tibialis'
  | 'trapezius'
  | 'triceps';

/**
 * One layer of a body part. `base` tissue defines the silhouette, muscles add relief to it, and a
 * `cavity` is subtracted. A muscle that protrudes far from the base looks glued on.
 */
export interface Tissue {
  name: MuscleTissueName | 'base' | 'cavity';
  /** Smoothing between this tissue and those listed before it. */
  blendRadius: number;
  /** Smoothing among `shapes`. */
  innerBlendRadius: number;
  shapes: Shape[];
}

export type BoneLocator = (lateral: number, distal: number, forward: number) => Vector;

/** Stands for "no surface nearby". It is finite so that differences of distances stay defined. */
export const FAR_DISTANCE_MM = 10_000;

export function createTissue(name: Tissue['name'], blendRadius: number, shape: Shape): Tissue {
  return { name, blendRadius, innerBlendRadius: 0, shapes: [shape] };
}

/** Returns a function that converts bone coordinates, written for the left side, to the world. */
export function createBoneLocator(bone: Transform, side: Side): BoneLocator {
  return (lateral, distal, forward) =>
    toWorldPoint(bone, mirrorVector(side, [lateral, -distal, forward]));
}

/** Returns a function that converts world coordinates, written for the left side, to `side`. */
export function createSideLocator(side: Side): (...point: Vector) => Vector {
  return (...point) => mirrorVector(side, point);
}

export function getBoneDirection(bone: Transform, side: Side, direction: Vector): Vector {
  return rotateVector(bone.rotation, mirrorVector(side, direction));
}

export function getTissueDistance(tissue: Tissue, point: Vector): number {
  let distance = FAR_DISTANCE_MM;
  for (const shape of tissue.shapes) {
    distance = smoothMin(distance, shape(point), tissue.innerBlendRadius);
  }
  return distance;
}

export function getPartDistance(tissues: readonly Tissue[], point: Vector): number {
  let distance = FAR_DISTANCE_MM;
  for (const tissue of tissues) {
    const tissueDistance = getTissueDistance(tissue, point);
    distance =
      tissue.name === 'cavity'
        ? smoothMax(distance, -tissueDistance, tissue.blendRadius)
        : smoothMin(distance, tissueDistance, tissue.blendRadius);
  }
  return distance;
}
