import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { rotateVector, rotateX } from '../math/transform';
import { add, type Vector } from '../math/vector';
import { plantForearm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getHoldBreath, getHoldProgress } from '../posing/tempo';
import { solveSupportedTrunk } from '../posing/trunk';
import type { LegPose, TrunkPose } from '../skeleton/pose';
import {
  CONTACT_HEIGHT,
  SHIN_LENGTH,
  THIGH_LENGTH,
  UPPER_ARM_LENGTH,
} from '../skeleton/proportions';
import { mirrorVector, type Side } from '../skeleton/side';

const LEFT_ELBOW: Vector = [185, CONTACT_HEIGHT.elbow, 520];
const FEET = { lateral: 90, forward: -950 };

export const plank: Demonstration = {
  view: { azimuth: 58, elevation: 5, keyLight: 'low' },
  handShape: 'flat',
  stillPhase: 0.5,
  getPose(phase) {
    const lift = getHoldProgress(phase);
    const getLeg = (side: Side): LegPose =>
      placeFoot(side, { ...FEET, heelLift: lerp(78, 72, lift) });
    // The knees start on the floor and rise until shins, thighs and trunk form one line.
    const shin = rotateVector(rotateX(lerp(104.7, 81.5, lift)), [0, SHIN_LENGTH, 0]);
    const thigh = rotateVector(rotateX(lerp(60, 80, lift)), [0, THIGH_LENGTH, 0]);
    const [, hipHeight, hipForward] = add(getLeg('left').ankle, add(shin, thigh));
    const getTrunk = (pitch: number): TrunkPose => ({
      pelvisPosition: [0, hipHeight, hipForward],
      pelvisRotation: rotateX(pitch),
      flexion: { neck: -3, head: -4 },
      shoulderProtraction: 4 + 4 * getHoldBreath(phase),
    });
    return {
      ...solveSupportedTrunk(getTrunk, [60, 100], {
        side: 'left',
        point: LEFT_ELBOW,
        shoulderDistance: UPPER_ARM_LENGTH,
      }),
      getLeg,
      getArm: (side, shoulder) => plantForearm(side, shoulder, mirrorVector(side, LEFT_ELBOW), -8),
    };
  },
};
