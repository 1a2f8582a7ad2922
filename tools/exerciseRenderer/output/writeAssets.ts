import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import type { ExerciseId } from '@/domain/exercise/exercise';

import { CHANNEL_COUNT, downsampleImage, type Image } from '../render/image';
import type { RenderedExercise } from '../renderExercise';
import { getAssetPath, GIF_FORMATS, GIF_VARIANTS, PNG_VARIANTS } from './assetFormats';
import { encodeGif } from './encodeGif';

/** Writes every variant of the exercise, and returns their total size in bytes. */
export async function writeAssets(
  exerciseId: ExerciseId,
  renderedExercise: RenderedExercise,
): Promise<number> {
  const { images, frames } = renderedExercise;
  let byteCount = 0;
  for (const variant of GIF_VARIANTS) {
    const format = GIF_FORMATS[variant];
    const resizedImages = images.map((image) => downsampleImage(image, format.size));
    const gif = encodeGif(resizedImages, frames, format);
    await writeAsset(getAssetPath(exerciseId, variant), gif);
    byteCount += gif.length;
  }
  for (const variant of PNG_VARIANTS) {
    const png = await encodePng(renderedExercise[variant]);
    await writeAsset(getAssetPath(exerciseId, variant), png);
    byteCount += png.length;
  }
  return byteCount;
}

function encodePng({ size, pixels }: Image): Promise<Buffer> {
  return sharp(pixels, { raw: { width: size, height: size, channels: CHANNEL_COUNT } })
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();
}

async function writeAsset(assetPath: string, content: Buffer): Promise<void> {
  await mkdir(path.dirname(assetPath), { recursive: true });
  await writeFile(assetPath, content);
}
