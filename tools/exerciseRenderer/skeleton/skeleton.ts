import { solveLimb } from './inverseKinematics';
import type { Pose, Posture, SpineAngles, TrunkPose } from './pose';
import {
  ANKLE_TO_BALL,
  CHEST_TO_CLAVICLE,
  CLAVICLE_TO_SHOULDER,
  FOREARM_LENGTH,
  PELVIS_TO_HIP,
  SHIN_LENGTH,
  STANDING_SPINE,
  THIGH_LENGTH,
  UPPER_ARM_LENGTH,
} from './proportions';
import { getSideSign, mapSides, mirrorVector, type Side } from './side';
import {
  combineRotations,
  createRotationFromAxes,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  toWorldPoint,
  toWorldTransform,
  type Transform,
} from '../math/transform';
import { orthonormalize, subtract, type Vector } from '../math/vector';

export type Spine = Record<keyof typeof STANDING_SPINE, Transform>;
export type Leg = Record<'thigh' | 'shin' | 'foot' | 'toes', Transform>;
/** `twist` shares the forearm's axis and takes the hand's roll, as the radius does. */
export type Arm = Record<'clavicle' | 'upperArm' | 'forearm' | 'twist' | 'hand', Transform>;
export type Limbs = Leg & Arm;

/** The world transform of every bone. A bone's position is the joint at which it starts. */
export interface Skeleton extends Record<Side, Limbs> {
  spine: Spine;
}

export function solveSkeleton(pose: Pose): Skeleton {
  const spine = solveSpine(pose);
  return {
    spine,
    ...mapSides((side) => ({ ...solveLeg(pose, spine, side), ...solveArm(pose, spine, side) })),
  };
}

/** Lists the bones in an order that is the same for every skeleton. */
export function listBones({ spine, left, right }: Skeleton): Transform[] {
  const limbBones = [left, right].flatMap((limbs) => {
    const { thigh, shin, foot, toes, clavicle, upperArm, forearm, twist, hand } = limbs;
    return [thigh, shin, foot, toes, clavicle, upperArm, forearm, twist, hand];
  });
  return [spine.pelvis, spine.lumbar, spine.chest, spine.neck, spine.head, ...limbBones];
}

export function solveSpine(trunk: TrunkPose): Spine {
  const getLocalTransform = (joint: keyof SpineAngles, parent: keyof Spine): Transform => ({
    position: subtract(STANDING_SPINE[joint], STANDING_SPINE[parent]),
    rotation: combineRotations(
      rotateZ(-(trunk.sideBend?.[joint] ?? 0)),
      rotateX(trunk.flexion?.[joint] ?? 0),
    ),
  });
  const pelvis = { position: trunk.pelvisPosition, rotation: trunk.pelvisRotation };
  const lumbar = toWorldTransform(pelvis, getLocalTransform('lumbar', 'pelvis'));
  const chest = toWorldTransform(lumbar, getLocalTransform('chest', 'lumbar'));
  const neck = toWorldTransform(chest, getLocalTransform('neck', 'chest'));
  const head = toWorldTransform(neck, getLocalTransform('head', 'neck'));
  return { pelvis, lumbar, chest, neck, head };
}

export function getShoulderPosition(trunk: TrunkPose, side: Side): Vector {
  const clavicle = solveClavicle(trunk, solveSpine(trunk), side);
  return toWorldPoint(clavicle, mirrorVector(side, CLAVICLE_TO_SHOULDER));
}

function solveClavicle(posture: Posture, spine: Spine, side: Side): Transform {
  const { shoulderElevation = 0, shoulderProtraction = 0 } = posture;
  return toWorldTransform(spine.chest, {
    position: mirrorVector(side, CHEST_TO_CLAVICLE),
    rotation: combineRotations(
      rotateZ(getSideSign(side) * shoulderElevation),
      rotateY(-getSideSign(side) * shoulderProtraction),
    ),
  });
}

function solveLeg(pose: Pose, spine: Spine, side: Side): Leg {
  const { ankle, footRotation, toeBend, kneeDirection } = pose.getLeg(side);
  const chain = {
    root: toWorldPoint(spine.pelvis, mirrorVector(side, PELVIS_TO_HIP)),
    target: ankle,
    upperLength: THIGH_LENGTH,
    lowerLength: SHIN_LENGTH,
    bendDirection: kneeDirection,
  };
  const [thigh, shin] = solveLimb(chain, 'knee');
  const foot = { position: ankle, rotation: footRotation };
  const toes = toWorldTransform(foot, { position: ANKLE_TO_BALL, rotation: rotateX(-toeBend) });
  return { thigh, shin, foot, toes };
}

function solveArm(pose: Pose, spine: Spine, side: Side): Arm {
  const shoulder = { position: getShoulderPosition(pose, side), rotation: spine.chest.rotation };
  const { wrist, handRotation, elbowDirection } = pose.getArm(side, shoulder);
  const chain = {
    root: shoulder.position,
    target: wrist,
    upperLength: UPPER_ARM_LENGTH,
    lowerLength: FOREARM_LENGTH,
    bendDirection: elbowDirection,
  };
  const [upperArm, forearm] = solveLimb(chain, 'elbow');
  const forearmAxis = rotateVector(forearm.rotation, [0, 1, 0]);
  const thumbAxis = orthonormalize(rotateVector(handRotation, [0, 0, 1]), forearmAxis);
  return {
    clavicle: solveClavicle(pose, spine, side),
    upperArm,
    forearm,
    twist: { position: forearm.position, rotation: createRotationFromAxes(forearmAxis, thumbAxis) },
    hand: { position: wrist, rotation: handRotation },
  };
}
