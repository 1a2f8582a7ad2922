import { smoothstep } from '../math/scalar';
import { combineRotations, rotateVector, rotateX, rotateY, rotateZ } from '../math/transform';
import { add, subtract, type Vector } from '../math/vector';
import type { LegPose } from '../skeleton/pose';
import { ANKLE_TO_BALL, CONTACT_HEIGHT } from '../skeleton/proportions';
import { getSideSign, mirrorVector, type Side } from '../skeleton/side';

/** `lateral` and `forward` locate the ankle of the foot when it lies flat. */
export interface FootPlacement {
  /** Distance from the midline. */
  lateral: number;
  forward?: number;
  /** Height of the sole under the ball of the foot. */
  height?: number;
  toeOut?: number;
  /** Degrees by which the foot pivots on its ball. */
  heelLift?: number;
}

/** The pelvis height at which the knees are straight but not locked. */
export const STANDING_HEIGHT = 937;

/** The toes straighten over this height as they leave the floor. */
const TOE_RELEASE_HEIGHT_MM = 110;
/** They also straighten between these angles as the foot rolls onto its edge. */
const TOE_RELEASE_ROLL = { start: 40, end: 100 };
const SOLE_HALF_WIDTH_MM = 48;
/** Tilts the knee's direction down as the heel lifts, so that it stays across the leg's axis. */
const KNEE_PITCH_PER_HEEL_LIFT = 0.7;

/** Places a foot by its ball, so lifting the heel cannot slide it. The knee tracks the toes. */
export function placeFoot(side: Side, placement: FootPlacement): LegPose {
  const { lateral, forward = 0, height = 0, toeOut = 0, heelLift = 0 } = placement;
  const heading = rotateY(getSideSign(side) * toeOut);
  const flatAnkle = mirrorVector(side, [lateral, height + CONTACT_HEIGHT.ankle, forward]);
  const ball = add(flatAnkle, rotateVector(heading, ANKLE_TO_BALL));
  const footRotation = combineRotations(heading, rotateX(heelLift));
  const kneeRotation = combineRotations(heading, rotateX(heelLift * KNEE_PITCH_PER_HEEL_LIFT));
  return {
    ankle: subtract(ball, rotateVector(footRotation, ANKLE_TO_BALL)),
    footRotation,
    toeBend: Math.max(heelLift, 0) * smoothstep(TOE_RELEASE_HEIGHT_MM, 0, height),
    kneeDirection: rotateVector(kneeRotation, [0, 0, 1]),
  };
}

/** Rolls a foot that stands on its toes about the z axis, onto the edge of its sole. */
export function rollFoot(leg: LegPose, degrees: number): LegPose {
  const roll = rotateZ(degrees);
  const [ballX, , ballZ] = add(leg.ankle, rotateVector(leg.footRotation, ANKLE_TO_BALL));
  const soleEdge: Vector = [ballX - Math.sign(degrees) * SOLE_HALF_WIDTH_MM, 0, ballZ];
  return {
    ankle: add(soleEdge, rotateVector(roll, subtract(leg.ankle, soleEdge))),
    footRotation: combineRotations(roll, leg.footRotation),
    toeBend:
      leg.toeBend * smoothstep(TOE_RELEASE_ROLL.end, TOE_RELEASE_ROLL.start, Math.abs(degrees)),
    kneeDirection: rotateVector(roll, leg.kneeDirection),
  };
}
