import { createBoneLocator, createTissue, getBoneDirection, type Tissue } from './tissue';
import { lerpVector } from '../math/vector';
import { createLoft, type LoftSection } from '../sdf/loft';
import { createEllipsoid, createSphere, createSpindle } from '../sdf/shapes';
import type { Side } from '../skeleton/side';
import type { Leg } from '../skeleton/skeleton';

const THIGH_SECTIONS: LoftSection[] = [
  [70, 30, 30, -30],
  [0, 69, 68, -66],
  [-100, 83, 80, -82],
  [-200, 78, 79, -77],
  [-300, 64, 65, -63],
  [-380, 51, 51, -49],
  [-430, 45, 42, -42],
];
const SHIN_SECTIONS: LoftSection[] = [
  [0, 44, 40, -40],
  [-60, 48, 44, -52],
  [-140, 53, 43, -64],
  [-250, 42, 36, -50],
  [-350, 30, 30, -34],
  [-440, 30, 33, -34],
];
/** No wider than the lofts: blending coincident surfaces would inflate them into a ring. */
const KNEE_RADIUS = 44;

export function createLegTissues(leg: Leg, side: Side): Tissue[] {
  const getThighPoint = createBoneLocator(leg.thigh, side);
  const getShinPoint = createBoneLocator(leg.shin, side);
  const patellaCenter = lerpVector(getThighPoint(0, 425, 31), getShinPoint(0, -5, 31), 0.5);
  return [
    {
      name: 'base',
      blendRadius: 0,
      innerBlendRadius: 6,
      shapes: [
        createLoft(leg.thigh, THIGH_SECTIONS),
        createLoft(leg.shin, SHIN_SECTIONS),
        createSphere(leg.shin.position, KNEE_RADIUS),
      ],
    },
    createTissue('base', 22, createEllipsoid(patellaCenter, [23, 28, 16], leg.shin.rotation)),
    ...createThighMuscles(leg, side),
    ...createShinMuscles(leg, side),
  ];
}

function createThighMuscles({ thigh }: Leg, side: Side): Tissue[] {
  const getThighPoint = createBoneLocator(thigh, side);
  const forward = getBoneDirection(thigh, side, [0, 0, 1]);
  const adductors = createSpindle(getThighPoint(-42, 0, 0), getThighPoint(-28, 350, -5), {
    width: 48,
    depth: 40,
    outward: getBoneDirection(thigh, side, [1, 0, 0]),
    taper: -0.2,
  });
  const hamstringSize = { width: 38, depth: 42, outward: forward };
  const semitendinosus = createSpindle(
    getThighPoint(-14, 40, -45),
    getThighPoint(-22, 400, -26),
    hamstringSize,
  );
  const bicepsFemoris = createSpindle(
    getThighPoint(38, 40, -44),
    getThighPoint(22, 400, -26),
    hamstringSize,
  );
  const vastusLateralis = createSpindle(getThighPoint(54, 30, 12), getThighPoint(27, 415, 16), {
    width: 57,
    depth: 43,
    outward: getBoneDirection(thigh, side, [1, 0, 0.35]),
  });
  const vastusMedialis = createSpindle(getThighPoint(-22, 150, 38), getThighPoint(-27, 425, 18), {
    width: 37,
    depth: 36,
    outward: getBoneDirection(thigh, side, [-1, 0, 1]),
    taper: 0.25,
  });
  const rectusFemoris = createSpindle(getThighPoint(10, 10, 52), getThighPoint(2, 390, 42), {
    width: 39,
    depth: 41,
    outward: forward,
  });
  return [
    createTissue('adductors', 16, adductors),
    createTissue('hamstrings', 14, semitendinosus),
    createTissue('hamstrings', 14, bicepsFemoris),
    createTissue('quadriceps', 12, vastusLateralis),
    createTissue('quadriceps', 12, vastusMedialis),
    createTissue('quadriceps', 9, rectusFemoris),
  ];
}

function createShinMuscles({ shin }: Leg, side: Side): Tissue[] {
  const getShinPoint = createBoneLocator(shin, side);
  const outward = getBoneDirection(shin, side, [0, 0, 1]);
  const medialCalf = createSpindle(getShinPoint(-20, -10, -32), getShinPoint(-15, 300, -28), {
    width: 35,
    depth: 39,
    outward,
    taper: -0.1,
  });
  const lateralCalf = createSpindle(getShinPoint(24, -10, -30), getShinPoint(18, 270, -28), {
    width: 32,
    depth: 35,
    outward,
    taper: -0.1,
  });
  const tibialis = createSpindle(getShinPoint(20, 40, 20), getShinPoint(8, 360, 12), {
    width: 22,
    depth: 23,
    outward,
    taper: -0.2,
  });
  return [
    createTissue('calves', 16, medialCalf),
    createTissue('calves', 12, lateralCalf),
    createTissue('tibialis', 12, tibialis),
  ];
}
