/** The head, in the world coordinates of the standing figure. */
import { createSideLocator, createTissue, type Tissue } from './tissue';
import { lerp, smoothstep } from '../math/scalar';
import { createTrack } from '../math/track';
import { combineRotations, IDENTITY_TRANSFORM, rotateX, rotateY } from '../math/transform';
import type { Vector } from '../math/vector';
import { createLoft, type LoftSection } from '../sdf/loft';
import { createCapsule, createEllipsoid } from '../sdf/shapes';
import { getSideSign, SIDES, type Side } from '../skeleton/side';

const FACE_SECTIONS: LoftSection[] = [
  [1570, 18, 88, 50],
  [1587, 38, 96, 12],
  [1618, 57, 96, -18],
  [1660, 67, 95, -40],
  [1710, 64, 91, -60],
  [1740, 50, 75, -50],
];

/** The hairline's height by z: nape, above the ear, sideburn, forehead. */
const getHairlineHeight = createTrack(
  [-55, 1638],
  [-10, 1704],
  [8, 1704],
  [18, 1680],
  [24, 1680],
  [58, 1748],
);
const HAIRLINE_SOFTNESS_MM = 4;
const HAIR_THICKNESS = { sides: 1.2, top: 12 };
/** The hair thickens between these heights, measured on a plane that tilts down to the brow. */
const HAIR_FADE = { start: 1750, end: 1820, forwardTilt: 0.4 };

export function createHeadTissues(): Tissue[] {
  const skull = createEllipsoid([0, 1706, 3], [75, 84, 94]);
  const face = createLoft(IDENTITY_TRANSFORM, FACE_SECTIONS);
  const noseBridge = createCapsule([0, 1692, 87], [0, 1656, 102], 5, 8);
  const nostrils = createEllipsoid([0, 1652, 94], [16, 8, 9]);
  const lips = createEllipsoid([0, 1622, 89], [27, 12, 11]);
  const mouth = createEllipsoid([0, 1622, 104], [30, 1.2, 5]);
  return [
    { name: 'base', blendRadius: 0, innerBlendRadius: 12, shapes: [skull, face] },
    ...SIDES.flatMap(createPairedFeatures),
    { name: 'base', blendRadius: 14, innerBlendRadius: 6, shapes: [noseBridge, nostrils] },
    createTissue('base', 12, lips),
    createTissue('cavity', 4, mouth),
  ];
}

/** Returns 1 above the hairline and 0 below it. */
export function getHairCoverage([, height, forward]: Vector): number {
  return smoothstep(
    -HAIRLINE_SOFTNESS_MM,
    HAIRLINE_SOFTNESS_MM,
    height - getHairlineHeight(forward),
  );
}

export function getHairThickness(point: Vector): number {
  const tiltedHeight = point[1] + HAIR_FADE.forwardTilt * point[2];
  const topWeight = smoothstep(HAIR_FADE.start, HAIR_FADE.end, tiltedHeight);
  return getHairCoverage(point) * lerp(HAIR_THICKNESS.sides, HAIR_THICKNESS.top, topWeight);
}

function createPairedFeatures(side: Side): Tissue[] {
  const getHeadPoint = createSideLocator(side);
  const brow = createCapsule(getHeadPoint(10, 1702, 86), getHeadPoint(42, 1704, 72), 7);
  const eyeSocket = createEllipsoid(getHeadPoint(33, 1685, 104), [18, 9, 16]);
  const earRotation = combineRotations(rotateY(getSideSign(side) * -22), rotateX(-12));
  const ear = createEllipsoid(getHeadPoint(73, 1674, -3), [8, 24, 14], earRotation);
  return [
    createTissue('base', 12, brow),
    createTissue('cavity', 18, eyeSocket),
    createTissue('base', 5, ear),
  ];
}
