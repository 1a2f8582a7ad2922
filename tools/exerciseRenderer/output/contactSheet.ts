import sharp from 'sharp';

import { getElement } from '../math/array';
import { CHANNEL_COUNT, type Image } from '../render/image';

const COLUMN_COUNT = 4;

/** Lays `images` out in rows and returns a PNG. */
export function createContactSheet(images: readonly Image[]): Promise<Buffer> {
  const { size } = getElement(images, 0);
  const width = COLUMN_COUNT * size;
  const height = Math.ceil(images.length / COLUMN_COUNT) * size;
  const tiles = images.map((image, imageIndex): sharp.OverlayOptions => ({
    input: image.pixels,
    raw: { width: size, height: size, channels: CHANNEL_COUNT },
    left: (imageIndex % COLUMN_COUNT) * size,
    top: Math.floor(imageIndex / COLUMN_COUNT) * size,
  }));
  return sharp({ create: { width, height, channels: CHANNEL_COUNT, background: 'white' } })
    .composite(tiles)
    .png()
    .toBuffer();
}
