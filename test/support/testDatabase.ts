import { openDatabase } from '@/database/openDatabase';
import { updateSettings } from '@/database/settingsRepository';
import { runWrite, type WriteContext } from '@/database/writeContext';
import type { Settings } from '@/domain/settings/settings';
import { insertScenarioData, type ScenarioData } from '@dev/scenarios/scenarioData';

import { createFakeServices, type FakeServicesOptions } from './fakeServices';

export interface TestDatabaseOptions extends FakeServicesOptions, Partial<ScenarioData> {
  settings?: Partial<Settings>;
}

/** A migrated database with the given records, and the fake services around it. */
export async function createTestDatabase(options: TestDatabaseOptions = {}) {
  const services = await createFakeServices(options);
  const database = await openDatabase(services.sqlite);

  /** Runs a repository write in a transaction, as `useDatabaseMutation` does. */
  function executeWrite<Input, Result>(
    write: (context: WriteContext, input: Input) => Promise<Result>,
    input: Input,
  ) {
    return runWrite(database, services, (context) => write(context, input));
  }

  await insertScenarioData(database, options);
  await executeWrite(updateSettings, options.settings ?? {});
  return { services, database, executeWrite };
}
