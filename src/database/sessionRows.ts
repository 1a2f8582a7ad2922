import { groupBy } from '@/domain/groupBy';
import type { Session } from '@/domain/session/session';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';
import {
  sessionItemsTable,
  sessionSegmentsTable,
  sessionsTable,
  type SessionChildKey,
} from './sessionTables';
import { inJsonArray, insertRows, selectRows, upsertRows } from './table';

function addChildKeys<Child>(
  sessionId: string,
  children: readonly Child[],
): (SessionChildKey & Child)[] {
  return children.map((child, sortOrder) => ({ sessionId, sortOrder, ...child }));
}

function removeChildKeys<Row extends SessionChildKey>(
  rows: readonly Row[] = [],
): Omit<Row, keyof SessionChildKey>[] {
  return rows.map(({ sessionId, sortOrder, ...child }) => child);
}

/** Loads sessions with their child rows. `clauses` follows `FROM sessions`. */
export async function selectSessions(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Session[]> {
  const headers = await selectRows(executor, sessionsTable, clauses, parameters);
  const childClauses = `WHERE session_id ${inJsonArray} ORDER BY session_id, sort_order`;
  const childParameters = [JSON.stringify(headers.map((header) => header.id))];
  const items = await selectRows(executor, sessionItemsTable, childClauses, childParameters);
  const segments = await selectRows(executor, sessionSegmentsTable, childClauses, childParameters);
  const itemsBySessionId = groupBy(items, (row) => row.sessionId);
  const segmentsBySessionId = groupBy(segments, (row) => row.sessionId);
  return headers.map((header) => ({
    ...header,
    items: removeChildKeys(itemsBySessionId.get(header.id)),
    segments: removeChildKeys(segmentsBySessionId.get(header.id)),
  }));
}

/** Inserts `sessions`, or replaces the stored sessions with their IDs and all child rows. */
export async function upsertSessions(
  transaction: SqlExecutor,
  sessions: readonly Session[],
): Promise<void> {
  await upsertRows(transaction, sessionsTable, sessions);
  const sessionIdsJson = JSON.stringify(sessions.map((session) => session.id));
  for (const table of [sessionItemsTable, sessionSegmentsTable]) {
    await transaction.execute(`DELETE FROM ${table.name} WHERE session_id ${inJsonArray}`, [
      sessionIdsJson,
    ]);
  }
  const itemRows = sessions.flatMap(({ id, items }) => addChildKeys(id, items));
  const segmentRows = sessions.flatMap(({ id, segments }) => addChildKeys(id, segments));
  await insertRows(transaction, sessionItemsTable, itemRows);
  await insertRows(transaction, sessionSegmentsTable, segmentRows);
}
