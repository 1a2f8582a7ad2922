import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';

import { createRange } from './math/array';
import { toWorldPoint } from './math/transform';
import type { Vector } from './math/vector';
import { demonstrations } from './poses';
import { listBones, solveSkeleton, type Skeleton } from './skeleton/skeleton';

export interface TimelineFrame {
  skeletonIndex: number;
  delayMs: number;
}

export interface Timeline {
  /** Each distinct pose once, so that a movement that retraces its path is rendered once. */
  skeletons: Skeleton[];
  /** A pause is one frame with a long delay. */
  frames: TimelineFrame[];
}

/** GIF delays are whole hundredths of a second. */
export const MS_PER_DELAY_UNIT = 10;
/** Phones stretch delays below 50 ms. Slow movements use fewer frames, to fit the size budget. */
export const FRAME_INTERVAL_MS = { fast: 50, slow: 60 };
const MS_PER_SECOND = 1000;
/** Off every axis, so that it moves when a bone rotates in place. */
const PROBE_POINT: Vector = [100, 100, 100];

export function getLoopDurationMs(exerciseId: ExerciseId): number {
  const { repCount = 1 } = demonstrations[exerciseId];
  return Math.round(getExercise(exerciseId).secondsPerRep * repCount * MS_PER_SECOND);
}

export function createTimeline(exerciseId: ExerciseId): Timeline {
  const delaysMs = createDelays(exerciseId);
  const timeline: Timeline = { skeletons: [], frames: [] };
  const poseKeys: string[] = [];
  for (const [sampleIndex, delayMs] of delaysMs.entries()) {
    const skeleton = solveSkeletonAtPhase(exerciseId, sampleIndex / delaysMs.length);
    const poseKey = getPoseKey(skeleton);
    if (!poseKeys.includes(poseKey)) {
      poseKeys.push(poseKey);
      timeline.skeletons.push(skeleton);
    }
    const skeletonIndex = poseKeys.indexOf(poseKey);
    const lastFrame = timeline.frames.at(-1);
    if (lastFrame?.skeletonIndex === skeletonIndex) lastFrame.delayMs += delayMs;
    else timeline.frames.push({ skeletonIndex, delayMs });
  }
  return timeline;
}

/** Returns the index of the frame that is on screen at `phase`, from 0 up to but excluding 1. */
export function findFrameIndex(frames: readonly TimelineFrame[], phase: number): number {
  const timeMs = phase * frames.reduce((sum, { delayMs }) => sum + delayMs, 0);
  let endMs = 0;
  for (const [frameIndex, { delayMs }] of frames.entries()) {
    endMs += delayMs;
    if (timeMs < endMs) return frameIndex;
  }
  throw new RangeError(`phase ${phase} is not less than 1`);
}

export function solveSkeletonAtPhase(exerciseId: ExerciseId, phase: number): Skeleton {
  try {
    return solveSkeleton(demonstrations[exerciseId].getPose(phase));
  } catch (cause) {
    throw new Error(`${exerciseId} has no valid pose at phase ${phase.toFixed(3)}`, { cause });
  }
}

/** Divides the loop into nearly equal delays that add up to its exact duration. */
function createDelays(exerciseId: ExerciseId): number[] {
  const durationMs = getLoopDurationMs(exerciseId);
  const intervalMs = FRAME_INTERVAL_MS[getExercise(exerciseId).involvesJumping ? 'fast' : 'slow'];
  // An even count samples both halves of the loop alike, so they can share poses.
  const sampleCount = 2 * Math.floor(durationMs / intervalMs / 2);
  const getStartMs = (sampleIndex: number): number =>
    Math.round((sampleIndex * durationMs) / sampleCount / MS_PER_DELAY_UNIT) * MS_PER_DELAY_UNIT;
  return createRange(sampleCount).map((index) => getStartMs(index + 1) - getStartMs(index));
}

/** Poses that agree to the millimetre have the same key. */
function getPoseKey(skeleton: Skeleton): string {
  return listBones(skeleton)
    .flatMap((bone) => toWorldPoint(bone, PROBE_POINT).map(Math.round))
    .join();
}
