import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import type { ExerciseId } from '@/domain/exercise/exercise';

import { CHANNEL_COUNT, downsampleImage } from '../render/image';
import type { RenderedExercise } from '../renderExercise';
import { getAssetPath, GIF_FORMATS, GIF_VARIANTS } from './assetFormats';
import { encodeGif } from './encodeGif';

/** Writes both GIFs and the still, and returns their total size in bytes. */
export async function writeAssets(
  exerciseId: ExerciseId,
  { images, frames, still }: RenderedExercise,
): Promise<number> {
  let byteCount = 0;
  for (const variant of GIF_VARIANTS) {
    const format = GIF_FORMATS[variant];
    const resizedImages = images.map((image) => downsampleImage(image, format.size));
    const gif = encodeGif(resizedImages, frames, format);
    await writeFile(getAssetPath(exerciseId, variant), gif);
    byteCount += gif.length;
  }
  const raw = { width: still.size, height: still.size, channels: CHANNEL_COUNT } as const;
  const png = await sharp(still.pixels, { raw })
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toBuffer();
  await writeFile(getAssetPath(exerciseId, 'still'), png);
  return byteCount + png.length;
}
