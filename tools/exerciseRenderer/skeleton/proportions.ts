/** Dimensions of the 1800 mm figure, in millimetres. Lateral offsets describe the left side. */
import type { Vector } from '../math/vector';

/** World positions of the spine joints when the figure stands upright at the origin. */
export const STANDING_SPINE = {
  pelvis: [0, 940, 0],
  lumbar: [0, 1060, -10],
  chest: [0, 1220, -15],
  neck: [0, 1510, -25],
  head: [0, 1620, -5],
} satisfies Record<string, Vector>;

export const PELVIS_TO_HIP: Vector = [88, 0, 0];
export const CHEST_TO_CLAVICLE: Vector = [20, 240, 20];
export const CLAVICLE_TO_SHOULDER: Vector = [174, -30, -22];
export const ANKLE_TO_BALL: Vector = [0, -68, 125];
/** The centre of a handle in the closed hand. The fingers point along -y and the palm faces -x. */
export const WRIST_TO_GRIP: Vector = [-30, -85, 0];

export const THIGH_LENGTH = 430;
export const SHIN_LENGTH = 420;
export const LEG_LENGTH = THIGH_LENGTH + SHIN_LENGTH;
export const UPPER_ARM_LENGTH = 300;
export const FOREARM_LENGTH = 260;
export const ARM_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH;

/** Height of each joint's centre above the surface that it rests on. */
export const CONTACT_HEIGHT = { ankle: 90, wrist: 26, elbow: 42 };
