import type { ReactElement } from 'react';

import type { Session } from '@/domain/session/session';
import { groupSegmentsByItem, type ItemSegments } from '@/domain/session/sessionResults';
import { groupActualSets, groupPlannedSets } from '@/domain/session/setGroups';
import { formatDuration } from '@/domain/units/duration';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';

import { SessionItemRow } from './SessionItemRow';
import { useSetGroupFormatter } from './useSetGroupFormatter';

/** The completed and skipped items of a played session. */
export function SessionItemList({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const formatSetGroups = useSetGroupFormatter();

  function formatResult(segments: ItemSegments): string {
    const completedCount = segments.filter((segment) => segment.isCompleted).length;
    if (completedCount === segments.length) return formatSetGroups(groupActualSets(segments));
    if (segments.length > 1) {
      return t(`history.items.completedCount.${session.type}`, {
        completed: completedCount,
        total: segments.length,
      });
    }
    const [{ plannedRepCount, plannedSec, actualSec }] = segments;
    if (plannedRepCount !== null) return formatSetGroups(groupPlannedSets(segments));
    return t('history.items.completedDuration', {
      completed: formatDuration(actualSec),
      total: formatDuration(plannedSec),
    });
  }

  return (
    <Card>
      {groupSegmentsByItem(session.segments).map((segments) => (
        <SessionItemRow
          key={segments[0].itemIndex}
          segments={segments}
          subtitle={formatResult(segments)}
        />
      ))}
    </Card>
  );
}
