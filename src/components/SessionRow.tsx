import type { ReactElement } from 'react';

import { addMonthsToDate, type LocalDate } from '@/domain/plan/localDate';
import type { SessionHeader } from '@/domain/session/session';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';
import { useIsTextEnlarged } from '@/ui/useIsTextEnlarged';

import { TemplateTypeTile } from './TemplateTypeTile';
import { useUnitFormatters } from './useUnitFormatters';

const maxMonthCountWithoutYear = 6;

interface SessionRowProps {
  session: SessionHeader;
  today: LocalDate;
  onPress: () => void;
}

export function SessionRow({ session, today, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useDateFormatters();
  const { formatDistance } = useUnitFormatters();
  const isNarrow = useIsNarrowLayout();
  const isTextEnlarged = useIsTextEnlarged();
  const { templateName, type, localDate, distanceKm, perceivedEffort } = session;

  function formatSessionDate(): string {
    if (localDate < addMonthsToDate(today, -maxMonthCountWithoutYear)) {
      return formatDate(localDate, 'shortMonthDayYear');
    }
    return formatDate(localDate, isNarrow ? 'shortMonthDay' : 'shortWeekdayMonthDay');
  }

  function formatResult(): string {
    if (session.status === 'partial') return t('workout.statuses.partial');
    if (distanceKm !== null) return formatDistance(distanceKm);
    if (perceivedEffort !== null) return t('history.effortValue', { effort: perceivedEffort });
    return t(`workout.types.${type}`);
  }

  const dateText = formatRelativeDay(localDate, today) ?? formatSessionDate();
  const durationText = formatDuration(session.activeSec);
  return (
    <ListRow
      title={templateName}
      subtitle={joinDetails(dateText, formatResult())}
      label={`${templateName}, ${durationText}`}
      leading={!isTextEnlarged && <TemplateTypeTile type={type} />}
      trailing={
        <Text variant={isNarrow ? 'smallFigure' : 'figure'} maxFontSizeMultiplier={1.3}>
          {durationText}
        </Text>
      }
      onPress={onPress}
    />
  );
}
