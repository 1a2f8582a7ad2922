import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';

export const squat: Demonstration = {
  view: { azimuth: 72, elevation: 8 },
  handShape: 'relaxed',
  stillPhase: 0.5,
  getPose(phase) {
    const depth = getRepProgress(phase);
    // The hips move back before they move down.
    const descent = depth ** 1.25;
    return {
      pelvisPosition: [0, lerp(933, 470, descent), lerp(10, -205, depth)],
      pelvisRotation: rotateX(36 * depth),
      flexion: { lumbar: 2 * depth, chest: -3 * depth, neck: -10 * depth, head: -12 * depth },
      shoulderProtraction: 10 * depth,
      shoulderElevation: 7 * depth,
      getLeg: (side) => placeFoot(side, { lateral: 185, toeOut: 19 }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: lerp(6, 118, depth),
          abduction: lerp(11, 2, depth),
          externalRotation: -15,
          elbowFlexion: lerp(18, 10, depth),
          supination: lerp(5, -60, depth),
        }),
    };
  },
};
