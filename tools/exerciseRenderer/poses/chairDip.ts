import type { Demonstration, Prop } from '../demonstration';
import { lerp } from '../math/scalar';
import { IDENTITY_ROTATION, rotateX } from '../math/transform';
import { plantHand, type HandPlacement } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';
import { anchorShoulders } from '../posing/trunk';
import { CONTACT_HEIGHT } from '../skeleton/proportions';

const SEAT_HEIGHT = 450;
const CHAIR: Prop = {
  material: 'furniture',
  contactPlane: { position: [0, SEAT_HEIGHT, 0], rotation: IDENTITY_ROTATION },
  boxes: [
    // Seat and backrest
    { minimum: [-275, 405, -440], maximum: [275, SEAT_HEIGHT, 0] },
    { minimum: [-260, 690, -436], maximum: [260, 880, -400] },
    // Front legs
    { minimum: [220, 0, -60], maximum: [264, 430, -16] },
    { minimum: [-264, 0, -60], maximum: [-220, 430, -16] },
    // Rear legs, which continue up to the backrest
    { minimum: [220, 0, -440], maximum: [264, 880, -396] },
    { minimum: [-264, 0, -440], maximum: [-220, 880, -396] },
  ],
};
const HANDS: HandPlacement = {
  wrist: [222, SEAT_HEIGHT + CONTACT_HEIGHT.wrist, -82],
  elbowDirection: [0.12, 0, -1],
};

export const chairDip: Demonstration = {
  view: { azimuth: 74, elevation: 9 },
  handShape: 'edgeGrip',
  prop: CHAIR,
  stillPhase: 0.5,
  getPose(phase) {
    const depth = getRepProgress(phase);
    const posture = {
      pelvisRotation: rotateX(lerp(-14, -4, depth)),
      flexion: { lumbar: 6, chest: 6, neck: lerp(3, -2, depth), head: lerp(0, -4, depth) },
      shoulderElevation: lerp(-4, 4, depth),
      shoulderProtraction: lerp(-6, -12, depth),
    };
    return {
      // The elbows stop at 90 degrees, and the back stays close to the seat.
      ...anchorShoulders(posture, [0, lerp(1020, 815, depth), lerp(20, 105, depth)]),
      getLeg: (side) => ({
        ...placeFoot(side, { lateral: 120, forward: 640, toeOut: 5 }),
        kneeDirection: [0, 1, 0.5],
      }),
      getArm: (side) => plantHand(side, HANDS),
    };
  },
};
