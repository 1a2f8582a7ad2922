/** The hand, in bone coordinates: the palm faces medially and the thumb is on the forward edge. */
import { createBoneLocator, createTissue, type BoneLocator, type Tissue } from './tissue';
import { getElement } from '../math/array';
import { toRadians } from '../math/scalar';
import type { Transform } from '../math/transform';
import { addScaled, type Vector } from '../math/vector';
import { createCapsule, createEllipsoid, createRoundedBox, type Shape } from '../sdf/shapes';
import type { Side } from '../skeleton/side';

export type HandShape = 'flat' | 'relaxed' | 'fist' | 'handleGrip' | 'edgeGrip';

interface Articulation {
  /** Degrees at each finger joint, from the knuckle outwards. */
  flexion: [number, number, number];
  /** The fingers' sideways slope per millimetre of offset from the middle of the palm. */
  spread: number;
  thumbJoint: Vector;
  thumbTip: Vector;
}

interface Finger {
  knuckle: Vector;
  lengthScale: number;
}

const ARTICULATIONS: Record<HandShape, Articulation> = {
  flat: { flexion: [6, 2, 0], spread: 0.006, thumbJoint: [-8, 60, 58], thumbTip: [-12, 92, 82] },
  relaxed: {
    flexion: [12, 18, 12],
    spread: 0.001,
    thumbJoint: [-18, 65, 46],
    thumbTip: [-24, 108, 50],
  },
  fist: { flexion: [75, 90, 55], spread: 0, thumbJoint: [-36, 58, 42], thumbTip: [-54, 86, 20] },
  handleGrip: {
    flexion: [55, 75, 48],
    spread: 0,
    thumbJoint: [-48, 55, 38],
    thumbTip: [-60, 92, 20],
  },
  edgeGrip: {
    flexion: [48, 40, 8],
    spread: 0.001,
    thumbJoint: [-8, 58, 52],
    thumbTip: [-12, 94, 60],
  },
};
const FINGERS: Finger[] = [
  { knuckle: [0, 88, 30], lengthScale: 0.96 },
  { knuckle: [0, 92, 10], lengthScale: 1.04 },
  { knuckle: [0, 88, -10], lengthScale: 0.98 },
  { knuckle: [0, 85, -29], lengthScale: 0.8 },
];
const PHALANGES = [
  { length: 42, startRadius: 10.8, endRadius: 9.8 },
  { length: 26, startRadius: 9.8, endRadius: 8.8 },
  { length: 21, startRadius: 8.8, endRadius: 7.8 },
];

export function createHandTissues(hand: Transform, side: Side, handShape: HandShape): Tissue[] {
  const getHandPoint = createBoneLocator(hand, side);
  const articulation = ARTICULATIONS[handShape];
  const thumbJoint = getHandPoint(...articulation.thumbJoint);
  const wrist = createEllipsoid(getHandPoint(0, 4, 0), [17, 22, 24], hand.rotation);
  const palm = createRoundedBox(getHandPoint(-2, 56, 0), [14, 44, 38], 13.5, hand.rotation);
  const thumbBase = createCapsule(getHandPoint(-8, 22, 16), thumbJoint, 18, 12);
  const thumb = createCapsule(thumbJoint, getHandPoint(...articulation.thumbTip), 12, 9.5);
  return [
    { name: 'base', blendRadius: 8, innerBlendRadius: 12, shapes: [wrist, palm, thumbBase] },
    createTissue('base', 3, thumb),
    ...FINGERS.map((finger) => createFinger(finger, articulation, getHandPoint)),
  ];
}

function createFinger(
  finger: Finger,
  articulation: Articulation,
  getHandPoint: BoneLocator,
): Tissue {
  const sidewaysSlope = finger.knuckle[2] * articulation.spread;
  const shapes: Shape[] = [];
  let start = finger.knuckle;
  let angle = 0;
  for (const [jointIndex, { length, startRadius, endRadius }] of PHALANGES.entries()) {
    angle += toRadians(getElement(articulation.flexion, jointIndex));
    const direction: Vector = [-Math.sin(angle), Math.cos(angle), sidewaysSlope];
    const end = addScaled(start, direction, length * finger.lengthScale);
    shapes.push(
      createCapsule(getHandPoint(...start), getHandPoint(...end), startRadius, endRadius),
    );
    start = end;
  }
  return { name: 'base', blendRadius: 4, innerBlendRadius: 1, shapes };
}
