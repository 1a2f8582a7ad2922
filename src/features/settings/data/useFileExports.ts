import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { getLocalDate } from '@/domain/plan/localDate';
import { speedUnitSymbols } from '@/domain/units/speed';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useBulkReads, useRecordBackupTime } from '@/queries/backup';
import { useSettings } from '@/queries/settings';
import { maxBackupByteCount, maxBackupMegabyteCount } from '@/serialization/backup/backupFormat';
import { serializeBackup } from '@/serialization/backup/serializeBackup';
import { serializeHistoryCsv } from '@/serialization/csv/serializeHistoryCsv';
import { useServices } from '@/services/ServicesContext';
import { useSingleFlight } from '@/ui/useSingleFlight';

/** There is no success state, because the share sheet does not report whether the file was saved. */
export interface FileExport {
  start: () => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

class BackupTooLargeError extends Error {}

function useFileExport(exportFile: () => Promise<void>): FileExport {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: exportFile,
    meta: { showsOwnError: true },
  });

  function getErrorMessage(): string | undefined {
    if (error === null) return undefined;
    return error instanceof BackupTooLargeError
      ? t('backup.export.tooLarge', { megabyteCount: maxBackupMegabyteCount })
      : t('backup.export.failed');
  }

  return { start: useSingleFlight(mutateAsync), isPending, errorMessage: getErrorMessage() };
}

export function useBackupExport(): FileExport {
  const { files } = useServices();
  const { readBackup } = useBulkReads();
  const recordBackupTime = useRecordBackupTime();
  return useFileExport(async () => {
    const backup = await readBackup();
    const content = serializeBackup(backup);
    // The user must not rely on a file that a restore would refuse.
    const byteCount = new TextEncoder().encode(content).length;
    if (byteCount > maxBackupByteCount) {
      throw new BackupTooLargeError(`backup of ${byteCount} bytes exceeds ${maxBackupByteCount}`);
    }
    await files.shareFile({
      // With the time in its name, a backup made after an erase cannot replace the one before it.
      name: `workout-backup-${lightFormat(backup.createdAt, 'yyyy-MM-dd-HHmmss')}.json`,
      mimeType: 'application/json',
      content,
    });
    recordBackupTime.mutate(backup.createdAt);
  });
}

export function useCsvExport(): FileExport {
  const { t } = useTranslation();
  const { files, clock } = useServices();
  const { listAllSessions } = useBulkReads();
  const { appLanguage, distanceUnit, weightUnit } = useSettings();
  return useFileExport(async () => {
    const units = { distanceUnit, weightUnit, speedUnit: speedUnitSymbols[distanceUnit] };
    const content = serializeHistoryCsv(await listAllSessions(), {
      language: appLanguage,
      distanceUnit,
      weightUnit,
      labels: {
        columns: t('backup.csvColumns', { returnObjects: true, ...units }),
        types: t('workout.types', { returnObjects: true }),
        segmentKinds: t('workout.segmentKinds', { returnObjects: true }),
        intensities: t('workout.intensities', { returnObjects: true }),
        statuses: t('workout.statuses', { returnObjects: true }),
      },
    });
    const name = `workout-history-${getLocalDate(clock.getNowMs())}.csv`;
    await files.shareFile({ name, mimeType: 'text/csv', content });
  });
}
