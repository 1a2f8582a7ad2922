import type { PlayerState } from '@/domain/player/playerState';
import { playerStateSchema } from '@/domain/player/playerStateSchema';
import { createSessionRecord } from '@/domain/player/sessionRecord';
import { applyTemplateChanges, listTemplateChanges } from '@/domain/player/templateChanges';

import type { SqlExecutor } from './database';
import { saveSession } from './sessionRepository';
import { findTemplate, updateTemplate } from './templateRepository';
import type { WriteContext } from './writeContext';

/** Also returns null for an unreadable record, which must not prevent launch. */
export async function findActiveWorkout(executor: SqlExecutor): Promise<PlayerState | null> {
  const [row] = await executor.execute<{ stateJson: string }>(
    'SELECT state_json AS stateJson FROM active_workout',
  );
  if (row === undefined) return null;
  try {
    return playerStateSchema.parse(JSON.parse(row.stateJson));
  } catch {
    return null;
  }
}

export async function storeActiveWorkout(
  { transaction }: WriteContext,
  state: PlayerState,
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO active_workout (id, state_json) VALUES (1, ?)',
    [JSON.stringify(state)],
  );
}

export async function deleteActiveWorkout({ transaction }: WriteContext): Promise<void> {
  await transaction.execute('DELETE FROM active_workout');
}

async function updateSourceTemplate(context: WriteContext, state: PlayerState): Promise<void> {
  if (state.templateId === null) return;
  const template = await findTemplate(context.transaction, state.templateId);
  if (template === null) return;
  const definition = applyTemplateChanges(template.definition, listTemplateChanges(state));
  await updateTemplate(context, { id: template.id, definition });
}

/** Replaces the active workout with its session, and applies the accepted template changes. */
export async function saveFinishedWorkout(
  context: WriteContext,
  state: PlayerState,
): Promise<void> {
  const session = createSessionRecord(state);
  if (session === null) throw new Error(`activeMs ${state.activeMs} is too short for a session`);
  await saveSession(context, { session, planEntryId: state.planEntryId });
  if (state.summaryInput.shouldUpdateTemplate) await updateSourceTemplate(context, state);
  await deleteActiveWorkout(context);
}
