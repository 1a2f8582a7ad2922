import type { Settings } from '@/domain/settings/settings';

import type { SqlExecutor } from './database';
import { selectRows, upsertRows, type Table } from './table';
import type { WriteContext } from './writeContext';

export interface SettingRow {
  key: string;
  valueJson: string;
  updatedAt: number;
}

export const settingsTable: Table<SettingRow> = {
  name: 'settings',
  columns: { key: 'key', valueJson: 'value_json', updatedAt: 'updated_at' },
};

/** Only changed settings are stored, so that the others keep following the device's locale. */
export async function getStoredSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await selectRows(executor, settingsTable);
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.valueJson) as unknown]));
}

export function updateSettings(
  { transaction, nowMs }: WriteContext,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    valueJson: JSON.stringify(value),
    updatedAt: nowMs,
  }));
  return upsertRows(transaction, settingsTable, rows);
}
