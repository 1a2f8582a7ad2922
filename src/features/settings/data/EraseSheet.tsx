import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { useHasDelayElapsed } from '@/services/useHasDelayElapsed';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useBackupExport } from './useFileExports';
import { useLastBackupLabel } from './useLastBackupLabel';

/** The button can appear over the row that opens the sheet, where a double tap would press it. */
const confirmationDelayMs = 1000;

interface EraseSheetProps {
  isErasing: boolean;
  hasFailed: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Unlike `ConfirmationSheet`, it stays open during a backup and until the erase has succeeded. */
export function EraseSheet(props: EraseSheetProps): ReactElement {
  const { isErasing, hasFailed, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const lastBackupLabel = useLastBackupLabel();
  const { lastBackupAt } = useSettings();
  const canConfirm = useHasDelayElapsed(confirmationDelayMs);
  const isBusy = isErasing || backupExport.isPending;

  function handleClose(): void {
    if (!isBusy) onClose();
  }

  function handleBackupPress(): void {
    if (!isBusy) backupExport.start();
  }

  return (
    <Sheet
      title={t('backup.erase.title')}
      onClose={handleClose}
      footer={
        <>
          <FieldError message={backupExport.errorMessage} />
          {hasFailed && <FieldError message={t('backup.erase.failed')} />}
          <Button
            title={t(isErasing ? 'backup.erase.progress' : 'backup.erase.confirm')}
            variant="danger"
            isDisabled={isBusy || !canConfirm}
            onPress={onConfirm}
          />
          <Button
            title={t('common.cancel')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="textMuted">{t('backup.erase.message')}</Text>
      <ListRow
        title={t('backup.erase.backUpFirst')}
        titleColor="accentText"
        subtitle={backupExport.isPending ? t('backup.export.preparing') : lastBackupLabel}
        leading={<IconTile icon={DatabaseBackup} color="accentText" />}
        onPress={handleBackupPress}
      />
      {/* A canceled share sheet also sets `lastBackupAt`, so the file may not exist. */}
      {lastBackupAt !== null && (
        <Text variant="secondaryStrong">{t('backup.erase.checkBackup')}</Text>
      )}
    </Sheet>
  );
}
