import sharp from 'sharp';

import { encodeGif } from './encodeGif';
import type { Color } from '../figure/material';
import { BACKDROP_COLOR, createImage, type Image } from '../render/image';

const FORMAT = { size: 24, paletteSize: 32 };
const ORANGE: Color = [250, 100, 60];

function createStripeImage(stripeColumn: number, color: Color): Image {
  return createImage(FORMAT.size, (column) => (column === stripeColumn ? color : BACKDROP_COLOR));
}

function encodeAndDecode(images: Image[], colorTolerance: number): Promise<Buffer> {
  const frames = [...images.keys()].map((skeletonIndex) => ({ skeletonIndex, delayMs: 50 }));
  const gif = encodeGif(images, frames, { ...FORMAT, colorTolerance });
  return sharp(gif, { animated: true }).removeAlpha().raw().toBuffer();
}

function joinPixels(images: Image[]): Buffer {
  return Buffer.concat(images.map((image) => image.pixels));
}

test('a moving shape leaves no trail', async () => {
  const images = [2, 11, 20].map((column) => createStripeImage(column, ORANGE));

  expect(await encodeAndDecode(images, 0)).toEqual(joinPixels(images));
});

test('a frame without changes is still a frame', async () => {
  const images = [createStripeImage(2, ORANGE), createStripeImage(2, ORANGE)];

  expect(await encodeAndDecode(images, 0)).toEqual(joinPixels(images));
});

test('a change within colorTolerance is not repainted', async () => {
  const firstImage = createStripeImage(2, ORANGE);
  const similarImage = createStripeImage(2, [250, 103, 60]);

  expect(await encodeAndDecode([firstImage, similarImage], 4)).toEqual(
    joinPixels([firstImage, firstImage]),
  );
});
