import { getWeekStart, type LocalDate, type Weekday } from '@/domain/plan/localDate';
import type { SessionHeader } from '@/domain/session/session';
import type { WeekTotals } from '@/domain/session/weekTotals';
import type { TemplateType } from '@/domain/template/template';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';
import { newestSessionFirstClause, sessionsTable } from './sessionTables';
import { selectRows } from './table';

export const historyPageSize = 30;

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const trueCondition: SqlCondition = { sql: 'TRUE', parameters: [] };

/** `? IS NULL OR type = ?` would keep SQLite from choosing the index by type. */
function createTypeCondition(type: TemplateType | null): SqlCondition {
  return type === null ? trueCondition : { sql: 'sessions.type = ?', parameters: [type] };
}

/** The last session of the preceding page. An OFFSET would get slower with every page. */
export type HistoryCursor = Pick<SessionHeader, 'localDate' | 'startedAt' | 'id'>;

function createCursorCondition(cursor: HistoryCursor | null): SqlCondition {
  if (cursor === null) return trueCondition;
  return {
    sql: '(local_date, started_at, id) < (?, ?, ?)',
    parameters: [cursor.localDate, cursor.startedAt, cursor.id],
  };
}

/** One row for each of `weekStarts`, empty weeks included, oldest first. */
function listWeekTotals(
  executor: SqlExecutor,
  weekStarts: readonly LocalDate[],
  type: TemplateType | null,
): Promise<WeekTotals[]> {
  const typeCondition = createTypeCondition(type);
  return executor.execute<WeekTotals>(
    `SELECT week.value AS weekStart, count(local_date) AS sessionCount,
       total(active_sec) AS activeSec, total(distance_km) AS distanceKm
     FROM json_each(?) AS week LEFT JOIN sessions
       ON local_date BETWEEN week.value AND date(week.value, '+6 days') AND ${typeCondition.sql}
     GROUP BY weekStart ORDER BY weekStart`,
    [JSON.stringify(weekStarts), ...typeCondition.parameters],
  );
}

export interface HistoryPageRequest {
  /** Null selects all types. */
  type: TemplateType | null;
  firstWeekday: Weekday;
  /** Null selects the first page. */
  cursor: HistoryCursor | null;
}

export interface HistoryPage {
  sessions: SessionHeader[];
  /** The totals of each week in `sessions`, including that week's sessions on other pages. */
  weeks: WeekTotals[];
  nextCursor: HistoryCursor | null;
}

export async function getHistoryPage(
  executor: SqlExecutor,
  { type, firstWeekday, cursor }: HistoryPageRequest,
): Promise<HistoryPage> {
  const typeCondition = createTypeCondition(type);
  const cursorCondition = createCursorCondition(cursor);
  const sessions = await selectRows(
    executor,
    sessionsTable,
    `WHERE ${typeCondition.sql} AND ${cursorCondition.sql} ${newestSessionFirstClause} LIMIT ?`,
    [...typeCondition.parameters, ...cursorCondition.parameters, historyPageSize],
  );
  const weekStarts = new Set(
    sessions.map(({ localDate }) => getWeekStart(localDate, firstWeekday)),
  );
  const weeks = await listWeekTotals(executor, [...weekStarts], type);
  return { sessions, weeks, nextCursor: sessions[historyPageSize - 1] ?? null };
}

export async function findLatestSession(executor: SqlExecutor): Promise<SessionHeader | null> {
  const [session] = await selectRows(
    executor,
    sessionsTable,
    `${newestSessionFirstClause} LIMIT 1`,
  );
  return session ?? null;
}

export interface WeeklyActivity {
  weeks: WeekTotals[];
  /** The date of the oldest session of the type, in any week. */
  firstSessionDate: LocalDate | null;
}

export async function getWeeklyActivity(
  executor: SqlExecutor,
  weekStarts: readonly LocalDate[],
  type: TemplateType | null,
): Promise<WeeklyActivity> {
  const typeCondition = createTypeCondition(type);
  const [row] = await executor.execute<{ localDate: LocalDate | null }>(
    `SELECT min(local_date) AS localDate FROM sessions WHERE ${typeCondition.sql}`,
    typeCondition.parameters,
  );
  const weeks = await listWeekTotals(executor, weekStarts, type);
  return { weeks, firstSessionDate: row?.localDate ?? null };
}

/** Consecutive weeks with a session. The current week is not over, so it cannot end the streak. */
export async function countStreakWeeks(
  executor: SqlExecutor,
  currentWeekStart: LocalDate,
): Promise<number> {
  const [row] = await executor.execute<{ weekCount: number }>(
    `WITH RECURSIVE weeks (week_start) AS (
       SELECT ?
       UNION ALL
       SELECT date(week_start, '-7 days') FROM weeks WHERE EXISTS (
         SELECT 1 FROM sessions
         WHERE local_date >= date(week_start, '-7 days') AND local_date < week_start
       )
     )
     SELECT count(*) AS weekCount FROM weeks WHERE EXISTS (
       SELECT 1 FROM sessions WHERE local_date BETWEEN week_start AND date(week_start, '+6 days')
     )`,
    [currentWeekStart],
  );
  return row?.weekCount ?? 0;
}
