/** Chooses the pixels that each GIF frame repaints. This decides most of the file size. */
import { vec3 } from 'gl-matrix';

import { chooseColorIndices } from './lzwOptimizer';
import { isBackdropShade, type QuantizedImage } from './palette';
import type { Color } from '../figure/material';
import { getElement } from '../math/array';
import { readColor } from '../render/image';

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A rectangle of palette indices, in which `palette.length` marks a transparent pixel. */
export interface FrameDelta extends Rectangle {
  indices: number[];
}

/** Pixels this near a stale one may be repainted to lengthen a phrase. Others would flicker. */
const REPAINT_MARGIN_PX = 3;
/** Breaks ties in favour of transparency, whose long runs the next rows can reuse. */
const REPAINT_PENALTY = 0.1;

/**
 * Returns the delta from `canvas`, the palette indices on screen, to `target`, and applies it to
 * `canvas`. A pixel may be `colorTolerance` farther from its colour than the nearest entry is.
 */
export function paintDelta(
  canvas: Buffer,
  target: QuantizedImage,
  palette: readonly Color[],
  colorTolerance: number,
): FrameDelta {
  const transparentIndex = palette.length;
  const rectangle = findChangedRectangle(canvas, target);
  const pixels = listCanvasIndices(rectangle, target.image.size).map((canvasIndex) => {
    const color = readColor(target.image, canvasIndex);
    const nearestIndex = target.indices.readUInt8(canvasIndex);
    // On the flat backdrop, even the smallest error shows as a trail behind the figure.
    const tolerance = isBackdropShade(nearestIndex) ? 0 : colorTolerance;
    const maximumError = vec3.distance(color, getElement(palette, nearestIndex)) + tolerance;
    const shownError = vec3.distance(color, getElement(palette, canvas.readUInt8(canvasIndex)));
    return {
      canvasIndex,
      color,
      maximumError,
      isStale: shownError > maximumError,
      isPaintable: false,
    };
  });
  pixels.forEach(({ isStale }, pixelIndex) => {
    if (!isStale) return;
    const startIndex = Math.max(pixelIndex - REPAINT_MARGIN_PX, 0);
    for (const pixel of pixels.slice(startIndex, pixelIndex + REPAINT_MARGIN_PX + 1)) {
      pixel.isPaintable = true;
    }
  });

  const getError = (pixelIndex: number, colorIndex: number): number => {
    const { color, maximumError, isStale, isPaintable } = getElement(pixels, pixelIndex);
    if (colorIndex === transparentIndex) return isStale ? Infinity : 0;
    if (!isPaintable) return Infinity;
    const error = vec3.distance(color, getElement(palette, colorIndex));
    return error > maximumError ? Infinity : error + REPAINT_PENALTY;
  };
  const indices = chooseColorIndices({ pixelCount: pixels.length, getError }, palette.length + 1);
  indices.forEach((colorIndex, pixelIndex) => {
    if (colorIndex === transparentIndex) return;
    canvas[getElement(pixels, pixelIndex).canvasIndex] = colorIndex;
  });
  return { ...rectangle, indices };
}

function findChangedRectangle(canvas: Buffer, { image, indices }: QuantizedImage): Rectangle {
  const { size } = image;
  // Starts from the centre pixel, because a GIF frame cannot be empty.
  const center = Math.floor(size / 2);
  let [left, right, top, bottom] = [center, center, center, center];
  indices.forEach((colorIndex, canvasIndex) => {
    if (colorIndex === canvas[canvasIndex]) return;
    left = Math.min(left, canvasIndex % size);
    right = Math.max(right, canvasIndex % size);
    top = Math.min(top, Math.floor(canvasIndex / size));
    bottom = Math.max(bottom, Math.floor(canvasIndex / size));
  });
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function listCanvasIndices({ left, top, width, height }: Rectangle, canvasSize: number): number[] {
  const canvasIndices: number[] = [];
  for (let row = top; row < top + height; row++) {
    for (let column = left; column < left + width; column++)
      canvasIndices.push(row * canvasSize + column);
  }
  return canvasIndices;
}
