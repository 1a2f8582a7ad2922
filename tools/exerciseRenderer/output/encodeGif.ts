import { GifWriter } from 'omggif';

import { getElement } from '../math/array';
import { BACKDROP_COLOR, type Image } from '../render/image';
import { MS_PER_DELAY_UNIT, type TimelineFrame } from '../timeline';
import type { GifFormat } from './assetFormats';
import { paintDelta } from './frameDelta';
import { createPalette, packColor, quantizeImages } from './palette';

const INFINITE_LOOP_COUNT = 0;
/** The GIF disposal method that leaves a frame on screen under the next one. */
const DO_NOT_DISPOSE = 1;

/** `images` holds one image of `format.size` for each `skeletonIndex` in `frames`. */
export function encodeGif(
  images: readonly Image[],
  frames: readonly TimelineFrame[],
  format: GifFormat,
): Buffer {
  const { size, paletteSize, colorTolerance } = format;
  const palette = createPalette(images, paletteSize - 1);
  const quantizedImages = quantizeImages(images, palette);
  const bytes: number[] = [];
  const writer = new GifWriter(bytes, size, size, {
    loop: INFINITE_LOOP_COUNT,
    palette: [...palette, BACKDROP_COLOR].map(packColor),
  });

  const canvas = Buffer.from(
    getElement(quantizedImages, getElement(frames, 0).skeletonIndex).indices,
  );
  for (const [frameIndex, { skeletonIndex, delayMs }] of frames.entries()) {
    const options = { delay: delayMs / MS_PER_DELAY_UNIT, disposal: DO_NOT_DISPOSE };
    if (frameIndex === 0) {
      writer.addFrame(0, 0, size, size, [...canvas], options);
    } else {
      const target = getElement(quantizedImages, skeletonIndex);
      const { left, top, width, height, indices } = paintDelta(
        canvas,
        target,
        palette,
        colorTolerance,
      );
      writer.addFrame(left, top, width, height, indices, {
        ...options,
        transparent: palette.length,
      });
    }
  }
  const byteCount = writer.end();
  return Buffer.from(bytes.slice(0, byteCount));
}
