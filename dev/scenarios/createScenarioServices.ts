import { openDatabase } from '@/database/openDatabase';
import { getLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { Services, SqlConnection, SqliteService } from '@/services/services';

import { browserSpeech } from '../browserSpeech';
import { createMemorySqlite } from '../browserSqlite';
import { createLongHistoryData } from './longHistoryData';
import { createSampleData } from './sampleData';
import { insertScenarioData, type ScenarioData } from './scenarioData';

function rejectWrites(connection: SqlConnection): SqlConnection {
  return {
    async execute(sql, parameters) {
      if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) throw new Error('database or disk is full');
      return connection.execute(sql, parameters);
    },
  };
}

function createSeededSqlite(
  createData: (today: LocalDate) => ScenarioData,
  wrapConnection: (connection: SqlConnection) => SqlConnection = (connection) => connection,
): SqliteService {
  return createMemorySqlite(async (connection) => {
    const database = await openDatabase({ openConnection: async () => connection });
    await insertScenarioData(database, createData(getLocalDate(Date.now())));
    return wrapConnection(connection);
  });
}

const scenarios: Record<string, () => Partial<Services>> = {
  sample: () => ({ sqlite: createSeededSqlite(createSampleData) }),
  'ten-years': () => ({ sqlite: createSeededSqlite((today) => createLongHistoryData(today, 10)) }),
  'no-voice': () => ({
    sqlite: createSeededSqlite(createSampleData),
    speech: { ...browserSpeech, getVoiceAvailability: async () => 'unavailable' },
  }),
  'storage-error': () => ({ sqlite: createSeededSqlite(createSampleData, rejectWrites) }),
};

/** The services that `?scenario=<name>` replaces. */
export function createScenarioServices(name: string): Partial<Services> {
  const createServices = scenarios[name];
  if (createServices === undefined) {
    throw new Error(`scenario "${name}" is not one of ${Object.keys(scenarios).join(', ')}`);
  }
  return createServices();
}
