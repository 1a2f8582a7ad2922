import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { countVisibleRecords, type BackupRecords } from '@/domain/backup/backup';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';
import { ScreenScrollView } from '@/ui/Screen';

import { RecordStatistics } from './RecordStatistics';

export function RestoreSuccess({ changes }: { changes: BackupRecords }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconTile icon={CircleCheck} color="success" size={72} />}
        title={t('backup.restore.doneTitle')}
        message={t('backup.restore.doneMessage')}
      >
        <Card>
          <RecordStatistics counts={countVisibleRecords(changes)} isCentered />
        </Card>
        <Button
          title={t('common.done')}
          onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
