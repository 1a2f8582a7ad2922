import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { maxBackupMegabyteCount } from '@/serialization/backup/backupFormat';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorDetails } from '@/ui/ErrorDetails';
import { IconTile } from '@/ui/IconTile';
import { ScreenScrollView } from '@/ui/Screen';

import { SafetyNote } from './SafetyNote';
import type { BackupFileError } from './useBackupSelection';

interface ChooseBackupPromptProps {
  /** Why the previously chosen file was rejected. */
  error: BackupFileError | undefined;
  onChooseFile: () => void;
}

export function ChooseBackupPrompt({ error, onChooseFile }: ChooseBackupPromptProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = { icon: FolderOpen, onPress: onChooseFile };
  return (
    <ScreenScrollView>
      {error === undefined ? (
        <EmptyState
          illustration={<IconTile icon={ArchiveRestore} color="accentText" size={72} />}
          title={t('backup.restore.promptTitle')}
          message={t('backup.restore.promptMessage')}
        >
          <Button title={t('backup.restore.chooseFile')} {...buttonProps} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<IconTile icon={FileX} color="danger" size={72} />}
          title={t(`backup.restore.errors.${error.reason}.title`)}
          message={t(`backup.restore.errors.${error.reason}.message`, {
            megabyteCount: maxBackupMegabyteCount,
          })}
        >
          <Button title={t('backup.restore.chooseAnotherFile')} {...buttonProps} />
          <SafetyNote message={t('backup.restore.unchanged')} />
          {error.reason === 'invalidValue' && <ErrorDetails text={error.path} />}
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
