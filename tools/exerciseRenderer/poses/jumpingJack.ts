import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { createTrack } from '../math/track';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { mirrorPhase } from '../posing/tempo';

// These tracks cover the jump outwards. The jump back retraces it.
const getPelvisHeight = createTrack([0, 918], [0.125, 962], [0.25, 1025], [0.375, 915], [0.5, 862]);
const getFootHeight = createTrack([0.1, 0], [0.25, 70], [0.4, 0]);
const getFootSpread = createTrack([0.115, 0], [0.385, 1]);
const getHeelLift = createTrack([0, 4], [0.125, 26], [0.375, 26], [0.5, 4]);
const getArmRaise = createTrack([0, 0], [0.5, 1]);

export const jumpingJack: Demonstration = {
  view: { azimuth: 24, elevation: 6 },
  handShape: 'flat',
  stillPhase: 0.39,
  getPose(phase) {
    const trackPhase = mirrorPhase(phase);
    const spread = getFootSpread(trackPhase);
    const raise = getArmRaise(trackPhase);
    return {
      pelvisPosition: [0, getPelvisHeight(trackPhase), 25],
      pelvisRotation: rotateX(3),
      flexion: { chest: -2 },
      shoulderElevation: 20 * raise ** 2,
      getLeg: (side) =>
        placeFoot(side, {
          lateral: lerp(85, 370, spread),
          toeOut: lerp(5, 20, spread),
          height: getFootHeight(trackPhase),
          heelLift: getHeelLift(trackPhase),
        }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: lerp(4, -6, raise),
          abduction: lerp(11, 162, raise),
          externalRotation: lerp(10, 80, raise),
          elbowFlexion: lerp(10, 42, raise),
          supination: 10 * raise,
        }),
    };
  },
};
