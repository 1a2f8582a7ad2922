import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { IDENTITY_ROTATION, rotateY } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot, STANDING_HEIGHT } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';
import { getSideSign } from '../skeleton/side';

/** The arms move this many degrees in front of the frontal plane, as the shoulder blades lie. */
const SCAPULAR_PLANE_ANGLE = 24;

export const shoulderPress: Demonstration = {
  view: { azimuth: 26, elevation: 6 },
  handShape: 'handleGrip',
  stillPhase: 0.24,
  getPose(phase) {
    const press = getRepProgress(phase);
    // The two angles add up to about 180 degrees, which keeps each wrist above its elbow.
    const angles = {
      abduction: lerp(46, 168, press),
      elbowFlexion: lerp(132, 16, press),
      externalRotation: 90,
      supination: -56,
    };
    return {
      pelvisPosition: [0, STANDING_HEIGHT, 10],
      pelvisRotation: IDENTITY_ROTATION,
      shoulderElevation: lerp(1, 19, press),
      getLeg: (side) => placeFoot(side, { lateral: 145, toeOut: 10 }),
      getArm: (side, { position }) =>
        bendArm(
          side,
          { position, rotation: rotateY(-getSideSign(side) * SCAPULAR_PLANE_ANGLE) },
          angles,
        ),
    };
  },
};
