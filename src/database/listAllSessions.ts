import type { Session, SessionItem, SessionSegment } from '@/domain/session/session';

import type { SqlExecutor } from './database';
import {
  sessionItemsTable,
  sessionSegmentsTable,
  sessionsTable,
  type SessionChildKey,
} from './sessionTables';
import { decodeRows, selectRows, type Table } from './table';

/**
 * SQLite builds one JSON array per session. For ten years of segments this is three times faster
 * than passing two million values through the driver, and the phone does it off the JS thread.
 */
async function selectChildrenBySessionId<Child>(
  executor: SqlExecutor,
  table: Table<SessionChildKey & Child>,
): Promise<Map<string, Child[]>> {
  const { sessionId, sortOrder, ...childColumns } = table.columns;
  const objectArguments = Object.entries(childColumns)
    .map(([field, column]) => `'${field}', ${column}`)
    .join(', ');
  const rows = await executor.execute<{ id: string; childrenJson: string }>(
    `SELECT ${sessionId} AS id,
      json_group_array(json_object(${objectArguments}) ORDER BY ${sortOrder}) AS childrenJson
    FROM ${table.name} GROUP BY ${sessionId}`,
  );
  return new Map(rows.map((row) => [row.id, decodeRows(table, JSON.parse(row.childrenJson))]));
}

/** The whole history for an export, oldest first. */
export async function listAllSessions(executor: SqlExecutor): Promise<Session[]> {
  const headers = await selectRows(executor, sessionsTable, 'ORDER BY local_date, started_at, id');
  const items = await selectChildrenBySessionId<SessionItem>(executor, sessionItemsTable);
  const segments = await selectChildrenBySessionId<SessionSegment>(executor, sessionSegmentsTable);
  return headers.map((header) => ({
    ...header,
    items: items.get(header.id) ?? [],
    segments: segments.get(header.id) ?? [],
  }));
}
