import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { combineRotations, rotateX, rotateY, type Rotation } from '../math/transform';
import type { Vector } from '../math/vector';
import { bendArm, plantForearm } from '../posing/arms';
import { getHoldBreath, getHoldProgress } from '../posing/tempo';
import { extendLegs, solveSupportedTrunk } from '../posing/trunk';
import type { LegPose, TrunkPose } from '../skeleton/pose';
import { CONTACT_HEIGHT, UPPER_ARM_LENGTH } from '../skeleton/proportions';
import type { Side } from '../skeleton/side';

const RIGHT_ELBOW: Vector = [-15, CONTACT_HEIGHT.elbow, 570];
/** The feet are stacked. */
const ANKLES: Record<Side, Vector> = { right: [0, 68, -740], left: [0, 163, -769] };

/** Lying on the right side, with the head end raised by `incline` degrees. */
function getSideLyingRotation(incline: number): Rotation {
  return combineRotations(rotateX(90 - incline), rotateY(90));
}

function getLeg(side: Side): LegPose {
  return {
    ankle: ANKLES[side],
    footRotation: getSideLyingRotation(17),
    toeBend: 0,
    kneeDirection: [1, 0, 0],
  };
}

export const sidePlank: Demonstration = {
  view: { azimuth: 62, elevation: 12, keyLight: 'low' },
  handShape: 'flat',
  stillPhase: 0.5,
  getPose(phase) {
    const lift = getHoldProgress(phase);
    const legRotation = getSideLyingRotation(lerp(3.5, 17, lift));
    const pelvisRotation = getSideLyingRotation(17);
    const getTrunk = (sideBend: number): TrunkPose => ({
      pelvisPosition: extendLegs(pelvisRotation, getLeg, legRotation),
      pelvisRotation,
      sideBend: { lumbar: sideBend, chest: sideBend },
      shoulderElevation: lerp(6, 2, lift),
    });
    const topArm = {
      abduction: lerp(23, 104, lift) + 2 * getHoldBreath(phase),
      externalRotation: 40 * lift,
      elbowFlexion: 6,
      supination: 45 * lift,
    };
    return {
      ...solveSupportedTrunk(getTrunk, [-8, 35], {
        side: 'right',
        point: RIGHT_ELBOW,
        shoulderDistance: UPPER_ARM_LENGTH,
      }),
      getLeg,
      getArm: (side, shoulder) =>
        side === 'right'
          ? plantForearm(side, shoulder, RIGHT_ELBOW, -90)
          : bendArm(side, shoulder, topArm),
    };
  },
};
