import type { Demonstration } from '../demonstration';
import { createTrack } from '../math/track';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { mirrorPhase } from '../posing/tempo';

// These tracks run from the middle of a foot's contact (0) to the top of its knee lift (0.5).
const getFootHeight = createTrack([0.14, 0], [0.5, 410]);
const getFootForward = createTrack([0.18, 0], [0.5, 340]);
const getHeelLift = createTrack([0, 10], [0.18, 32], [0.5, 26]);
const getArmFlexion = createTrack([0, 42], [0.5, -38]);
const getPelvisHeight = createTrack([0, 935], [0.25, 1000], [0.5, 935]);

export const highKnees: Demonstration = {
  view: { azimuth: 56, elevation: 8 },
  handShape: 'fist',
  stillPhase: 0.5,
  getPose(phase) {
    const leftPhase = mirrorPhase(phase);
    const trackPhases = { left: leftPhase, right: 0.5 - leftPhase };
    return {
      pelvisPosition: [0, getPelvisHeight(leftPhase), 60],
      pelvisRotation: rotateX(-3),
      flexion: { lumbar: 4, chest: 1 },
      getLeg: (side) =>
        placeFoot(side, {
          lateral: 100,
          forward: getFootForward(trackPhases[side]),
          height: getFootHeight(trackPhases[side]),
          heelLift: getHeelLift(trackPhases[side]),
        }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: getArmFlexion(trackPhases[side]),
          abduction: 14,
          externalRotation: -10,
          elbowFlexion: 92,
        }),
    };
  },
};
