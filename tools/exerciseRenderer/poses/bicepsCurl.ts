import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { IDENTITY_ROTATION } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot, STANDING_HEIGHT } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';

export const bicepsCurl: Demonstration = {
  view: { azimuth: 38, elevation: 7 },
  handShape: 'handleGrip',
  stillPhase: 0.28,
  getPose(phase) {
    const curl = getRepProgress(phase);
    return {
      pelvisPosition: [0, STANDING_HEIGHT, 10],
      pelvisRotation: IDENTITY_ROTATION,
      getLeg: (side) => placeFoot(side, { lateral: 135, toeOut: 10 }),
      // The elbows stay beside the ribs, and the trunk does not swing.
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: lerp(7, 10, curl),
          abduction: 11,
          externalRotation: 6,
          elbowFlexion: lerp(10, 132, curl),
          supination: lerp(74, 96, curl),
        }),
    };
  },
};
