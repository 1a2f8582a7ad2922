import { vec3 } from 'gl-matrix';

import { exerciseIds } from '@/domain/exercise/exercise';

import { getElement } from './math/array';
import { listBones } from './skeleton/skeleton';
import {
  createTimeline,
  findFrameIndex,
  FRAME_INTERVAL_MS,
  solveSkeletonAtPhase,
} from './timeline';

test.each(exerciseIds)('%s ends its loop in the pose that starts it', (exerciseId) => {
  const startBones = listBones(solveSkeletonAtPhase(exerciseId, 0));
  const endBones = listBones(solveSkeletonAtPhase(exerciseId, 0.9999));

  const gaps = endBones.map((bone, boneIndex) =>
    vec3.distance(bone.position, getElement(startBones, boneIndex).position),
  );

  expect(Math.max(...gaps)).toBeLessThan(1);
});

test('a movement that retraces its path reuses the poses of the way out', () => {
  const skeletonIndices = createTimeline('squat').frames.map((frame) => frame.skeletonIndex);

  expect(skeletonIndices).toEqual([...skeletonIndices].reverse());
});

test('a pause becomes one frame with a longer delay', () => {
  const standingFrame = getElement(createTimeline('squat').frames, 0);

  expect(standingFrame.delayMs).toBeGreaterThan(FRAME_INTERVAL_MS.slow);
});

test('a frame covers a range of phases in proportion to its delay', () => {
  const frames = [300, 50, 50].map((delayMs, skeletonIndex) => ({ skeletonIndex, delayMs }));

  const frameIndices = [0, 0.7, 0.75, 0.9].map((phase) => findFrameIndex(frames, phase));

  expect(frameIndices).toEqual([0, 0, 1, 2]);
});
