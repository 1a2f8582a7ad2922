import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { rotateX } from '../math/transform';
import type { Vector } from '../math/vector';
import { plantHand } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';
import { anchorChest } from '../posing/trunk';
import { CONTACT_HEIGHT } from '../skeleton/proportions';

/** The trunk pivots on the shoulder blades. */
const PIVOT_IN_CHEST: Vector = [0, 215, -15];
const PIVOT_POSITION: Vector = [0, 84, -400];

export const gluteBridge: Demonstration = {
  view: { azimuth: 80, elevation: 9, keyLight: 'low' },
  handShape: 'flat',
  stillPhase: 0.5,
  getPose(phase) {
    const lift = getRepProgress(phase);
    const posture = {
      pelvisRotation: rotateX(lerp(-90, -117, lift)),
      flexion: { chest: 2 * lift, neck: lerp(-6, 32, lift), head: -6 * lift },
      shoulderProtraction: -8,
    };
    return {
      ...anchorChest(posture, PIVOT_IN_CHEST, PIVOT_POSITION),
      getLeg: (side) => ({
        ...placeFoot(side, { lateral: 125, forward: 460, toeOut: 5 }),
        kneeDirection: [0, 1, 0.5],
      }),
      getArm: (side) =>
        plantHand(side, {
          wrist: [300, CONTACT_HEIGHT.wrist, 145],
          elbowDirection: [1, -0.1, 0],
          fingersOut: 5,
        }),
    };
  },
};
