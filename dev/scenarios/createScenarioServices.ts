import { openDatabase } from '@/database/openDatabase';
import { getLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { Services, SqlConnection, SqliteService } from '@/services/services';

import { browserSpeech } from '../browserSpeech';
import { createCorruptSqlite, createMemorySqlite } from '../browserSqlite';
import { createLongHistoryData } from './longHistoryData';
import { createSampleData } from './sampleData';
import { insertScenarioData, type ScenarioData } from './scenarioData';

type ConnectionWrapper = (connection: SqlConnection) => SqlConnection;

function rejectStatements(sqlPattern: RegExp, message: string): ConnectionWrapper {
  return (connection) => ({
    async execute(sql, parameters) {
      if (sqlPattern.test(sql)) throw new Error(message);
      return connection.execute(sql, parameters);
    },
  });
}

const rejectWrites = rejectStatements(/^\s*(INSERT|UPDATE|DELETE)/, 'database or disk is full');
const rejectSessionReads = rejectStatements(/FROM sessions/, 'disk I/O error');
const rejectAllStatements = rejectStatements(/./, 'unable to open database file');

/** Holds a restore at its plan entry step, where the progress bar can be inspected. */
const stallPlanInserts: ConnectionWrapper = (connection) => ({
  execute: (sql, parameters) =>
    sql.startsWith('INSERT INTO plan_entries')
      ? new Promise(() => undefined)
      : connection.execute(sql, parameters),
});

async function setNewerSchemaVersion(connection: SqlConnection): Promise<SqlConnection> {
  await connection.execute('PRAGMA user_version = 999', []);
  return connection;
}

function throwUnexpectedError(): never {
  throw new Error('error of the unexpected-error scenario');
}

function createSeededSqlite(
  createData: (today: LocalDate) => ScenarioData,
  wrapConnection: ConnectionWrapper = (connection) => connection,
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
  'stalled-write': () => ({ sqlite: createSeededSqlite(createSampleData, stallPlanInserts) }),
  'read-error': () => ({ sqlite: createSeededSqlite(createSampleData, rejectSessionReads) }),
  'open-error': () => ({ sqlite: createSeededSqlite(createSampleData, rejectAllStatements) }),
  'corrupt-database': () => ({ sqlite: createCorruptSqlite() }),
  'newer-database': () => ({ sqlite: createMemorySqlite(setNewerSchemaVersion) }),
  'unexpected-error': () => ({
    appState: { isForeground: () => true, subscribe: throwUnexpectedError },
  }),
};

/** The services that `?scenario=<name>` replaces. */
export function createScenarioServices(name: string): Partial<Services> {
  const createServices = scenarios[name];
  if (createServices === undefined) {
    throw new Error(`scenario "${name}" is not one of ${Object.keys(scenarios).join(', ')}`);
  }
  return createServices();
}
