import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, parseLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { SessionHeader } from '@/domain/session/session';
import { formatDuration } from '@/domain/units/duration';
import { isInRange } from '@/domain/units/numbers';
import { joinDetails } from '@/i18n/joinDetails';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { TemplateTypeTile } from './TemplateTypeTile';
import { useUnitFormatters } from './useUnitFormatters';

interface SessionRowProps {
  session: SessionHeader;
  today: LocalDate;
  onPress: () => void;
}

export function SessionRow({ session, today, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const { formatDistance } = useUnitFormatters();
  const { templateName, type, localDate, distanceKm, perceivedEffort } = session;

  function formatSessionDate(): string {
    if (isInRange(countDaysBetween(localDate, today), { min: 0, max: 6 })) {
      return formatRelativeDay(localDate, today) ?? formatDate(localDate, 'shortWeekday');
    }
    const isThisYear = isSameYear(parseLocalDate(localDate), parseLocalDate(today));
    return formatDate(localDate, isThisYear ? 'shortWeekdayMonthDay' : 'shortMonthDayYear');
  }

  function formatResult(): string {
    if (session.status === 'partial') return t('workout.statuses.partial');
    if (distanceKm !== null) return formatDistance(distanceKm);
    if (perceivedEffort !== null) return t('history.effortValue', { effort: perceivedEffort });
    return t(`workout.types.${type}`);
  }

  const subtitle = joinDetails(formatSessionDate(), formatResult());
  const durationText = formatDuration(session.activeSec);
  return (
    <ListRow
      title={templateName}
      subtitle={subtitle}
      label={`${templateName}, ${durationText}`}
      leading={<TemplateTypeTile type={type} />}
      trailing={
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {durationText}
        </Text>
      }
      onPress={onPress}
    />
  );
}
