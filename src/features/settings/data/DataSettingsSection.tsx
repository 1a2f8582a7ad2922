import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useEraseAllData } from '@/queries/backup';
import { useServices } from '@/services/ServicesContext';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { GroupLabel } from '@/ui/SectionHeader';
import { showToast } from '@/ui/toast';
import { useSingleFlight } from '@/ui/useSingleFlight';

import { EraseSheet } from './EraseSheet';
import { useLastBackupLabel } from './useLastBackupLabel';

export function DataSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useServices();
  const lastBackupLabel = useLastBackupLabel();
  const eraseAllData = useEraseAllData();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  function closeEraseSheet(): void {
    setIsEraseSheetOpen(false);
    eraseAllData.reset();
  }

  const handleErase = useSingleFlight(async () => {
    await eraseAllData.mutateAsync();
    closeEraseSheet();
    // A new route remounts the tabs, which also clears their filters and scroll positions.
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    // `t` is still bound to the language setting that has just been erased.
    showToast(t('backup.erase.done', { lng: locale.getLanguage() }));
  });

  return (
    <>
      <GroupLabel title={t('backup.sectionTitle')} />
      <ListCard>
        <ListRow
          title={t('backup.export.title')}
          titleVariant="body"
          subtitle={lastBackupLabel}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          title={t('backup.restore.title')}
          titleVariant="body"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          title={t('backup.erase.action')}
          titleVariant="body"
          titleColor="danger"
          trailing={null}
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </ListCard>
      {isEraseSheetOpen && (
        <EraseSheet
          isErasing={eraseAllData.isPending}
          hasFailed={eraseAllData.isError}
          onConfirm={handleErase}
          onClose={closeEraseSheet}
        />
      )}
    </>
  );
}
