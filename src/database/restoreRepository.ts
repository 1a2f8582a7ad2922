import type { BackupRecords } from '@/domain/backup/backup';
import { mergeBackup, type RecordVersion } from '@/domain/backup/mergeBackup';
import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { Template } from '@/domain/template/template';

import type { SqlExecutor } from './database';
import { selectEnrollments, upsertEnrollments } from './enrollmentRows';
import { planEntriesTable } from './planTables';
import { upsertSessions } from './sessionRows';
import { listStoredSettings, upsertStoredSettings } from './settingsRepository';
import { selectRows, upsertRows } from './table';
import { templatesTable } from './templateTables';
import { upsertTemplate } from './upsertTemplate';
import type { WriteContext } from './writeContext';

/** Each size gives a step of similar duration, so that the progress advances evenly. */
const batchSizes = { templates: 50, sessions: 200, planEntries: 2000 };

/** The records that restoring `backup` would add or replace. */
export async function getRestoreChanges(
  executor: SqlExecutor,
  backup: BackupRecords,
): Promise<BackupRecords> {
  return mergeBackup(backup, {
    templates: await selectRows(executor, templatesTable),
    planEntries: await selectRows(executor, planEntriesTable),
    sessions: await executor.execute<RecordVersion>(
      'SELECT id, updated_at AS updatedAt FROM sessions',
    ),
    enrollments: await selectEnrollments(executor, ''),
    settings: await listStoredSettings(executor),
  });
}

async function upsertTemplates(transaction: SqlExecutor, templates: Template[]): Promise<void> {
  for (const template of templates) await upsertTemplate(transaction, template);
}

/** Referenced records come before the records that reference them. */
function listWriteSteps(transaction: SqlExecutor, changes: BackupRecords): (() => Promise<void>)[] {
  return [
    () => upsertEnrollments(transaction, changes.enrollments),
    ...splitIntoBatches(changes.templates, batchSizes.templates).map(
      (templates) => () => upsertTemplates(transaction, templates),
    ),
    ...splitIntoBatches(changes.sessions, batchSizes.sessions).map(
      (sessions) => () => upsertSessions(transaction, sessions),
    ),
    ...splitIntoBatches(changes.planEntries, batchSizes.planEntries).map(
      (entries) => () => upsertRows(transaction, planEntriesTable, entries),
    ),
    () => upsertStoredSettings(transaction, changes.settings),
  ];
}

export interface RestoreRequest {
  backup: BackupRecords;
  /** Receives the completed fraction after each step. The next step waits for its promise. */
  onProgress?: (fraction: number) => Promise<void>;
}

export async function restoreBackup(
  { transaction }: WriteContext,
  { backup, onProgress }: RestoreRequest,
): Promise<void> {
  const steps = listWriteSteps(transaction, await getRestoreChanges(transaction, backup));
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await onProgress?.((index + 1) / steps.length);
  }
}
