import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useExportCounts } from '@/queries/backup';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';

import { ExportCard } from './ExportCard';
import { RecordStatistics } from './RecordStatistics';
import { SafetyNote } from './SafetyNote';
import { useBackupExport, useCsvExport } from './useFileExports';
import { useLastBackupLabel } from './useLastBackupLabel';

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useExportCounts();
  const lastBackupLabel = useLastBackupLabel();
  const backupExport = useBackupExport();
  const csvExport = useCsvExport();
  return (
    <Screen>
      <NavigationBar title={t('backup.export.title')} />
      <QueryContent query={countsQuery}>
        {(counts) => (
          <ScreenScrollView>
            <ExportCard
              icon={DatabaseBackup}
              title={t('backup.export.backupTitle')}
              subtitle={lastBackupLabel}
              message={t('backup.export.backupMessage')}
              button={{ title: t('backup.export.createBackup') }}
              fileExport={backupExport}
            >
              <RecordStatistics counts={counts} />
            </ExportCard>
            <ExportCard
              icon={FileSpreadsheet}
              title={t('backup.export.csvTitle')}
              subtitle={t(
                counts.sessions === 0 ? 'backup.export.csvEmpty' : 'backup.export.csvSubtitle',
              )}
              message={t('backup.export.csvMessage')}
              button={{
                title: t('backup.export.exportCsv'),
                variant: 'secondary',
                isDisabled: counts.sessions === 0,
              }}
              fileExport={csvExport}
            />
            <SafetyNote message={t('backup.export.advice')} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
