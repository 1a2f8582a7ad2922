import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { Statistic } from '@/ui/Statistic';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

const countedKinds = ['templates', 'planEntries', 'sessions'] as const;

interface RecordStatisticsProps {
  counts: Record<(typeof countedKinds)[number], number>;
  isCentered?: boolean;
}

export function RecordStatistics({ counts, isCentered }: RecordStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const size = useIsNarrowLayout() ? 'figure' : 'statistic';
  return (
    <Row gap="md" wraps>
      {countedKinds.map((kind) => (
        <Statistic
          key={kind}
          value={t('backup.number', { value: counts[kind] })}
          label={t(`backup.${counts[kind] === 1 ? 'singleRecordKinds' : 'recordKinds'}.${kind}`)}
          size={size}
          isCentered={isCentered}
        />
      ))}
    </Row>
  );
}
