/** Usage: npm run render:exercises -- [--draft] [exerciseId ...]. See docs/exercise-renderer.md. */
import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { exerciseIds, type ExerciseId } from '@/domain/exercise/exercise';

import { createContactSheet } from './output/contactSheet';
import { writeAssets } from './output/writeAssets';
import { renderDraft, renderExercise } from './renderExercise';

const DRAFT_DIRECTORY = path.join(tmpdir(), 'exercise-drafts');
const BYTES_PER_KILOBYTE = 1000;

function parseExerciseId(argument: string): ExerciseId {
  const exerciseId = exerciseIds.find((candidate) => candidate === argument);
  if (!exerciseId) {
    throw new RangeError(`exerciseId "${argument}" is not one of ${exerciseIds.join(', ')}`);
  }
  return exerciseId;
}

async function writeDraftSheet(exerciseId: ExerciseId): Promise<string> {
  const sheetPath = path.join(DRAFT_DIRECTORY, `${exerciseId}.png`);
  await mkdir(DRAFT_DIRECTORY, { recursive: true });
  await writeFile(sheetPath, await createContactSheet(renderDraft(exerciseId)));
  return sheetPath;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { draft: { type: 'boolean' } },
    allowPositionals: true,
  });
  const selectedIds = positionals.length > 0 ? positionals.map(parseExerciseId) : exerciseIds;
  for (const exerciseId of selectedIds) {
    if (values.draft) {
      console.log(`${exerciseId}: ${await writeDraftSheet(exerciseId)}`);
    } else {
      const byteCount = await writeAssets(exerciseId, renderExercise(exerciseId));
      console.log(`${exerciseId}: ${Math.round(byteCount / BYTES_PER_KILOBYTE)} kB`);
    }
  }
}

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
