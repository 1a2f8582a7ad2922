/** What a pose file describes. Lengths are in millimetres and angles in degrees. */
import type { Side } from './side';
import type { Rotation, Transform } from '../math/transform';
import type { Vector } from '../math/vector';

/** Angles relative to the parent bone. An omitted joint is straight. */
export interface SpineAngles {
  lumbar?: number;
  chest?: number;
  neck?: number;
  head?: number;
}

/** The shape and orientation of the trunk, independent of its position. */
export interface Posture {
  pelvisRotation: Rotation;
  /** Positive angles bend forward. */
  flexion?: SpineAngles;
  /** Positive angles bend to the figure's left. */
  sideBend?: SpineAngles;
  /** Positive angles raise the shoulders. */
  shoulderElevation?: number;
  /** Positive angles move the shoulders forward; negative ones squeeze the shoulder blades. */
  shoulderProtraction?: number;
}

export interface TrunkPose extends Posture {
  pelvisPosition: Vector;
}

export interface LegPose {
  ankle: Vector;
  footRotation: Rotation;
  /** Upward bend of the toes at the ball of the foot. */
  toeBend: number;
  /** World direction in which the knee points when it bends. */
  kneeDirection: Vector;
}

export interface ArmPose {
  wrist: Vector;
  handRotation: Rotation;
  /** World direction in which the elbow points when it bends. */
  elbowDirection: Vector;
}

export interface Pose extends TrunkPose {
  getLeg: (side: Side) => LegPose;
  /** `shoulder` has the position of the shoulder joint and the rotation of the chest. */
  getArm: (side: Side, shoulder: Transform) => ArmPose;
}
