import { getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';

import { getElement, selectEvenly } from './math/array';
import { GIF_FORMATS, THUMBNAIL_SIZE } from './output/assetFormats';
import { demonstrations } from './poses';
import type { Image } from './render/image';
import { renderFrame } from './render/renderFrame';
import { createScene, frameSinglePose } from './render/scene';
import { createTimeline, findFrameIndex, type TimelineFrame } from './timeline';

export interface RenderedExercise {
  /** One image for each `skeletonIndex` in `frames`. */
  images: Image[];
  frames: TimelineFrame[];
  /** One of `images`, so that the figure keeps its size when the still replaces a GIF. */
  still: Image;
  /** The still's pose, framed on its own so that it is legible in a list row. */
  thumbnail: Image;
}

/** About one pixel of the large GIF. */
const CELL_SIZE_MM = 4;
const DRAFT = { cellSizeMm: 7, imageSize: 400, poseCount: 12 };

export function renderExercise(exerciseId: ExerciseId): RenderedExercise {
  const demonstration = demonstrations[exerciseId];
  const { skeletons, frames } = createTimeline(exerciseId);
  const scene = createScene(getExercise(exerciseId), demonstration, skeletons, CELL_SIZE_MM);
  const images = skeletons.map((skeleton) => renderFrame(scene, skeleton, GIF_FORMATS.large.size));
  const stillFrame = getElement(frames, findFrameIndex(frames, demonstration.stillPhase));
  const stillSkeleton = getElement(skeletons, stillFrame.skeletonIndex);
  return {
    images,
    frames,
    still: getElement(images, stillFrame.skeletonIndex),
    thumbnail: renderFrame(frameSinglePose(scene, stillSkeleton), stillSkeleton, THUMBNAIL_SIZE),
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
