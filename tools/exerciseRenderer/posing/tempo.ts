import { createTrack } from '../math/track';
import type { Side } from '../skeleton/side';

/** 0 in the start position and 1 at the far end of a repetition, with a brief pause at each. */
export const getRepProgress = createTrack([0.07, 0], [0.46, 1], [0.54, 1], [0.93, 0]);

/** 0 at rest and 1 in a held position, which takes up more than half of the loop. */
export const getHoldProgress = createTrack([0.03, 0], [0.22, 1], [0.78, 1], [0.97, 0]);

const getSmoothBreath = createTrack([0.22, 0], [0.5, 1], [0.78, 0]);
/** A breath moves the body by about two pixels, so finer steps would only add frames. */
const BREATH_STEP_COUNT = 6;

/** One breath, from 0 to 1 and back, that keeps a held position from looking frozen. */
export function getHoldBreath(phase: number): number {
  return Math.round(getSmoothBreath(phase) * BREATH_STEP_COUNT) / BREATH_STEP_COUNT;
}

/** Rises from 0 to 0.5 and falls back, so that a movement returns by retracing its path. */
export function mirrorPhase(phase: number): number {
  return Math.min(phase, 1 - phase);
}

/** Splits a loop into a left and then a right repetition, each with a `repPhase` in 0..1. */
export function alternateSides(phase: number): { activeSide: Side; repPhase: number } {
  return { activeSide: phase < 0.5 ? 'left' : 'right', repPhase: (phase * 2) % 1 };
}
