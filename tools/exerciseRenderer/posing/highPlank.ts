/** The position on hands and toes that both kinds of push-up share. */
import { plantHand, type HandPlacement } from './arms';
import { placeFoot, rollFoot } from './legs';
import { extendLegs, solveSupportedTrunk, STRAIGHT_ARM_LENGTH } from './trunk';
import { lerp } from '../math/scalar';
import { combineRotations, rotateX, rotateY } from '../math/transform';
import type { LegPose, Pose, TrunkPose } from '../skeleton/pose';
import { CONTACT_HEIGHT } from '../skeleton/proportions';
import { mirrorVector, type Side } from '../skeleton/side';

const HANDS: HandPlacement = {
  wrist: [265, CONTACT_HEIGHT.wrist, 445],
  elbowDirection: [0.55, 0.3, -1],
  fingersOut: 10,
};
/** Far enough apart for the shoes to clear each other when they roll onto their edges. */
const FEET = { lateral: 140, forward: -900 };
/** The distance from wrist to shoulder when the chest is just above the floor. */
const BENT_ARM_LENGTH = 275;

/**
 * Keeps one line from head to heels. `depth` runs from 0 with straight arms to 1 at the bottom.
 * A positive `roll`, in degrees, turns the chest to the left, onto the right hand.
 */
export function createHighPlank(depth: number, roll = 0): Pose {
  const rollFraction = Math.abs(roll) / 90;
  const getLeg = (side: Side): LegPose =>
    rollFoot(placeFoot(side, { ...FEET, heelLift: lerp(68, 74, depth) }), roll);
  const getTrunk = (incline: number): TrunkPose => {
    const pelvisRotation = combineRotations(rotateX(90 - incline), rotateY(roll));
    return {
      pelvisRotation,
      pelvisPosition: extendLegs(pelvisRotation, getLeg),
      flexion: { neck: -5, head: -6 },
      shoulderProtraction: lerp(8, -12, depth) * (1 - rollFraction),
    };
  };
  const supportSide = roll > 0 ? 'right' : 'left';
  const trunk = solveSupportedTrunk(getTrunk, [-3, 35], {
    side: supportSide,
    point: mirrorVector(supportSide, HANDS.wrist),
    shoulderDistance: lerp(STRAIGHT_ARM_LENGTH, BENT_ARM_LENGTH, depth),
  });
  return { ...trunk, getLeg, getArm: (side) => plantHand(side, HANDS) };
}
