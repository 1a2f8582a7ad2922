import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import {
  combineRotations,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  toWorldPoint,
  type Transform,
} from '../math/transform';
import type { Vector } from '../math/vector';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';
import type { ArmPose, TrunkPose } from '../skeleton/pose';
import { getSideSign, mirrorVector, type Side } from '../skeleton/side';
import { solveSpine } from '../skeleton/skeleton';

/** In the head's coordinates: the fingertips rest behind the ear and do not pull on the neck. */
const WRIST_BESIDE_HEAD: Vector = [160, 10, 10];

function placeHandBehindEar(side: Side, head: Transform): ArmPose {
  const sign = getSideSign(side);
  return {
    wrist: toWorldPoint(head, mirrorVector(side, WRIST_BESIDE_HEAD)),
    handRotation: combineRotations(
      head.rotation,
      rotateY(sign * -42),
      rotateZ(sign * -108),
      rotateY(sign * 90),
    ),
    elbowDirection: rotateVector(head.rotation, mirrorVector(side, [1, 0.3, 0.35])),
  };
}

export const crunch: Demonstration = {
  view: { azimuth: 58, elevation: 27 },
  handShape: 'relaxed',
  stillPhase: 0.5,
  getPose(phase) {
    const curl = getRepProgress(phase);
    // The shoulder blades leave the floor while the lower back stays on it.
    const trunk: TrunkPose = {
      pelvisPosition: [0, 108, 100],
      pelvisRotation: rotateX(-93),
      flexion: {
        lumbar: lerp(4, 15, curl),
        chest: lerp(3, 24, curl),
        neck: lerp(4, 9, curl),
        head: 3 * curl,
      },
      shoulderElevation: 10,
    };
    return {
      ...trunk,
      getLeg: (side) => ({
        ...placeFoot(side, { lateral: 125, forward: 620, toeOut: 5 }),
        kneeDirection: [0, 1, 0],
      }),
      getArm: (side) => placeHandBehindEar(side, solveSpine(trunk).head),
    };
  },
};
