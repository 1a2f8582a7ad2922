import type { Demonstration, Prop } from '../demonstration';
import { lerp } from '../math/scalar';
import { IDENTITY_ROTATION, rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot } from '../posing/legs';
import { getHoldBreath, getHoldProgress } from '../posing/tempo';
import { CONTACT_HEIGHT, SHIN_LENGTH, THIGH_LENGTH } from '../skeleton/proportions';

const WALL_FACE = -116;
const WALL: Prop = {
  material: 'wall',
  contactPlane: { position: [0, 0, WALL_FACE], rotation: rotateX(90) },
  boxes: [{ minimum: [-560, 0, -180], maximum: [480, 1740, WALL_FACE] }],
};
/** Thighs level and shins vertical. */
const SEATED_HEIGHT = CONTACT_HEIGHT.ankle + SHIN_LENGTH;

export const wallSit: Demonstration = {
  view: { azimuth: 68, elevation: 8 },
  handShape: 'relaxed',
  prop: WALL,
  stillPhase: 0.5,
  getPose(phase) {
    const depth = getHoldProgress(phase);
    const breath = getHoldBreath(phase);
    return {
      pelvisPosition: [0, lerp(800, SEATED_HEIGHT, depth), -4],
      pelvisRotation: IDENTITY_ROTATION,
      flexion: { chest: 1, neck: -2, head: -1.5 * breath },
      shoulderElevation: 3 * breath,
      getLeg: (side) => placeFoot(side, { lateral: 125, forward: THIGH_LENGTH, toeOut: 4 }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, { flexion: -8, abduction: 20, elbowFlexion: 5, supination: -80 }),
    };
  },
};
