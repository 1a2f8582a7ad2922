import type { HandShape } from './anatomy/hand';
import type { Transform } from './math/transform';
import type { Bounds } from './math/vector';
import type { Pose } from './skeleton/pose';

export interface View {
  /** Degrees around the figure: 0 is in front of it, 90 on its left and 180 behind it. */
  azimuth: number;
  /** Degrees above the horizontal. */
  elevation: number;
  /** A low key light reaches the underside of a prone body. The default is `high`. */
  keyLight?: 'high' | 'low';
}

/** A static object. Its boxes must overlap so that they form one solid. */
export interface Prop {
  boxes: Bounds[];
  material: 'furniture' | 'wall';
  /** The face that the figure touches, which receives its shadow. Local +y is the normal. */
  contactPlane: Transform;
}

/** Everything that is specific to one exercise, apart from the facts in the app's catalog. */
export interface Demonstration {
  view: View;
  handShape: HandShape;
  prop?: Prop;
  /** 2 if the loop shows one repetition on each side. The default is 1. */
  repCount?: number;
  /** The phase of the most recognisable pose, which becomes the still and the thumbnail. */
  stillPhase: number;
  /** `phase` runs from 0 to 1 over the loop, and both ends have the same pose. */
  getPose: (phase: number) => Pose;
}
