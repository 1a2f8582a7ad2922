import path from 'node:path';

import type { ExerciseId } from '@/domain/exercise/exercise';

export interface GifFormat {
  size: number;
  /** A power of two. One entry is reserved for pixels that keep the previous frame's colour. */
  paletteSize: number;
  /** The extra RGB distance that a pixel may be off by, if that makes it compress better. */
  colorTolerance: number;
}

export const GIF_VARIANTS = ['large', 'small'] as const;
export type GifVariant = (typeof GIF_VARIANTS)[number];

export const GIF_FORMATS: Record<GifVariant, GifFormat> = {
  large: { size: 480, paletteSize: 64, colorTolerance: 4 },
  small: { size: 240, paletteSize: 64, colorTolerance: 5 },
};

export const PNG_VARIANTS = ['still', 'thumbnail'] as const;
export type PngVariant = (typeof PNG_VARIANTS)[number];

export const THUMBNAIL_SIZE = 240;

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets/exercises');

export function getAssetPath(exerciseId: ExerciseId, variant: GifVariant | PngVariant): string {
  const extension = variant in GIF_FORMATS ? 'gif' : 'png';
  return path.join(ASSET_DIRECTORY, variant, `${exerciseId}.${extension}`);
}
