import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { hasRecords } from '@/domain/backup/backup';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useRestoreBackup } from '@/queries/backup';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { useSingleFlight } from '@/ui/useSingleFlight';

import { BackupContents } from './BackupContents';
import { RestoreProgress } from './RestoreProgress';
import { RestoreSuccess } from './RestoreSuccess';
import { SafetyNote } from './SafetyNote';
import type { BackupFile } from './useBackupSelection';

interface RestoreConfirmationProps {
  file: BackupFile;
  onChooseFile: () => void;
}

export function RestoreConfirmation({
  file,
  onChooseFile,
}: RestoreConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const restoreBackup = useRestoreBackup();
  const [progressFraction, setProgressFraction] = useState(0);
  // Any other screen would have to wait for the transaction before it could load.
  usePreventRemove(restoreBackup.isPending, () => undefined);

  /** Yields to the event loop, so that the progress bar paints before the next step. */
  function showProgress(fraction: number): Promise<void> {
    setProgressFraction(fraction);
    return new Promise((resolve) => clock.scheduleTimeout(resolve, 0));
  }

  const handleRestore = useSingleFlight(() => {
    setProgressFraction(0);
    return restoreBackup.mutateAsync({ backup: file.backup, onProgress: showProgress });
  });

  const hasChanges = hasRecords(file.changes);
  const chooseFileProps = { title: t('backup.restore.chooseAnotherFile'), onPress: onChooseFile };

  function renderFooterContent(): ReactElement {
    if (restoreBackup.isPending) return <RestoreProgress fraction={progressFraction} />;
    return hasChanges ? (
      <>
        {restoreBackup.isError && <FieldError message={t('backup.restore.failed')} />}
        <Button title={t('backup.restore.confirm')} onPress={handleRestore} />
      </>
    ) : (
      <>
        <SafetyNote message={t('backup.restore.upToDate')} />
        <Button {...chooseFileProps} variant="secondary" />
      </>
    );
  }

  if (restoreBackup.isSuccess) return <RestoreSuccess changes={file.changes} />;
  return (
    <>
      <ScreenScrollView>
        <BackupContents {...file} />
        {hasChanges && <SafetyNote message={t('backup.restore.mergeRule')} />}
        {hasChanges && !restoreBackup.isPending && (
          <Button {...chooseFileProps} variant="link" size="small" />
        )}
      </ScreenScrollView>
      <ScreenFooter>{renderFooterContent()}</ScreenFooter>
    </>
  );
}
