import type { Backup, RecordCounts, StoredSetting } from '@/domain/backup/backup';

import type { SqlExecutor } from './database';
import { selectEnrollments } from './enrollmentRows';
import { listAllSessions } from './listAllSessions';
import { planEntriesTable } from './planTables';
import { selectTemplates } from './selectTemplates';
import { listStoredSettings, upsertStoredSettings } from './settingsRepository';
import { selectRows } from './table';
import type { WriteContext } from './writeContext';

export type ExportCounts = Pick<RecordCounts, 'templates' | 'planEntries' | 'sessions'>;

export async function countExportedRecords(executor: SqlExecutor): Promise<ExportCounts> {
  async function countRows(source: string): Promise<number> {
    const [row] = await executor.execute<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${source}`,
    );
    return row?.rowCount ?? 0;
  }
  return {
    templates: await countRows('templates WHERE is_deleted = 0'),
    planEntries: await countRows('plan_entries'),
    sessions: await countRows('sessions'),
  };
}

function createLastBackupSetting(createdAt: number): StoredSetting {
  return { id: 'lastBackupAt', value: createdAt, updatedAt: createdAt };
}

/**
 * Writes nothing, so that it works on a database that rejects writes. The backup already holds the
 * setting that `recordBackupTime` stores once the file has been shared.
 */
export async function readBackup(executor: SqlExecutor, createdAt: number): Promise<Backup> {
  const lastBackupSetting = createLastBackupSetting(createdAt);
  const settings = await listStoredSettings(executor);
  return {
    createdAt,
    // Lists break ties by rowid, which a restore reproduces by inserting in the same order.
    templates: await selectTemplates(executor, 'ORDER BY rowid'),
    planEntries: await selectRows(executor, planEntriesTable, 'ORDER BY rowid'),
    sessions: await listAllSessions(executor),
    enrollments: await selectEnrollments(executor, 'ORDER BY rowid'),
    settings: [...settings.filter(({ id }) => id !== lastBackupSetting.id), lastBackupSetting],
  };
}

export function recordBackupTime({ transaction }: WriteContext, createdAt: number): Promise<void> {
  return upsertStoredSettings(transaction, [createLastBackupSetting(createdAt)]);
}
