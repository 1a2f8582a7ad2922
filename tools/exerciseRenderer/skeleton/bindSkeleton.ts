import { quat } from 'gl-matrix';

import { ANKLE_TO_BALL, STANDING_SPINE } from './proportions';
import { getSideSign, mapSides, type Side } from './side';
import type { Limbs, Skeleton, Spine } from './skeleton';
import { getElement } from '../math/array';
import {
  combineRotations,
  IDENTITY_ROTATION,
  rotateZ,
  slerpRotation,
  toLocalTransform,
  toWorldTransform,
  type Rotation,
  type Transform,
} from '../math/transform';

/** Degrees of extra abduction. Legs that touch while they are meshed stay joined afterwards. */
const LEG_SPREAD = 6;
/** Less than half, because straightening a bent mesh creases it more than bending it further. */
const BEND_FRACTION = 0.33;
const BIND_SPINE: Spine = {
  pelvis: { position: STANDING_SPINE.pelvis, rotation: IDENTITY_ROTATION },
  lumbar: { position: STANDING_SPINE.lumbar, rotation: IDENTITY_ROTATION },
  chest: { position: STANDING_SPINE.chest, rotation: IDENTITY_ROTATION },
  neck: { position: STANDING_SPINE.neck, rotation: IDENTITY_ROTATION },
  head: { position: STANDING_SPINE.head, rotation: IDENTITY_ROTATION },
};

/**
 * Returns the skeleton around which the body is meshed. Each limb joint is near the middle of the
 * range that it covers in `skeletons`, which limits the deformation that skinning has to hide.
 * The spine and toes are straight, because the trunk and shoes are modelled that way.
 */
export function createBindSkeleton(skeletons: readonly Skeleton[]): Skeleton {
  return { spine: BIND_SPINE, ...mapSides((side) => createBindLimbs(skeletons, side)) };
}

function createBindLimbs(skeletons: readonly Skeleton[], side: Side): Limbs {
  const samples = skeletons.map((skeleton) => ({ ...skeleton.spine, ...skeleton[side] }));
  const getJoint = (parent: keyof (Spine & Limbs), child: keyof Limbs): Transform =>
    getBindJoint(samples.map((bones) => toLocalTransform(bones[parent], bones[child])));

  const thigh = toWorldTransform(BIND_SPINE.pelvis, getJoint('pelvis', 'thigh'));
  thigh.rotation = combineRotations(thigh.rotation, rotateZ(getSideSign(side) * LEG_SPREAD));
  const shin = toWorldTransform(thigh, getJoint('thigh', 'shin'));
  const foot = toWorldTransform(shin, getJoint('shin', 'foot'));
  const toes = toWorldTransform(foot, { position: ANKLE_TO_BALL, rotation: IDENTITY_ROTATION });
  const clavicle = toWorldTransform(BIND_SPINE.chest, getJoint('chest', 'clavicle'));
  const upperArm = toWorldTransform(clavicle, getJoint('clavicle', 'upperArm'));
  const forearm = toWorldTransform(upperArm, getJoint('upperArm', 'forearm'));
  const twist = toWorldTransform(forearm, getJoint('forearm', 'twist'));
  const hand = toWorldTransform(twist, getJoint('twist', 'hand'));
  return { thigh, shin, foot, toes, clavicle, upperArm, forearm, twist, hand };
}

function getBindJoint(transforms: readonly Transform[]): Transform {
  const rotations = transforms.map((transform) => transform.rotation);
  const bentExtreme = findFarthestRotation(rotations, IDENTITY_ROTATION);
  const straightExtreme = findFarthestRotation(rotations, bentExtreme);
  return {
    position: getElement(transforms, 0).position,
    rotation: slerpRotation(straightExtreme, bentExtreme, BEND_FRACTION),
  };
}

function findFarthestRotation(rotations: readonly Rotation[], origin: Rotation): Rotation {
  const getSimilarity = (rotation: Rotation): number => Math.abs(quat.dot(rotation, origin));
  return rotations.reduce((farthest, rotation) =>
    getSimilarity(rotation) < getSimilarity(farthest) ? rotation : farthest,
  );
}
