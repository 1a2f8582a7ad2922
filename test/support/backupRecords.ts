import { upsertEnrollments } from '@/database/enrollmentRows';
import { upsertStoredSettings } from '@/database/settingsRepository';
import type { BackupRecords } from '@/domain/backup/backup';
import { createDefaultTabata } from '@/domain/template/defaults';
import { convertToKg } from '@/domain/units/weight';
import { parseBackup } from '@/serialization/backup/parseBackup';
import { serializeBackup } from '@/serialization/backup/serializeBackup';
import { hillRideTemplate, speedIntervalsTemplate } from '@dev/scenarios/sampleTemplates';
import {
  buildPlanEntry,
  buildSession,
  buildTemplate,
  insertScenarioData,
} from '@dev/scenarios/scenarioData';

import { defaultNowMs } from './fakeClock';
import { createTestDatabase } from './testDatabase';

const updatedAt = Date.UTC(2027, 0, 4);

const koreanTemplate = buildTemplate('korean', {
  type: 'strength',
  name: '하체, "A"',
  isCircuit: true,
  items: [
    {
      exerciseId: 'romanianDeadlift',
      mode: 'reps',
      repCount: 12,
      setCount: 2,
      restSec: 45,
      weightKg: convertToKg(17.5, 'lb'),
    },
    {
      exerciseId: 'wallSit',
      mode: 'time',
      durationSec: 40,
      setCount: 1,
      restSec: 0,
      weightKg: null,
    },
  ],
});
const programTemplate = { ...speedIntervalsTemplate, enrollmentId: 'enrollment' };
const deletedTemplate = { ...hillRideTemplate, isDeleted: true };
const tabataTemplate = buildTemplate('tabata', {
  ...createDefaultTabata('Tabata 🔥'),
  exerciseIds: ['burpee', 'highKnees'],
});

const koreanSession = {
  ...buildSession(koreanTemplate, '2027-01-14'),
  perceivedEffort: 7,
  note: "=무릎 조심; 'slow'\nsecond line",
};
const programSession = buildSession(programTemplate, '2027-01-11');
const partialSession = {
  ...buildSession(deletedTemplate, '2027-01-05'),
  status: 'partial' as const,
};
const manualSession = {
  ...buildSession(tabataTemplate, '2027-01-06'),
  templateId: null,
  isManualEntry: true,
  items: [],
  segments: [],
};

/** Gives every column of every backed-up table a non-null value in at least one row. */
export const completeRecords: BackupRecords = {
  templates: [koreanTemplate, programTemplate, deletedTemplate, tabataTemplate],
  sessions: [partialSession, manualSession, programSession, koreanSession],
  planEntries: [
    { ...buildPlanEntry(koreanTemplate, '2027-01-14', 'morning', koreanSession), id: 'done' },
    { ...buildPlanEntry(tabataTemplate, '2027-01-08'), id: 'skipped', isSkipped: true },
    {
      ...buildPlanEntry(tabataTemplate, '2027-01-15', 'afternoon'),
      id: 'open',
      seriesId: 'series',
    },
    ...['2027-01-11', '2027-01-13', '2027-01-15'].map((date, index) => ({
      ...buildPlanEntry(programTemplate, date, 'morning', index === 0 ? programSession : null),
      id: `program-${index}`,
      enrollmentId: 'enrollment',
      programWorkoutIndex: index,
    })),
  ],
  enrollments: [
    {
      id: 'enrollment',
      programId: 'walkToRun',
      weekdays: [1, 3, 5],
      slot: 'morning',
      hasLeft: false,
      createdAt: updatedAt,
      updatedAt,
    },
  ],
  settings: [
    { id: 'distanceUnit', value: 'mi', updatedAt },
    { id: 'isCountdownEnabled', value: false, updatedAt },
    { id: 'speechRate', value: 1.2, updatedAt },
  ],
};

export function buildRecords(records: Partial<BackupRecords> = {}): BackupRecords {
  return {
    templates: [],
    planEntries: [],
    sessions: [],
    enrollments: [],
    settings: [],
    ...records,
  };
}

/** Inserts `records` without the restore code, which the tests compare against. */
export async function createRecordsDatabase(records: BackupRecords = completeRecords) {
  const testDatabase = await createTestDatabase();
  await upsertEnrollments(testDatabase.database, records.enrollments);
  await upsertStoredSettings(testDatabase.database, records.settings);
  await insertScenarioData(testDatabase.database, records);
  return testDatabase;
}

export function createBackupText(records: BackupRecords = completeRecords) {
  return serializeBackup({ createdAt: defaultNowMs, ...records });
}

export function parseBackupText(text: string) {
  return parseBackup(new TextEncoder().encode(text));
}
