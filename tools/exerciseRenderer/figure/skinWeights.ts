/** Decides which bones move each point of the body's surface. */
import { vec3 } from 'gl-matrix';

import type { BodyParts } from './bodyField';
import { lerp, smoothstep } from '../math/scalar';
import { rotateVector, toLocalPoint, type Transform } from '../math/transform';
import { add, normalize, subtract, type Vector } from '../math/vector';
import { mapSides, type Side } from '../skeleton/side';
import type { Arm, Leg, Skeleton } from '../skeleton/skeleton';

export type BoneWeight = [bone: Transform, weight: number];

/** How much a surface point belongs to each region. The weights add up to 1. */
export interface RegionWeights {
  trunk: number;
  arm: number;
  leg: number;
  /** The nearer arm. */
  armSide: Side;
  /** The nearer leg. */
  legSide: Side;
}

/** A child bone's weight rises from 0 to 1 between these values, in millimetres. */
type BlendRange = [zeroEdge: number, oneEdge: number];

const BLEND_RANGES = {
  lumbarByHeight: [980, 1120],
  chestByHeight: [1130, 1290],
  neckByHeight: [1490, 1580],
  neckByWidth: [110, 60],
  headByProximity: [-25, 12],
  clavicleByHeight: [1260, 1430],
  clavicleByWidth: [40, 170],
  legByProximity: [-75, 75],
  footByProximity: [-30, 2],
  toesByLength: [-22, 14],
  twistByLength: [20, 220],
  freeArmByShoulderDistance: [90, 220],
} satisfies Record<string, BlendRange>;
const HINGE_HALF_WIDTH = { knee: 50, elbow: 50, wrist: 20 };
/** Wide at the shoulder, and narrow below it so that the arm does not drag the ribs along. */
const ARM_HALF_WIDTH = { shoulder: 60, freeArm: 4 };
const CROTCH_HALF_WIDTH = 20;

export function getRegionWeights(
  point: Vector,
  distances: BodyParts<number>,
  skeleton: Skeleton,
): RegionWeights {
  const legDistances = mapSides((side) => Math.min(distances.leg[side], distances.shoe[side]));
  const legSide = legDistances.left < legDistances.right ? 'left' : 'right';
  const armSide = distances.arm.left < distances.arm.right ? 'left' : 'right';
  const trunkDistance = Math.min(distances.torso, distances.head);

  const shoulderDistance = vec3.distance(point, skeleton[armSide].upperArm.position);
  const freeArmWeight = getBlend('freeArmByShoulderDistance', shoulderDistance);
  const halfWidth = lerp(ARM_HALF_WIDTH.shoulder, ARM_HALF_WIDTH.freeArm, freeArmWeight);
  const armProximity = Math.min(trunkDistance, legDistances[legSide]) - distances.arm[armSide];
  const arm = smoothstep(-halfWidth, halfWidth, armProximity);
  const leg = (1 - arm) * getBlend('legByProximity', trunkDistance - legDistances[legSide]);
  return { trunk: 1 - arm - leg, arm, leg, armSide, legSide };
}

/** Returns the non-zero weights, which add up to 1. */
export function getBoneWeights(
  point: Vector,
  distances: BodyParts<number>,
  skeleton: Skeleton,
): BoneWeight[] {
  const { trunk, arm, leg, armSide, legSide } = getRegionWeights(point, distances, skeleton);
  const farSide = legSide === 'left' ? 'right' : 'left';
  const footWeight = getBlend('footByProximity', distances.leg[legSide] - distances.shoe[legSide]);
  const farLegProximity = distances.leg[legSide] - distances.leg[farSide];
  const farLegWeight =
    trunk > 0 ? smoothstep(-CROTCH_HALF_WIDTH, CROTCH_HALF_WIDTH, farLegProximity) : 0;
  return [
    ...scaleWeights(trunk, () => getTrunkWeights(point, distances, skeleton)),
    ...scaleWeights(arm, () => getArmWeights(point, skeleton[armSide])),
    ...scaleWeights(leg * (1 - farLegWeight), () =>
      getLegWeights(point, skeleton[legSide], footWeight),
    ),
    ...scaleWeights(leg * farLegWeight, () => [[skeleton[farSide].thigh, 1]]),
  ].filter(([, weight]) => weight > 0);
}

function scaleWeights(factor: number, getWeights: () => BoneWeight[]): BoneWeight[] {
  return factor > 0 ? getWeights().map(([bone, weight]) => [bone, weight * factor]) : [];
}

function getTrunkWeights(
  point: Vector,
  distances: BodyParts<number>,
  skeleton: Skeleton,
): BoneWeight[] {
  const [lateral, height] = point;
  const width = Math.abs(lateral);
  const lumbar = getBlend('lumbarByHeight', height);
  const chest = getBlend('chestByHeight', height);
  const head = getBlend('headByProximity', distances.torso - distances.head);
  const neck = Math.max(head, getBlend('neckByHeight', height) * getBlend('neckByWidth', width));
  const clavicle = getBlend('clavicleByHeight', height) * getBlend('clavicleByWidth', width);
  const { spine } = skeleton;
  return [
    [spine.pelvis, 1 - lumbar],
    [spine.lumbar, lumbar * (1 - chest)],
    [spine.chest, chest * (1 - neck) * (1 - clavicle)],
    [skeleton[lateral > 0 ? 'left' : 'right'].clavicle, chest * (1 - neck) * clavicle],
    [spine.neck, neck - head],
    [spine.head, head],
  ];
}

function getArmWeights(point: Vector, arm: Arm): BoneWeight[] {
  const forearm = getHingeBlend(point, arm.upperArm, arm.forearm, HINGE_HALF_WIDTH.elbow);
  const twist = getBlend('twistByLength', -toLocalPoint(arm.forearm, point)[1]);
  const hand = getHingeBlend(point, arm.forearm, arm.hand, HINGE_HALF_WIDTH.wrist);
  return [
    [arm.upperArm, 1 - forearm],
    [arm.forearm, forearm * (1 - twist)],
    [arm.twist, forearm * twist * (1 - hand)],
    [arm.hand, forearm * twist * hand],
  ];
}

function getLegWeights(point: Vector, leg: Leg, foot: number): BoneWeight[] {
  const shin = getHingeBlend(point, leg.thigh, leg.shin, HINGE_HALF_WIDTH.knee);
  const toes = getBlend('toesByLength', toLocalPoint(leg.toes, point)[2]);
  return [
    [leg.thigh, 1 - shin],
    [leg.shin, shin * (1 - foot)],
    [leg.foot, shin * foot * (1 - toes)],
    [leg.toes, shin * foot * toes],
  ];
}

/** Blends across the plane that bisects the joint between `parent` and `child`. */
function getHingeBlend(
  point: Vector,
  parent: Transform,
  child: Transform,
  halfWidth: number,
): number {
  const planeNormal = normalize(
    add(rotateVector(parent.rotation, [0, -1, 0]), rotateVector(child.rotation, [0, -1, 0])),
  );
  return smoothstep(-halfWidth, halfWidth, vec3.dot(subtract(point, child.position), planeNormal));
}

function getBlend(rangeName: keyof typeof BLEND_RANGES, value: number): number {
  const [zeroEdge, oneEdge] = BLEND_RANGES[rangeName];
  return smoothstep(zeroEdge, oneEdge, value);
}
