import { vec3 } from 'gl-matrix';

import type { Color } from '../figure/material';

/** A square sRGB image in row-major order. */
export interface Image {
  size: number;
  pixels: Buffer;
}

export const CHANNEL_COUNT = 3;
/** The app centres each image on a tile of this colour, so the image's edges must equal it. */
export const BACKDROP_COLOR: Color = [0xec, 0xee, 0xf2];

export function readColor({ pixels }: Image, pixelIndex: number): Color {
  const offset = pixelIndex * CHANNEL_COUNT;
  return [pixels.readUInt8(offset), pixels.readUInt8(offset + 1), pixels.readUInt8(offset + 2)];
}

export function createImage(size: number, getColor: (column: number, row: number) => Color): Image {
  const pixels = Buffer.alloc(size * size * CHANNEL_COUNT);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      pixels.set(getColor(column, row), (row * size + column) * CHANNEL_COUNT);
    }
  }
  return { size, pixels };
}

/** Returns the rounded mean of the `factor` by `factor` samples that one pixel covers. */
export function averageSamples(
  column: number,
  row: number,
  factor: number,
  getSample: (sampleColumn: number, sampleRow: number) => Color,
): Color {
  const color: Color = [0, 0, 0];
  for (let subRow = 0; subRow < factor; subRow++) {
    for (let subColumn = 0; subColumn < factor; subColumn++) {
      const sample = getSample(column * factor + subColumn, row * factor + subRow);
      vec3.scaleAndAdd(color, color, sample, 1 / factor ** 2);
    }
  }
  vec3.round(color, color);
  return color;
}

/** A box filter keeps the backdrop's exact colour and adds no ringing around the figure. */
export function downsampleImage(image: Image, size: number): Image {
  const factor = image.size / size;
  if (!Number.isInteger(factor)) {
    throw new RangeError(`size ${size} is not a divisor of image.size ${image.size}`);
  }
  const getSample = (column: number, row: number): Color =>
    readColor(image, row * image.size + column);
  return createImage(size, (column, row) => averageSamples(column, row, factor, getSample));
}
