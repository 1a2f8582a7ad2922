import type { SqlExecutor } from '@/database/database';
import { planEntriesTable, planOrderClause } from '@/database/planTables';
import { selectRows } from '@/database/table';
import type { PlanEntry } from '@/domain/plan/planEntry';
import type { Session } from '@/domain/session/session';
import { sampleTemplates } from '@dev/scenarios/sampleTemplates';

import { createTestDatabase } from './testDatabase';

/** Every stored plan entry in chronological order. */
export function listStoredEntries(database: SqlExecutor) {
  return selectRows(database, planEntriesTable, planOrderClause);
}

/** A test database with the sample templates and the given plan. */
export async function createTestPlan(planEntries: PlanEntry[] = [], sessions: Session[] = []) {
  const testDatabase = await createTestDatabase({
    templates: sampleTemplates,
    planEntries,
    sessions,
  });
  return { ...testDatabase, listEntries: () => listStoredEntries(testDatabase.database) };
}
