import { readFileSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = 'dist/native';

export const maxBytecodeByteCount = 6_500_000;

/** The Hermes bytecode file that `npm run export:native` wrote. */
export function getNativeBundlePath(platform: 'ios' | 'android'): string {
  const metadataJson = readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as {
    fileMetadata: Record<typeof platform, { bundle: string }>;
  };
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}
