import type { ReactElement } from 'react';

import { hasKnownStartTime } from '@/domain/session/hasKnownStartTime';
import type { SessionHeader } from '@/domain/session/session';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { Column } from '@/ui/Flex';
import { Text } from '@/ui/Text';

export function SessionTitle({ session }: { session: SessionHeader }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { templateName, localDate, startedAt } = session;
  const dateText = t('history.detail.dateWithYear', {
    date: formatDate(localDate, 'weekdayMonthDay'),
    year: formatDate(localDate, 'year'),
  });
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {joinDetails(dateText, hasKnownStartTime(session) ? formatDate(startedAt, 'time') : null)}
      </Text>
      <Text variant="largeHeading" role="heading">
        {templateName}
      </Text>
    </Column>
  );
}
