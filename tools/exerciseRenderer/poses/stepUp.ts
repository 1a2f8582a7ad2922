import type { Demonstration, Prop } from '../demonstration';
import { lerp } from '../math/scalar';
import { createTrack } from '../math/track';
import { IDENTITY_ROTATION, rotateX } from '../math/transform';
import { bendArm } from '../posing/arms';
import { placeFoot, STANDING_HEIGHT } from '../posing/legs';
import { alternateSides, mirrorPhase } from '../posing/tempo';

const STEP_HEIGHT = 340;
/** Puts the whole foot on the step. */
const STRIDE = 430;
const STEP: Prop = {
  material: 'furniture',
  contactPlane: { position: [0, STEP_HEIGHT, 0], rotation: IDENTITY_ROTATION },
  boxes: [{ minimum: [-300, 0, 325], maximum: [300, STEP_HEIGHT, 720] }],
};

// These tracks cover the way up. The way down retraces it, so the leading leg lowers the body.
const getLeadHeight = createTrack([0.02, 0], [0.135, STEP_HEIGHT + 55], [0.2, STEP_HEIGHT]);
const getLeadForward = createTrack([0.075, 0], [0.19, STRIDE]);
const getLeadHeelLift = createTrack([0.02, 0], [0.07, 16], [0.15, 0]);
const getTrailHeight = createTrack([0.255, 0], [0.41, STEP_HEIGHT + 60], [0.48, STEP_HEIGHT]);
const getTrailForward = createTrack([0.29, 0], [0.375, 90], [0.47, STRIDE]);
const getTrailHeelLift = createTrack([0.19, 0], [0.27, 35], [0.36, 35], [0.46, 0]);
const getPelvisHeight = createTrack(
  [0.02, STANDING_HEIGHT],
  [0.2, 918],
  [0.27, 972],
  [0.44, STANDING_HEIGHT + STEP_HEIGHT],
);
const getPelvisForward = createTrack([0.04, 10], [0.2, 125], [0.46, STRIDE + 10]);
const getLean = createTrack([0.05, 0], [0.26, 17], [0.46, 0]);
const getArmSwing = createTrack([0.02, 0], [0.22, 1], [0.48, 0]);

export const stepUp: Demonstration = {
  view: { azimuth: 76, elevation: 9 },
  handShape: 'fist',
  prop: STEP,
  repCount: 2,
  stillPhase: 0.11,
  getPose(phase) {
    const { activeSide, repPhase } = alternateSides(phase);
    const trackPhase = mirrorPhase(repPhase);
    const leadFoot = {
      forward: getLeadForward(trackPhase),
      height: getLeadHeight(trackPhase),
      heelLift: getLeadHeelLift(trackPhase),
    };
    const trailFoot = {
      forward: getTrailForward(trackPhase),
      height: getTrailHeight(trackPhase),
      heelLift: getTrailHeelLift(trackPhase),
    };
    return {
      pelvisPosition: [0, getPelvisHeight(trackPhase), getPelvisForward(trackPhase)],
      pelvisRotation: rotateX(getLean(trackPhase)),
      flexion: { head: -getLean(trackPhase) / 2 },
      getLeg: (side) =>
        placeFoot(side, { lateral: 110, ...(side === activeSide ? leadFoot : trailFoot) }),
      getArm: (side, shoulder) =>
        bendArm(side, shoulder, {
          flexion: (side === activeSide ? -32 : 35) * getArmSwing(trackPhase),
          abduction: 13,
          externalRotation: -8,
          elbowFlexion: lerp(85, 105, getArmSwing(trackPhase)),
        }),
    };
  },
};
