/** The torso, in the world coordinates of the standing figure. */
import { createBoneLocator, createSideLocator, createTissue, type Tissue } from './tissue';
import { combineRotations, IDENTITY_TRANSFORM, rotateX, rotateY, rotateZ } from '../math/transform';
import { lerpVector, type Vector } from '../math/vector';
import { createLoft, type LoftSection } from '../sdf/loft';
import { createCapsule, createEllipsoid, createSpindle } from '../sdf/shapes';
import { getSideSign, SIDES, type Side } from '../skeleton/side';
import type { Limbs, Skeleton } from '../skeleton/skeleton';

const TORSO_SECTIONS: LoftSection[] = [
  [845, 40, 40, -40],
  [885, 115, 78, -75],
  [940, 148, 88, -92],
  [1000, 148, 90, -90],
  [1060, 138, 93, -78],
  [1120, 133, 97, -76],
  [1200, 143, 106, -89],
  [1280, 157, 112, -107],
  [1360, 164, 102, -117],
  [1430, 166, 72, -110],
  [1475, 140, 40, -94],
  [1520, 50, 5, -68],
];
const TORSO_SQUARENESS = 0.25;
const ABDOMINAL_ROWS: { center: Vector; pitch: number }[] = [
  { center: [34, 1248, 98], pitch: 3 },
  { center: [34, 1183, 92], pitch: 7 },
  { center: [34, 1118, 86], pitch: 5 },
];
const SERRATUS_SLIPS: { start: Vector; end: Vector }[] = [
  { start: [147, 1300, 12], end: [106, 1240, 71] },
  { start: [141, 1264, 12], end: [102, 1204, 68] },
  { start: [135, 1228, 12], end: [98, 1168, 65] },
];
const FORWARD: Vector = [0, 0, 1];

export function createTorsoTissues(skeleton: Skeleton): Tissue[] {
  const trunk = createLoft(IDENTITY_TRANSFORM, TORSO_SECTIONS, TORSO_SQUARENESS);
  const neck = createCapsule([0, 1470, -22], [0, 1640, -4], 61, 53);
  return [
    { name: 'base', blendRadius: 0, innerBlendRadius: 25, shapes: [trunk, neck] },
    ...SIDES.flatMap((side) => [
      ...createBackMuscles(skeleton[side], side),
      ...createAbdominalWall(side),
      ...createChestMuscles(skeleton[side], side),
      ...createGlutes(skeleton[side], side),
    ]),
  ];
}

function createBackMuscles(limbs: Limbs, side: Side): Tissue[] {
  const getTorsoPoint = createSideLocator(side);
  const getClaviclePoint = createBoneLocator(limbs.clavicle, side);
  const getArmPoint = createBoneLocator(limbs.upperArm, side);
  const latInsertion = lerpVector(getTorsoPoint(170, 1440, -45), getArmPoint(-10, 40, -20), 0.3);
  return [
    {
      name: 'lats',
      blendRadius: 25,
      innerBlendRadius: 15,
      shapes: [
        createSpindle(getTorsoPoint(60, 1080, -35), latInsertion, {
          width: 62,
          depth: 38,
          outward: getTorsoPoint(0.7, 0, -1),
          taper: 0.25,
        }),
        createCapsule(getTorsoPoint(118, 1340, -52), getArmPoint(-8, 50, -12), 36, 28),
      ],
    },
    {
      name: 'trapezius',
      blendRadius: 28,
      innerBlendRadius: 15,
      shapes: [
        createCapsule(getTorsoPoint(20, 1522, -30), getClaviclePoint(150, 18, -28), 41, 32),
        createSpindle(getTorsoPoint(35, 1540, -60), getTorsoPoint(18, 1200, -90), {
          width: 48,
          depth: 32,
          outward: FORWARD,
          taper: -0.35,
        }),
      ],
    },
    createTissue(
      'infraspinatus',
      25,
      createEllipsoid(
        getTorsoPoint(105, 1385, -78),
        [62, 70, 30],
        rotateY(getSideSign(side) * -24),
      ),
    ),
    createTissue('rhomboids', 10, createEllipsoid(getTorsoPoint(58, 1370, -88), [72, 135, 30])),
    createTissue(
      'erectors',
      18,
      createSpindle(getTorsoPoint(30, 960, -58), getTorsoPoint(35, 1330, -73), {
        width: 28,
        depth: 28,
        outward: FORWARD,
      }),
    ),
  ];
}

function createAbdominalWall(side: Side): Tissue[] {
  const getTorsoPoint = createSideLocator(side);
  const oblique = createSpindle(getTorsoPoint(108, 1220, 30), getTorsoPoint(108, 965, 28), {
    width: 55,
    depth: 29,
    outward: getTorsoPoint(1, 0, 0.45),
    taper: 0.15,
  });
  const serratusSlips = SERRATUS_SLIPS.map(({ start, end }) =>
    createSpindle(getTorsoPoint(...start), getTorsoPoint(...end), {
      width: 16,
      depth: 13,
      outward: getTorsoPoint(1, 0, 0.6),
    }),
  );
  const upperAbdominals = ABDOMINAL_ROWS.map(({ center, pitch }) => {
    const rotation = combineRotations(rotateY(getSideSign(side) * 11), rotateX(pitch));
    return createEllipsoid(getTorsoPoint(...center), [39, 44, 21], rotation);
  });
  const lowerAbdominal = createSpindle(getTorsoPoint(32, 1110, 82), getTorsoPoint(16, 920, 74), {
    width: 35,
    depth: 21,
    outward: FORWARD,
    taper: -0.25,
  });
  return [
    createTissue('obliques', 16, oblique),
    ...serratusSlips.map((shape) => createTissue('serratus', 12, shape)),
    ...upperAbdominals.map((shape) => createTissue('abdominals', 9, shape)),
    createTissue('abdominals', 12, lowerAbdominal),
  ];
}

function createChestMuscles(limbs: Limbs, side: Side): Tissue[] {
  const sign = getSideSign(side);
  const getTorsoPoint = createSideLocator(side);
  const getClaviclePoint = createBoneLocator(limbs.clavicle, side);
  const getArmPoint = createBoneLocator(limbs.upperArm, side);
  const pectoralRotation = combineRotations(rotateY(sign * 13), rotateX(-21), rotateZ(sign * 12));
  const collarbone = createCapsule(getClaviclePoint(6, -4, 20), getClaviclePoint(140, -12, -8), 8);
  const sternomastoid = createSpindle(getTorsoPoint(10, 1450, 38), getTorsoPoint(50, 1670, -14), {
    width: 14,
    depth: 15,
    outward: FORWARD,
  });
  return [
    {
      name: 'pectorals',
      blendRadius: 11,
      innerBlendRadius: 22,
      shapes: [
        createEllipsoid(getTorsoPoint(72, 1368, 79), [90, 74, 27], pectoralRotation),
        createCapsule(getTorsoPoint(33, 1323, 100), getTorsoPoint(105, 1326, 83), 16, 19),
        createCapsule(getTorsoPoint(112, 1345, 69), getArmPoint(-5, 40, 12), 28, 22),
        createSpindle(getTorsoPoint(8, 1415, 62), getArmPoint(0, 25, 20), {
          width: 40,
          depth: 23,
          outward: getTorsoPoint(0.2, 0.6, 1),
        }),
      ],
    },
    createTissue('base', 22, collarbone),
    createTissue('neck', 16, sternomastoid),
  ];
}

function createGlutes(limbs: Limbs, side: Side): Tissue[] {
  const getTorsoPoint = createSideLocator(side);
  const getThighPoint = createBoneLocator(limbs.thigh, side);
  const insertion = lerpVector(getTorsoPoint(85, 820, -60), getThighPoint(0, 120, -52), 0.5);
  const maximus = createSpindle(getTorsoPoint(56, 1035, -42), insertion, {
    width: 78,
    depth: 68,
    outward: FORWARD,
    taper: 0.1,
  });
  const medius = createSpindle(getTorsoPoint(100, 1040, -26), getTorsoPoint(126, 870, -32), {
    width: 56,
    depth: 34,
    outward: getTorsoPoint(1, 0, -0.45),
  });
  return [createTissue('glutes', 22, maximus), createTissue('glutes', 22, medius)];
}
