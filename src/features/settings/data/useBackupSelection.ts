import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Backup, BackupRecords } from '@/domain/backup/backup';
import { useBulkReads } from '@/queries/backup';
import { maxBackupByteCount } from '@/serialization/backup/backupFormat';
import { parseBackup, type BackupParseError } from '@/serialization/backup/parseBackup';
import { useServices } from '@/services/ServicesContext';
import { useSingleFlight } from '@/ui/useSingleFlight';

export interface BackupFile {
  backup: Backup;
  /** The records that a restore would add or replace. */
  changes: BackupRecords;
}

export type BackupFileError = BackupParseError | { reason: 'tooLarge' | 'unreadable' };

type Selection = { file: BackupFile } | { error: BackupFileError };

interface BackupSelection {
  /** Null until a file has been chosen. Canceling the picker keeps the previous selection. */
  selection: Selection | null;
  isChecking: boolean;
  chooseFile: () => void;
}

export function useBackupSelection(): BackupSelection {
  const { files } = useServices();
  const { getRestoreChanges } = useBulkReads();
  const [selection, setSelection] = useState<Selection | null>(null);

  async function checkFile(bytes: Uint8Array): Promise<Selection> {
    const result = parseBackup(bytes);
    if ('error' in result) return result;
    return { file: { backup: result.backup, changes: await getRestoreChanges(result.backup) } };
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: async () => {
      const result = await files.pickFile({ maxByteCount: maxBackupByteCount });
      if (result.status === 'tooLarge') setSelection({ error: { reason: 'tooLarge' } });
      if (result.status === 'picked') setSelection(await checkFile(result.bytes));
    },
    onError: () => setSelection({ error: { reason: 'unreadable' } }),
    meta: { showsOwnError: true },
  });
  return { selection, isChecking: isPending, chooseFile: useSingleFlight(mutateAsync) };
}
