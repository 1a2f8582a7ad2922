/** Fits one palette to all frames. General-purpose quantizers leave rings in the floor shadow. */
import { vec3 } from 'gl-matrix';

import type { Color } from '../figure/material';
import { getElement } from '../math/array';
import { scale, subtract } from '../math/vector';
import { BACKDROP_COLOR, CHANNEL_COUNT, type Image } from '../render/image';

export interface QuantizedImage {
  image: Image;
  /** The nearest palette index of each pixel. */
  indices: Buffer;
}

interface HistogramBin {
  color: Color;
  weight: number;
}

/** The backdrop and the faint end of its shadow, where the eye sees the smallest steps. */
const BACKDROP_SHADES = [0, 1, 2, 3, 4, 6, 8, 10, 12, 14, 16, 19, 22, 26].map((darkening) =>
  subtract(BACKDROP_COLOR, [darkening, darkening, darkening]),
);
/** Below 1, so that a small highlighted muscle also gets enough shades. */
const FREQUENCY_EXPONENT = 0.85;
const REFINEMENT_COUNT = 12;

/** Deterministic k-means, over all images. Entry 0 is the exact backdrop colour. */
export function createPalette(images: readonly Image[], colorCount: number): Color[] {
  const histogram = createHistogram(images);
  let palette = seedPalette(histogram, colorCount);
  for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration++) {
    palette = refinePalette(palette, histogram);
  }
  return palette;
}

/** Maps each pixel to the index of its nearest colour. Dithering would defeat the compression. */
export function quantizeImages(
  images: readonly Image[],
  palette: readonly Color[],
): QuantizedImage[] {
  const indexByPackedColor = new Map<number, number>();
  return images.map((image) => {
    const indices = Buffer.alloc(image.size ** 2);
    for (let pixelIndex = 0; pixelIndex < indices.length; pixelIndex++) {
      const packedColor = readPackedColor(image, pixelIndex);
      let colorIndex = indexByPackedColor.get(packedColor);
      if (colorIndex === undefined) {
        colorIndex = findNearestIndex(palette, unpackColor(packedColor));
        indexByPackedColor.set(packedColor, colorIndex);
      }
      indices[pixelIndex] = colorIndex;
    }
    return { image, indices };
  });
}

export function isBackdropShade(colorIndex: number): boolean {
  return colorIndex < BACKDROP_SHADES.length;
}

export function packColor([red, green, blue]: Color): number {
  return (red << 16) | (green << 8) | blue;
}

function unpackColor(packedColor: number): Color {
  return [packedColor >> 16, (packedColor >> 8) & 0xff, packedColor & 0xff];
}

function readPackedColor(image: Image, pixelIndex: number): number {
  return image.pixels.readUIntBE(pixelIndex * CHANNEL_COUNT, CHANNEL_COUNT);
}

function createHistogram(images: readonly Image[]): HistogramBin[] {
  const pixelCounts = new Map<number, number>();
  for (const image of images) {
    for (let pixelIndex = 0; pixelIndex < image.size ** 2; pixelIndex++) {
      const packedColor = readPackedColor(image, pixelIndex);
      pixelCounts.set(packedColor, (pixelCounts.get(packedColor) ?? 0) + 1);
    }
  }
  return [...pixelCounts].map(([packedColor, pixelCount]) => ({
    color: unpackColor(packedColor),
    weight: pixelCount ** FREQUENCY_EXPONENT,
  }));
}

/** Repeatedly adds the colour that contributes the largest error. */
function seedPalette(histogram: readonly HistogramBin[], colorCount: number): Color[] {
  const palette = [...BACKDROP_SHADES];
  const getError = (bin: HistogramBin, color: Color): number =>
    bin.weight * vec3.squaredDistance(bin.color, color);
  const candidates = histogram.map((bin) => ({
    bin,
    error: Math.min(...palette.map((color) => getError(bin, color))),
  }));
  while (palette.length < colorCount) {
    const { bin } = candidates.reduce((worst, next) => (next.error > worst.error ? next : worst));
    palette.push(bin.color);
    for (const candidate of candidates) {
      candidate.error = Math.min(candidate.error, getError(candidate.bin, bin.color));
    }
  }
  return palette;
}

function refinePalette(palette: readonly Color[], histogram: readonly HistogramBin[]): Color[] {
  const clusters = palette.map((): { sum: Color; weight: number } => ({
    sum: [0, 0, 0],
    weight: 0,
  }));
  for (const { color, weight } of histogram) {
    const cluster = getElement(clusters, findNearestIndex(palette, color));
    vec3.scaleAndAdd(cluster.sum, cluster.sum, color, weight);
    cluster.weight += weight;
  }
  return palette.map((color, colorIndex) => {
    const { sum, weight } = getElement(clusters, colorIndex);
    if (isBackdropShade(colorIndex) || weight === 0) return color;
    const mean = scale(sum, 1 / weight);
    vec3.round(mean, mean);
    return mean;
  });
}

function findNearestIndex(palette: readonly Color[], color: Color): number {
  let [nearestIndex, nearestError] = [0, Infinity];
  palette.forEach((candidate, colorIndex) => {
    const error = vec3.squaredDistance(candidate, color);
    if (error < nearestError) {
      nearestIndex = colorIndex;
      nearestError = error;
    }
  });
  return nearestIndex;
}
