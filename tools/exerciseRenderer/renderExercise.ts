import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';

import { selectEvenly } from './math/array';
import { GIF_FORMATS, STILL_SIZE } from './output/assetFormats';
import { demonstrations } from './poses';
import type { Image } from './render/image';
import { renderFrame } from './render/renderFrame';
import { createScene, frameSinglePose } from './render/scene';
import { createTimeline, solveSkeletonAtPhase, type TimelineFrame } from './timeline';

export interface RenderedExercise {
  /** One image for each `skeletonIndex` in `frames`. */
  images: Image[];
  frames: TimelineFrame[];
  still: Image;
}

/** About one pixel of the large GIF. */
const CELL_SIZE_MM = 4;
const DRAFT = { cellSizeMm: 7, imageSize: 400, poseCount: 12 };

export function renderExercise(exerciseId: ExerciseId): RenderedExercise {
  const demonstration = demonstrations[exerciseId];
  const { skeletons, frames } = createTimeline(exerciseId);
  const scene = createScene(getExercise(exerciseId), demonstration, skeletons, CELL_SIZE_MM);
  const stillSkeleton = solveSkeletonAtPhase(exerciseId, demonstration.stillPhase);
  return {
    images: skeletons.map((skeleton) => renderFrame(scene, skeleton, GIF_FORMATS.large.size)),
    frames,
    // Framed on its own, so that it stays legible as a thumbnail in a list row.
    still: renderFrame(frameSinglePose(scene, stillSkeleton), stillSkeleton, STILL_SIZE),
  };
}

/** Renders a selection of the exercise's poses with a coarse mesh, for checking its form. */
export function renderDraft(exerciseId: ExerciseId): Image[] {
  const demonstration = demonstrations[exerciseId];
  const { skeletons } = createTimeline(exerciseId);
  const scene = createScene(getExercise(exerciseId), demonstration, skeletons, DRAFT.cellSizeMm);
  return selectEvenly(skeletons, DRAFT.poseCount).map((skeleton) =>
    renderFrame(scene, skeleton, DRAFT.imageSize),
  );
}
