import { vec3 } from 'gl-matrix';
import { readFileSync, statSync } from 'node:fs';
import { GifReader } from 'omggif';
import sharp from 'sharp';

import { exerciseIds } from '@/domain/exercise/exercise';

import {
  getAssetPath,
  GIF_FORMATS,
  GIF_VARIANTS,
  PNG_VARIANTS,
  THUMBNAIL_SIZE,
} from './assetFormats';
import { createRange, getElement } from '../math/array';
import { demonstrations } from '../poses';
import {
  BACKDROP_COLOR,
  CHANNEL_COUNT,
  createImage,
  downsampleImage,
  readColor,
  type Image,
} from '../render/image';
import { createTimeline, findFrameIndex, getLoopDurationMs } from '../timeline';

const SIZE_BUDGET_BYTES = 12_000_000;
const MINIMUM_DELAY_MS = 50;
/** An RGB distance above the error of a GIF's palette. */
const DISTINCT_COLOR_DISTANCE = 40;

/** Uses libvips, so that the files are not only read by the library that wrote them. */
async function decodeFrames(assetPath: string): Promise<Image[]> {
  const { data, info } = await sharp(assetPath, { animated: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const frameByteCount = info.width ** 2 * CHANNEL_COUNT;
  return createRange(data.length / frameByteCount).map((frameIndex) => ({
    size: info.width,
    pixels: data.subarray(frameIndex * frameByteCount, (frameIndex + 1) * frameByteCount),
  }));
}

async function decodePng(assetPath: string): Promise<Image> {
  return getElement(await decodeFrames(assetPath), 0);
}

function listDifferingPixelIndices(first: Image, second: Image): number[] {
  return createRange(first.size ** 2).filter(
    (pixelIndex) =>
      vec3.distance(readColor(first, pixelIndex), readColor(second, pixelIndex)) >
      DISTINCT_COLOR_DISTANCE,
  );
}

/** Returns the fraction of the image that the figure and its prop span in their longer direction. */
function getSubjectExtent(image: Image): number {
  const { size } = image;
  const backdrop = createImage(size, () => BACKDROP_COLOR);
  const pixelIndices = listDifferingPixelIndices(image, backdrop);
  const columns = new Set(pixelIndices.map((pixelIndex) => pixelIndex % size));
  const rows = new Set(pixelIndices.map((pixelIndex) => Math.floor(pixelIndex / size)));
  return Math.max(columns.size, rows.size) / size;
}

function listEdgeColors(image: Image): string[] {
  const { size } = image;
  return createRange(size)
    .flatMap((offset) => [
      offset,
      size * (size - 1) + offset,
      size * offset,
      size * offset + size - 1,
    ])
    .map((pixelIndex) => readColor(image, pixelIndex).join());
}

describe.each(exerciseIds)('%s', (exerciseId) => {
  describe.each(GIF_VARIANTS)('%s GIF', (variant) => {
    const assetPath = getAssetPath(exerciseId, variant);
    const reader = new GifReader(readFileSync(assetPath));
    const frameInfos = createRange(reader.numFrames()).map((index) => reader.frameInfo(index));
    const delaysMs = frameInfos.map(({ delay }) => delay * 10);

    test('is a square of the size of its format', () => {
      const { size } = GIF_FORMATS[variant];

      expect([reader.width, reader.height]).toEqual([size, size]);
    });

    test('loops forever', () => {
      expect(reader.loopCount()).toBe(0);
    });

    test('has the frame count of the current timeline', () => {
      expect(reader.numFrames()).toBe(createTimeline(exerciseId).frames.length);
    });

    test('plays at the tempo in the catalog', () => {
      const durationMs = delaysMs.reduce((sum, delayMs) => sum + delayMs);

      expect(durationMs).toBe(getLoopDurationMs(exerciseId));
    });

    test('has no delay so short that a phone would stretch it', () => {
      expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(MINIMUM_DELAY_MS);
    });

    test('has no interlaced frame, which can crash the Android decoder', () => {
      expect(frameInfos.filter(({ interlaced }) => interlaced)).toEqual([]);
    });

    test('decodes to frames that move', async () => {
      const frames = await decodeFrames(assetPath);
      const laterFrame = getElement(frames, Math.floor(frames.length / 4));

      expect(laterFrame.pixels.equals(getElement(frames, 0).pixels)).toBe(false);
    });

    test('shows only the backdrop along the edges of every frame', async () => {
      const frames = await decodeFrames(assetPath);

      expect([...new Set(frames.flatMap(listEdgeColors))]).toEqual([BACKDROP_COLOR.join()]);
    });

    test('has the framing of the still that replaces it', async () => {
      const { stillPhase } = demonstrations[exerciseId];
      const frameIndex = findFrameIndex(createTimeline(exerciseId).frames, stillPhase);
      const frame = getElement(await decodeFrames(assetPath), frameIndex);
      const still = await decodePng(getAssetPath(exerciseId, 'still'));

      const pixelIndices = listDifferingPixelIndices(frame, downsampleImage(still, frame.size));

      expect(pixelIndices.length / frame.size ** 2).toBeLessThan(0.001);
    });
  });

  describe.each([
    { variant: 'still', expectedSize: GIF_FORMATS.large.size },
    { variant: 'thumbnail', expectedSize: THUMBNAIL_SIZE },
  ] as const)('$variant', ({ variant, expectedSize }) => {
    const assetPath = getAssetPath(exerciseId, variant);

    test('is a square palette PNG', async () => {
      expect(await sharp(assetPath).metadata()).toMatchObject({
        format: 'png',
        isPalette: true,
        width: expectedSize,
        height: expectedSize,
      });
    });

    test('shows only the backdrop along its edges', async () => {
      const frames = await decodeFrames(assetPath);

      expect([...new Set(frames.flatMap(listEdgeColors))]).toEqual([BACKDROP_COLOR.join()]);
    });
  });

  test('the thumbnail is framed tightly on its pose', async () => {
    const thumbnail = await decodePng(getAssetPath(exerciseId, 'thumbnail'));

    expect(getSubjectExtent(thumbnail)).toBeGreaterThan(0.9);
  });
});

test('all assets together fit the size budget', () => {
  const byteCounts = exerciseIds.flatMap((exerciseId) =>
    [...GIF_VARIANTS, ...PNG_VARIANTS].map(
      (variant) => statSync(getAssetPath(exerciseId, variant)).size,
    ),
  );

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(SIZE_BUDGET_BYTES);
});
