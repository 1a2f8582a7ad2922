import type { Demonstration } from '../demonstration';
import { clamp } from '../math/scalar';
import { createTrack } from '../math/track';
import { IDENTITY_ROTATION, rotateX, slerpRotation, type Rotation } from '../math/transform';
import { bendArm, blendArms, plantHand, type HandPlacement } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { solveSupportedTrunk, STRAIGHT_ARM_LENGTH } from '../posing/trunk';
import type { TrunkPose } from '../skeleton/pose';
import { CONTACT_HEIGHT } from '../skeleton/proportions';

const HANDS: HandPlacement = {
  wrist: [262, CONTACT_HEIGHT.wrist, 545],
  elbowDirection: [0.4, 0, -1],
  fingersOut: 8,
};
/** The pelvis height above which the feet leave the floor. */
const TAKE_OFF_HEIGHT = 985;
const HANDS_DOWN_PHASE = 0.22;
const HANDS_UP_PHASE = 0.6;

// Squat until 0.23, kick back until 0.37, plank until 0.47, jump in until 0.59, peak at 0.81.
const getPelvisHeight = createTrack(
  [0.03, 935],
  [0.22, 520],
  [0.24, 520],
  [0.315, 690],
  [0.375, 458],
  [0.465, 458],
  [0.525, 690],
  [0.61, 500],
  [0.68, 600],
  [0.76, TAKE_OFF_HEIGHT],
  [0.81, 1150],
  [0.86, TAKE_OFF_HEIGHT],
  [0.91, 820],
  [1, 935],
);
const getPelvisForward = createTrack(
  [0.03, 10],
  [0.14, -120],
  [0.23, 30],
  [0.3, 62],
  [0.53, 62],
  [0.6, 30],
  [0.68, -100],
  [0.77, 50],
  [0.85, 50],
  [0.91, -60],
  [1, 10],
);
const getLean = createTrack(
  [0.03, 0],
  [0.22, 1],
  [0.6, 1],
  [0.78, 0],
  [0.85, 0],
  [0.91, 0.25],
  [1, 0],
);
const getSpineCurl = createTrack(
  [0.1, 0],
  [0.22, 10],
  [0.28, 10],
  [0.37, 0],
  [0.47, 0],
  [0.56, 10],
  [0.6, 10],
  [0.7, 0],
);
const getFootForward = createTrack([0.255, 0], [0.37, -872], [0.47, -872], [0.585, 0]);
const getKickHeight = createTrack(
  [0.245, 0],
  [0.315, 190],
  [0.375, 0],
  [0.465, 0],
  [0.525, 190],
  [0.595, 0],
);
const getHeelLift = createTrack(
  [0.13, 0],
  [0.23, 48],
  [0.34, 68],
  [0.5, 68],
  [0.6, 46],
  [0.68, 4],
  [0.76, 36],
  [0.86, 36],
  [0.9, 0],
);
const getHandContact = createTrack([0.13, 0], [0.21, 1], [0.62, 1], [0.69, 0]);
const getArmFlexion = createTrack(
  [0.03, 4],
  [0.18, 88],
  [0.63, 88],
  [0.68, 84],
  [0.79, 158],
  [0.83, 158],
  [0.99, 4],
);
const getShoulderElevation = createTrack([0.68, 0], [0.79, 18], [0.83, 18], [0.92, 0]);

function getTrunk(phase: number, pitch: number): TrunkPose {
  const curl = getSpineCurl(phase);
  const lean = getLean(phase);
  return {
    pelvisPosition: [0, getPelvisHeight(phase), getPelvisForward(phase)],
    pelvisRotation: rotateX(pitch),
    flexion: { lumbar: curl, chest: curl, neck: -5 * lean - curl, head: -6 * lean - curl },
    shoulderProtraction: 10 * lean,
    shoulderElevation: getShoulderElevation(phase),
  };
}

/** While the hands are down, the straight arms determine how far the trunk leans. */
function getPelvisRotation(phase: number): Rotation {
  const supportedPhase = clamp(phase, HANDS_DOWN_PHASE, HANDS_UP_PHASE);
  const { pelvisRotation } = solveSupportedTrunk(
    (pitch) => getTrunk(supportedPhase, pitch),
    [30, 110],
    { side: 'left', point: HANDS.wrist, shoulderDistance: STRAIGHT_ARM_LENGTH - 4 },
  );
  return slerpRotation(IDENTITY_ROTATION, pelvisRotation, getLean(phase));
}

export const burpee: Demonstration = {
  view: { azimuth: 68, elevation: 8, keyLight: 'low' },
  handShape: 'flat',
  stillPhase: 0.34,
  getPose(phase) {
    const jumpHeight = Math.max(getPelvisHeight(phase) - TAKE_OFF_HEIGHT, 0);
    const feet = {
      lateral: 135,
      toeOut: 4,
      forward: getFootForward(phase),
      height: getKickHeight(phase) + jumpHeight,
      heelLift: getHeelLift(phase),
    };
    const freeArm = {
      flexion: getArmFlexion(phase),
      abduction: 14,
      externalRotation: -15,
      elbowFlexion: 16,
      supination: -70 * getLean(phase),
    };
    return {
      ...getTrunk(phase, 0),
      pelvisRotation: getPelvisRotation(phase),
      getLeg: (side) => placeFoot(side, feet),
      getArm: (side, shoulder) =>
        blendArms(
          shoulder,
          bendArm(side, shoulder, freeArm),
          plantHand(side, HANDS),
          getHandContact(phase),
        ),
    };
  },
};
