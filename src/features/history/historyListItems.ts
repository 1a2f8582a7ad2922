import { groupBy } from '@/domain/groupBy';
import { getWeekStart, type Weekday } from '@/domain/plan/localDate';
import type { SessionHeader } from '@/domain/session/session';
import type { WeekTotals } from '@/domain/session/weekTotals';
import type { HistoryPage } from '@/queries/history';

interface WeekListItem {
  kind: 'week';
  key: string;
  totals: WeekTotals;
}

interface SessionListItem {
  kind: 'session';
  key: string;
  session: SessionHeader;
  isFirstOfWeek: boolean;
  isLastOfWeek: boolean;
}

export type HistoryListItem = WeekListItem | SessionListItem;

/** Flattens `pages` to one header per week, also across a page boundary, and its sessions. */
export function createHistoryListItems(
  pages: readonly HistoryPage[],
  firstWeekday: Weekday,
): HistoryListItem[] {
  const totalsByWeekStart = groupBy(
    pages.flatMap((page) => page.weeks),
    (totals) => totals.weekStart,
  );
  const sessionsByWeekStart = groupBy(
    pages.flatMap((page) => page.sessions),
    (session) => getWeekStart(session.localDate, firstWeekday),
  );
  return [...sessionsByWeekStart].flatMap(([weekStart, sessions]): HistoryListItem[] => {
    const totals = totalsByWeekStart.get(weekStart)?.[0];
    if (totals === undefined) throw new Error(`pages have no totals for weekStart ${weekStart}`);
    const sessionItems = sessions.map((session, index): SessionListItem => ({
      kind: 'session',
      key: session.id,
      session,
      isFirstOfWeek: index === 0,
      isLastOfWeek: index === sessions.length - 1,
    }));
    return [{ kind: 'week', key: weekStart, totals }, ...sessionItems];
  });
}
