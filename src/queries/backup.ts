import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  countExportedRecords,
  readBackup,
  recordBackupTime,
  type ExportCounts,
} from '@/database/backupRepository';
import { eraseAllData } from '@/database/eraseAllData';
import { listAllSessions } from '@/database/listAllSessions';
import {
  getRestoreChanges,
  restoreBackup,
  type RestoreRequest,
} from '@/database/restoreRepository';
import type { Backup, BackupRecords } from '@/domain/backup/backup';
import type { Session } from '@/domain/session/session';
import { useServices } from '@/services/ServicesContext';

import { useDatabase } from './DatabaseContext';
import { refreshQueries } from './refreshQueries';
import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useExportCounts(): UseQueryResult<ExportCounts> {
  return useDatabaseQuery(['exportCounts'], countExportedRecords);
}

interface BulkReads {
  readBackup: () => Promise<Backup>;
  listAllSessions: () => Promise<Session[]>;
  getRestoreChanges: (backup: BackupRecords) => Promise<BackupRecords>;
}

/** These are not queries: their results are too large to cache or to refetch after a write. */
export function useBulkReads(): BulkReads {
  const database = useDatabase();
  const { clock } = useServices();
  return {
    readBackup: () => database.runTransaction((executor) => readBackup(executor, clock.getNowMs())),
    listAllSessions: () => database.runTransaction(listAllSessions),
    getRestoreChanges: (backup) =>
      database.runTransaction((executor) => getRestoreChanges(executor, backup)),
  };
}

export function useRecordBackupTime(): DatabaseMutation<number> {
  return useDatabaseMutation(recordBackupTime);
}

export function useRestoreBackup(): DatabaseMutation<RestoreRequest> {
  return useDatabaseMutation(restoreBackup, { showsOwnError: true });
}

export function useEraseAllData(): DatabaseMutation<void> {
  const database = useDatabase();
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await eraseAllData(database);
      await files.deleteSharedFiles();
    },
    // Also after a failure, because the steps that follow the transaction can fail on their own.
    onSettled: () => refreshQueries(queryClient),
    meta: { showsOwnError: true },
  });
}
