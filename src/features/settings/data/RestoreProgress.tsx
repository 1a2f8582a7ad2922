import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

export function RestoreProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="rowTitle">{t('backup.restore.progress')}</Text>
        <Text variant="smallFigure">{`${Math.round(fraction * 100)}%`}</Text>
      </Row>
      <ProgressBar label={t('backup.restore.progress')} fraction={fraction} />
    </Card>
  );
}
