import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { createTrack } from '../math/track';
import { bendArm, blendArms } from '../posing/arms';
import { createHighPlank } from '../posing/highPlank';
import { alternateSides } from '../posing/tempo';
import { getSideSign } from '../skeleton/side';

const getDepth = createTrack([0, 0], [0.2, 1], [0.4, 0]);

// These tracks run on the phase difference from the top of the rotation, before or after it.
const TOP_PHASE = 0.7;
const getOpening = createTrack([0.04, 1], [0.28, 0]);
const getHandRelease = createTrack([0.21, 1], [0.3, 0]);
const getElbowFlexion = createTrack([0.05, 4], [0.24, 80]);

export const pushUpWithRotation: Demonstration = {
  view: { azimuth: 50, elevation: 9, keyLight: 'low' },
  handShape: 'flat',
  repCount: 2,
  stillPhase: TOP_PHASE / 2,
  getPose(phase) {
    const { activeSide, repPhase } = alternateSides(phase);
    const phaseFromTop = Math.abs(repPhase - TOP_PHASE);
    const opening = getOpening(phaseFromTop);
    const plank = createHighPlank(getDepth(repPhase), getSideSign(activeSide) * 86 * opening);
    const raisedArm = {
      flexion: lerp(38, 10, opening),
      abduction: lerp(12, 106, opening),
      elbowFlexion: getElbowFlexion(phaseFromTop),
      supination: lerp(-80, 20, opening),
      externalRotation: 55 * opening,
    };
    return {
      ...plank,
      getArm: (side, shoulder) =>
        blendArms(
          shoulder,
          plank.getArm(side, shoulder),
          bendArm(side, shoulder, raisedArm),
          side === activeSide ? getHandRelease(phaseFromTop) : 0,
        ),
    };
  },
};
