import { createHandTissues, type HandShape } from './hand';
import { createBoneLocator, createTissue, getBoneDirection, type Tissue } from './tissue';
import { lerp, smoothstep } from '../math/scalar';
import { add } from '../math/vector';
import { createLoft, type LoftSection } from '../sdf/loft';
import { createCapsule, createEllipsoid, createSphere, createSpindle } from '../sdf/shapes';
import type { Side } from '../skeleton/side';
import type { Arm } from '../skeleton/skeleton';

const FOREARM_SECTIONS: LoftSection[] = [
  [0, 30, 30, -30],
  [-70, 42, 44, -44],
  [-140, 34, 39, -38],
  [-210, 23, 30, -30],
  [-265, 16, 24, -24],
];

export function createArmTissues(arm: Arm, side: Side, handShape: HandShape): Tissue[] {
  const getArmPoint = createBoneLocator(arm.upperArm, side);
  const upperArm = createCapsule(getArmPoint(0, 20, 0), getArmPoint(0, 295, 0), 46, 35);
  const forearm = createLoft(arm.twist, FOREARM_SECTIONS);
  return [
    { name: 'base', blendRadius: 0, innerBlendRadius: 8, shapes: [upperArm, forearm] },
    ...createUpperArmMuscles(arm, side),
    createDeltoid(arm, side),
    ...createForearmMuscles(arm, side),
    ...createHandTissues(arm.hand, side, handShape),
  ];
}

function createUpperArmMuscles(arm: Arm, side: Side): Tissue[] {
  const getArmPoint = createBoneLocator(arm.upperArm, side);
  const outward = getBoneDirection(arm.upperArm, side, [0, 0, 1]);
  const tricepsLongHead = createSpindle(getArmPoint(-8, 20, -27), getArmPoint(-4, 285, -17), {
    width: 36,
    depth: 38,
    outward,
    taper: -0.1,
  });
  const tricepsLateralHead = createSpindle(getArmPoint(23, 50, -17), getArmPoint(15, 260, -15), {
    width: 29,
    depth: 30,
    outward,
    taper: -0.1,
  });
  const brachialis = createSpindle(getArmPoint(17, 110, 8), getArmPoint(12, 295, 8), {
    width: 26,
    depth: 24,
    outward,
  });
  const biceps = createSpindle(getArmPoint(-3, 60, 23), getArmPoint(-2, 280, 27), {
    width: 36,
    depth: 37,
    outward,
    taper: 0.08,
  });
  return [
    createTissue('triceps', 13, tricepsLongHead),
    createTissue('triceps', 10, tricepsLateralHead),
    createTissue('biceps', 10, brachialis),
    createTissue('biceps', 9, biceps),
  ];
}

function createDeltoid(arm: Arm, side: Side): Tissue {
  const getClaviclePoint = createBoneLocator(arm.clavicle, side);
  const getArmPoint = createBoneLocator(arm.upperArm, side);
  const forward = getBoneDirection(arm.upperArm, side, [0, 0, 1]);
  const lateralHead = createSpindle(getArmPoint(20, -36, 0), getArmPoint(32, 140, 2), {
    width: 46,
    depth: 40,
    outward: getBoneDirection(arm.upperArm, side, [1, 0, 0]),
    taper: -0.3,
  });
  const frontHead = createSpindle(getClaviclePoint(135, 8, 14), getArmPoint(22, 118, 22), {
    width: 36,
    depth: 35,
    outward: forward,
    taper: -0.15,
  });
  const rearHead = createSpindle(getClaviclePoint(135, 14, -62), getArmPoint(26, 115, -18), {
    width: 36,
    depth: 33,
    outward: forward,
    taper: -0.15,
  });
  const joint = createSphere(getArmPoint(0, 8, 0), 53);
  // The deltoid shortens and thickens as it raises the arm.
  const [, armDrop] = getBoneDirection(arm.upperArm, side, [0, 1, 0]);
  const contraction = smoothstep(1, 0, armDrop);
  const bellyRadius = lerp(40, 59, contraction);
  const bellyCenter = add(getArmPoint(0, 52, 0), [0, 8 * contraction, 0]);
  const belly = createEllipsoid(bellyCenter, [bellyRadius, 88, bellyRadius], arm.upperArm.rotation);
  return {
    name: 'deltoids',
    blendRadius: 9,
    innerBlendRadius: 13,
    shapes: [lateralHead, frontHead, rearHead, joint, belly],
  };
}

function createForearmMuscles(arm: Arm, side: Side): Tissue[] {
  const getArmPoint = createBoneLocator(arm.upperArm, side);
  const getForearmPoint = createBoneLocator(arm.forearm, side);
  const getTwistPoint = createBoneLocator(arm.twist, side);
  const outward = getBoneDirection(arm.forearm, side, [1, 0, 0]);
  const brachioradialis = createSpindle(getArmPoint(18, 245, 4), getTwistPoint(0, 190, 14), {
    width: 23,
    depth: 24,
    outward,
    taper: -0.15,
  });
  const flexors = createSpindle(getForearmPoint(-18, 0, 0), getTwistPoint(-6, 200, -6), {
    width: 27,
    depth: 26,
    outward,
    taper: -0.25,
  });
  return [createTissue('forearms', 16, brachioradialis), createTissue('forearms', 14, flexors)];
}
