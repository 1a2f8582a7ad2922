import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Column } from '@/ui/Flex';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { ChooseBackupPrompt } from './ChooseBackupPrompt';
import { RestoreConfirmation } from './RestoreConfirmation';
import { useBackupSelection } from './useBackupSelection';

export function RestoreBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { selection, isChecking, chooseFile } = useBackupSelection();

  function renderContent(): ReactElement {
    if (isChecking) {
      return (
        <Column flex={1} gap="lg" align="center" justify="center">
          <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
          <Text color="textMuted">{t('backup.restore.checking')}</Text>
        </Column>
      );
    }
    if (selection !== null && 'file' in selection) {
      return <RestoreConfirmation file={selection.file} onChooseFile={chooseFile} />;
    }
    return <ChooseBackupPrompt error={selection?.error} onChooseFile={chooseFile} />;
  }

  return (
    <Screen>
      <NavigationBar title={t('backup.restore.title')} />
      {renderContent()}
    </Screen>
  );
}
