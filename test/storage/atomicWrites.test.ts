import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  deleteActiveWorkout,
  saveFinishedWorkout,
  storeActiveWorkout,
} from '@/database/activeWorkoutRepository';
import { recordBackupTime } from '@/database/backupRepository';
import { createDatabase } from '@/database/database';
import { eraseAllData } from '@/database/eraseAllData';
import { addLibraryTemplate } from '@/database/libraryRepository';
import { migrations, openDatabase } from '@/database/openDatabase';
import { removePlanEntries, restorePlanEntries } from '@/database/planRemoval';
import {
  addPlanEntry,
  movePlanEntry,
  repeatPlanEntry,
  setPlanEntrySkipped,
} from '@/database/planRepository';
import {
  enrollInProgram,
  leaveProgram,
  rescheduleProgram,
  savePersonalSpeeds,
} from '@/database/programRepository';
import { restoreBackup } from '@/database/restoreRepository';
import { correctSession, deleteSession, saveSession } from '@/database/sessionRepository';
import { updateSettings } from '@/database/settingsRepository';
import {
  createTemplate,
  deleteTemplate,
  deleteTemplates,
  updateTemplate,
} from '@/database/templateRepository';
import { createPlayerState } from '@/domain/player/playerState';
import { reducePlayer } from '@/domain/player/reducePlayer';
import { getDefaultSchedule } from '@/domain/program/programSchedule';
import { getDefaultSettings } from '@/domain/settings/settings';
import { createSampleData } from '@dev/scenarios/sampleData';
import { fullBodyTemplate, hillRideTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { buildRecords, completeRecords, createRecordsDatabase } from '@test/support/backupRecords';
import { dumpDatabase } from '@test/support/dumpDatabase';
import { defaultNowMs } from '@test/support/fakeClock';
import { createTestSqlite } from '@test/support/testSqlite';

const linkedSession = completeRecords.sessions.at(-1)!;
const missedProgramEntry = completeRecords.planEntries.find(({ id }) => id === 'program-1');
const runningWorkout = createPlayerState(
  {
    definition: tabataTemplate.definition,
    templateId: 'tabata',
    planEntryId: 'open',
    sessionId: 'played-session',
    repTempo: null,
    isMuted: false,
  },
  defaultNowMs,
);
const finishedWorkout = reducePlayer(runningWorkout, {
  type: 'tick',
  nowMs: defaultNowMs + 600_000,
});

const repositoryWrites = [
  [createTemplate, hillRideTemplate.definition],
  [updateTemplate, { id: 'korean', definition: fullBodyTemplate.definition }],
  [deleteTemplate, 'tabata'],
  [deleteTemplates, ['tabata']],
  [addLibraryTemplate, fullBodyTemplate.definition],
  [addPlanEntry, { date: '2027-01-20', slot: 'morning', templateId: 'korean' }],
  [movePlanEntry, { id: 'open', date: '2027-01-20', slot: 'morning' }],
  [setPlanEntrySkipped, { id: 'open', isSkipped: true }],
  [repeatPlanEntry, { id: 'open', weekdays: [1, 3, 5], weekCount: 4 }],
  [removePlanEntries, { id: 'open', scope: 'following' }],
  [restorePlanEntries, [buildPlanEntry(tabataTemplate, '2027-01-20')]],
  [saveSession, { session: buildSession(tabataTemplate, '2027-01-15'), planEntryId: 'open' }],
  [correctSession, { ...linkedSession, note: 'Corrected' }],
  [deleteSession, linkedSession.id],
  [storeActiveWorkout, finishedWorkout],
  [deleteActiveWorkout, undefined],
  [saveFinishedWorkout, finishedWorkout],
  [
    enrollInProgram,
    {
      programId: 'cyclingBase',
      schedule: getDefaultSchedule(defaultNowMs),
      settings: getDefaultSettings('en'),
    },
  ],
  [rescheduleProgram, missedProgramEntry],
  [leaveProgram, 'enrollment'],
  [savePersonalSpeeds, { walkSpeedKmh: 4, easyRunSpeedKmh: 9 }],
  [updateSettings, { theme: 'dark', weightUnit: 'lb' }],
  [recordBackupTime, defaultNowMs],
  [restoreBackup, { backup: buildRecords(createSampleData('2027-01-14')) }],
];

async function createFilledDatabase() {
  const testDatabase = await createRecordsDatabase();
  await testDatabase.executeWrite(storeActiveWorkout, runningWorkout);
  return { ...testDatabase, sqlite: testDatabase.services.sqlite };
}

async function createDatabaseAtVersion(schemaVersion: number) {
  const sqlite = await createTestSqlite();
  const database = createDatabase(await sqlite.openConnection());
  for (const sql of migrations.slice(0, schemaVersion).flat()) await database.execute(sql);
  await database.execute(`PRAGMA user_version = ${schemaVersion}`);
  return { sqlite, database };
}

const transactions = [
  ...repositoryWrites.map(([write, input]) => ({
    name: write.name,
    setUp: createFilledDatabase,
    run: ({ executeWrite }) => executeWrite(write, input),
  })),
  {
    name: 'eraseAllData',
    setUp: createFilledDatabase,
    run: ({ database }) => eraseAllData(database),
  },
  ...migrations.map((_statements, index) => ({
    name: `migration ${index + 1}`,
    setUp: () => createDatabaseAtVersion(index),
    run: ({ sqlite }) => openDatabase(sqlite),
  })),
];

async function readSnapshot({ database }) {
  return {
    version: await database.execute('PRAGMA user_version'),
    schema: await database.execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    rows: await dumpDatabase(database),
  };
}

describe.each(transactions)('$name', ({ setUp, run }) => {
  /** Finds the position of COMMIT in a trial run, and fails the statement `offset` from it. */
  async function runWithFailure(context, offset: number) {
    const trialContext = await setUp();
    const statementSpy = jest.spyOn(trialContext.sqlite, 'shouldFail');
    await run(trialContext);
    const failingIndex = statementSpy.mock.calls.flat().indexOf('COMMIT') + offset;

    let statementIndex = 0;
    context.sqlite.shouldFail = () => statementIndex++ === failingIndex;
    await expect(run(context)).rejects.toThrow('database or disk is full');
  }

  test.each([
    ['its last statement', -1],
    ['COMMIT', 0],
  ])('changes nothing when %s fails', async (_description, offset) => {
    const context = await setUp();
    const initialSnapshot = await readSnapshot(context);

    await runWithFailure(context, offset);

    expect(await readSnapshot(context)).toEqual(initialSnapshot);
  });

  test('succeeds when it is retried after a failure', async () => {
    const context = await setUp();
    const initialSnapshot = await readSnapshot(context);
    await runWithFailure(context, -1);

    await run(context);

    expect(await readSnapshot(context)).not.toEqual(initialSnapshot);
  });
});

test('repositoryWrites lists every exported function that takes a WriteContext', () => {
  const sourceDirectory = path.join(__dirname, '../../src/database');
  const writePattern = /export (?:async )?function (\w+)\(\s*(?:\w+|{[^}]*}): WriteContext/g;
  const exportedNames = readdirSync(sourceDirectory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(writePattern)].map((match) => match[1]));

  expect(repositoryWrites.map(([write]) => write.name).sort()).toEqual(exportedNames.sort());
});
