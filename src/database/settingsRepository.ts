import type { StoredSetting } from '@/domain/backup/backup';
import type { Settings } from '@/domain/settings/settings';
import { settingsSchema } from '@/domain/settings/settingsSchema';

import type { SqlExecutor } from './database';
import { selectRows, upsertRows, type Table } from './table';
import type { WriteContext } from './writeContext';

const settingsTable: Table<Omit<StoredSetting, 'value'> & { valueJson: string }> = {
  name: 'settings',
  columns: { id: 'id', valueJson: 'value_json', updatedAt: 'updated_at' },
};

export async function listStoredSettings(executor: SqlExecutor): Promise<StoredSetting[]> {
  const rows = await selectRows(executor, settingsTable);
  return rows.map(({ id, valueJson, updatedAt }) => ({
    id,
    value: JSON.parse(valueJson) as unknown,
    updatedAt,
  }));
}

export function upsertStoredSettings(
  transaction: SqlExecutor,
  settings: readonly StoredSetting[],
): Promise<void> {
  const rows = settings.map((setting) => ({
    ...setting,
    valueJson: JSON.stringify(setting.value),
  }));
  return upsertRows(transaction, settingsTable, rows);
}

/** Only changed settings are stored, so that the others keep following the device's locale. */
export async function getStoredSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const settings = await listStoredSettings(executor);
  return Object.fromEntries(settings.map(({ id, value }) => [id, value]));
}

/** Validates `changes`, because one invalid value would make every later backup unrestorable. */
export async function updateSettings(
  { transaction, nowMs }: WriteContext,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = Object.entries(changes).map(([key, value]) => {
    const id = settingsSchema.keyof().parse(key);
    return { id, value: settingsSchema.shape[id].parse(value), updatedAt: nowMs };
  });
  await upsertStoredSettings(transaction, settings);
}
