import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { createTrack } from '../math/track';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot, STANDING_HEIGHT } from '../posing/legs';
import { alternateSides, mirrorPhase } from '../posing/tempo';

/** Long enough for both knees to reach 90 degrees with the front knee over its ankle. */
const STRIDE = 960;

// These tracks cover the way down. The way back retraces it.
const getPelvisHeight = createTrack([0.03, STANDING_HEIGHT], [0.15, 905], [0.28, 790], [0.47, 525]);
const getPelvisForward = createTrack([0.03, 10], [0.28, 500], [0.47, 560]);
const getFrontForward = createTrack([0.05, 0], [0.28, STRIDE]);
const getFrontHeight = createTrack([0.03, 0], [0.15, 120], [0.25, 75], [0.3, 0]);
const getFrontHeelLift = createTrack([0.03, 0], [0.11, 22], [0.25, -14], [0.3, 0]);
const getRearHeelLift = createTrack([0.15, 0], [0.47, 68]);
const getArmSwing = createTrack([0.03, 0], [0.42, 1]);

export const lunge: Demonstration = {
  view: { azimuth: 72, elevation: 8 },
  handShape: 'fist',
  repCount: 2,
  stillPhase: 0.25,
  getPose(phase) {
    const { activeSide, repPhase } = alternateSides(phase);
    const trackPhase = mirrorPhase(repPhase);
    const frontFoot = {
      forward: getFrontForward(trackPhase),
      height: getFrontHeight(trackPhase),
      heelLift: getFrontHeelLift(trackPhase),
    };
    const rearFoot = { heelLift: getRearHeelLift(trackPhase) };
    const swing = getArmSwing(trackPhase);
    return {
      pelvisPosition: [0, getPelvisHeight(trackPhase), getPelvisForward(trackPhase)],
      pelvisRotation: rotateX(8 * swing),
      flexion: { lumbar: -4 * swing, head: -3 * swing },
      getLeg: (side) =>
        placeFoot(side, { lateral: 110, ...(side === activeSide ? frontFoot : rearFoot) }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: (side === activeSide ? -36 : 24) * swing,
          abduction: 13,
          externalRotation: -8,
          elbowFlexion: lerp(82, 105, swing),
        }),
    };
  },
};
