import type { EditableSessionFields, Session } from '@/domain/session/session';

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
  /**
   * The entry to link, replacing its previous link. Ignored if the entry no longer exists. Null
   * links the first open entry, if any, of the session's template on the session's date.
   */
  planEntryId: string | null;
}

/** An entry that `session` already links counts as open, so that a second save finds the same one. */
async function findOpenEntryId(executor: SqlExecutor, session: Session): Promise<string | null> {
  const [entry] = await executor.execute<{ id: string }>(
    `SELECT id FROM plan_entries
     WHERE template_id = ? AND date = ? AND (session_id IS NULL OR session_id = ?)
     ORDER BY is_skipped, slot = 'afternoon', sort_order LIMIT 1`,
    [session.templateId, session.localDate, session.id],
  );
  return entry?.id ?? null;
}

/** Idempotent: saving the same session again leaves one row. */
export async function saveSession(
  { transaction, nowMs }: WriteContext,
  { session, planEntryId }: SessionToSave,
): Promise<void> {
  await upsertSessions(transaction, [{ ...session, updatedAt: nowMs }]);
  await transaction.execute(
    'UPDATE plan_entries SET session_id = ?, is_skipped = 0, updated_at = ? WHERE id = ?',
    [session.id, nowMs, planEntryId ?? (await findOpenEntryId(transaction, session))],
  );
}

export type SessionCorrection = EditableSessionFields & { id: string };

/** A changed duration moves `endedAt` by the same amount, so that paused time is preserved. */
export async function correctSession(
  { transaction, nowMs }: WriteContext,
  correction: SessionCorrection,
): Promise<void> {
  const session = await findSession(transaction, correction.id);
  if (session === null) throw new Error(`session ${correction.id} does not exist`);
  const durationChangeMs = (correction.activeSec - session.activeSec) * 1000;
  const endedAt = Math.max(session.startedAt, session.endedAt + durationChangeMs);
  await upsertSessions(transaction, [{ ...session, ...correction, endedAt, updatedAt: nowMs }]);
}

/** Reopens the linked plan entry. The foreign key action alone would leave its `updatedAt`. */
export async function deleteSession(
  { transaction, nowMs }: WriteContext,
  sessionId: string,
): Promise<void> {
  await transaction.execute(
    'UPDATE plan_entries SET session_id = NULL, updated_at = ? WHERE session_id = ?',
    [nowMs, sessionId],
  );
  await transaction.execute('DELETE FROM sessions WHERE id = ?', [sessionId]);
}
