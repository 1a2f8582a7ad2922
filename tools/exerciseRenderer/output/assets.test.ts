import { readFileSync, statSync } from 'node:fs';
import { GifReader } from 'omggif';
import sharp from 'sharp';

import { exerciseIds } from '@/domain/exercise/exercise';

import { getAssetPath, GIF_FORMATS, GIF_VARIANTS, STILL_SIZE } from './assetFormats';
import { createRange, getElement } from '../math/array';
import { BACKDROP_COLOR, CHANNEL_COUNT, readColor, type Image } from '../render/image';
import { createTimeline, getLoopDurationMs } from '../timeline';

const SIZE_BUDGET_BYTES = 12_000_000;
const MINIMUM_DELAY_MS = 50;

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
  });

  describe('still', () => {
    const assetPath = getAssetPath(exerciseId, 'still');

    test('is a square palette PNG', async () => {
      expect(await sharp(assetPath).metadata()).toMatchObject({
        format: 'png',
        isPalette: true,
        width: STILL_SIZE,
        height: STILL_SIZE,
      });
    });

    test('shows only the backdrop along its edges', async () => {
      const frames = await decodeFrames(assetPath);

      expect([...new Set(frames.flatMap(listEdgeColors))]).toEqual([BACKDROP_COLOR.join()]);
    });
  });
});

test('all assets together fit the size budget', () => {
  const byteCounts = exerciseIds.flatMap((exerciseId) =>
    [...GIF_VARIANTS, 'still' as const].map(
      (variant) => statSync(getAssetPath(exerciseId, variant)).size,
    ),
  );

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(SIZE_BUDGET_BYTES);
});
