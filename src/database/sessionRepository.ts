import type { Session } from '@/domain/session/session';

import type { SqlExecutor } from './database';
import { selectSessions, upsertSessions } from './sessionRows';
import type { WriteContext } from './writeContext';

export async function findSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | null> {
  const [session] = await selectSessions(executor, 'WHERE id = ?', [sessionId]);
  return session ?? null;
}

export interface SessionToSave {
  session: Session;
  /** The entry to link, replacing its previous link. Ignored if the entry no longer exists. */
  planEntryId: string | null;
}

/** Idempotent: saving the same session again leaves one row. */
export async function saveSession(
  { transaction, nowMs }: WriteContext,
  { session, planEntryId }: SessionToSave,
): Promise<void> {
  await upsertSessions(transaction, [{ ...session, updatedAt: nowMs }]);
  await transaction.execute(
    'UPDATE plan_entries SET session_id = ?, is_skipped = 0, updated_at = ? WHERE id = ?',
    [session.id, nowMs, planEntryId],
  );
}
