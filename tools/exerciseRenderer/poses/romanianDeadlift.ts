import type { Demonstration } from '../demonstration';
import { lerp } from '../math/scalar';
import { createTrack } from '../math/track';
import { rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getRepProgress } from '../posing/tempo';

/** Degrees in front of the vertical. It keeps the dumbbells close to the legs all the way down. */
const getArmAngle = createTrack([0, 14], [0.45, -5], [1, -11]);

export const romanianDeadlift: Demonstration = {
  view: { azimuth: 107, elevation: 7 },
  handShape: 'handleGrip',
  stillPhase: 0.5,
  getPose(phase) {
    const hinge = getRepProgress(phase);
    const lean = 74 * hinge;
    return {
      // The hips travel back over almost vertical shins, and the spine stays straight.
      pelvisPosition: [0, lerp(934, 897, hinge ** 2), lerp(10, -195, hinge)],
      pelvisRotation: rotateX(lean),
      flexion: { neck: -5 * hinge, head: -5 * hinge },
      getLeg: (side) => placeFoot(side, { lateral: 120, toeOut: 5 }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: lean + getArmAngle(hinge),
          abduction: 3,
          externalRotation: -25,
          elbowFlexion: 5,
          supination: -60,
        }),
    };
  },
};
