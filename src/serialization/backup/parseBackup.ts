import { z } from 'zod';

import type { Backup } from '@/domain/backup/backup';
import { findIntegrityViolation } from '@/domain/backup/findIntegrityViolation';

import { backupHeader } from './backupFormat';
import { backupSchema } from './backupSchema';

export type BackupParseError =
  | { reason: 'empty' | 'foreign' | 'truncated' | 'newerVersion' }
  /** `path` locates the first invalid value, as in `sessions[3].activeSec`. */
  | { reason: 'invalidValue'; path: string };

export type BackupParseResult = { backup: Backup } | { error: BackupParseError };

const headerSchema = z.object({ format: z.literal(backupHeader.format), version: z.int().min(1) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createInvalidValueResult(path: readonly PropertyKey[] = []): BackupParseResult {
  return { error: { reason: 'invalidValue', path: z.core.toDotPath(path) } };
}

/** Validates the whole file. Never throws. */
export function parseBackup(bytes: Uint8Array): BackupParseResult {
  const text = new TextDecoder().decode(bytes);
  if (!/\S/.test(text)) return { error: { reason: 'empty' } };

  const json = parseJson(text);
  if (json === undefined) {
    return { error: { reason: text.includes(backupHeader.format) ? 'truncated' : 'foreign' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { error: { reason: 'foreign' } };
  if (header.data.version > backupHeader.version) return { error: { reason: 'newerVersion' } };

  const content = backupSchema.safeParse(json);
  if (!content.success) return createInvalidValueResult(content.error.issues[0]?.path);

  const violation = findIntegrityViolation(content.data);
  return violation === null ? { backup: content.data } : createInvalidValueResult(violation);
}
