import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';

const TRUNK_LEAN = 56;

export const bentOverRow: Demonstration = {
  view: { azimuth: 104, elevation: 20 },
  handShape: 'handleGrip',
  stillPhase: 0.5,
  getPose(phase) {
    const pull = getRepProgress(phase);
    return {
      pelvisPosition: [0, 880, -150],
      pelvisRotation: rotateX(TRUNK_LEAN),
      flexion: { chest: -2, neck: -4, head: -4 },
      shoulderProtraction: lerp(12, -16, pull),
      getLeg: (side) => placeFoot(side, { lateral: 125, toeOut: 6 }),
      // The arms hang vertically, then the elbows travel past the ribs towards the hips.
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: lerp(TRUNK_LEAN - 6, -30, pull),
          abduction: lerp(6, 18, pull),
          elbowFlexion: lerp(8, 102, pull),
        }),
    };
  },
};
