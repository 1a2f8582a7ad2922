import type { BackupRecords } from '@/domain/backup/backup';
import { createLongHistoryData } from '@dev/scenarios/longHistoryData';
import { fullBodyTemplate, legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { buildRecords, completeRecords, createRecordsDatabase } from '@test/support/backupRecords';
import { createTestDatabase } from '@test/support/testDatabase';

import { readBackup } from './backupRepository';
import { movePlanEntry } from './planRepository';
import { leaveProgram } from './programRepository';
import { getRestoreChanges, restoreBackup } from './restoreRepository';
import { correctSession } from './sessionRepository';
import { updateSettings } from './settingsRepository';
import { updateTemplate } from './templateRepository';

const session = buildSession(legsTemplate, '2027-01-11');
const otherSession = buildSession(legsTemplate, '2027-01-12');
const entry = buildPlanEntry(legsTemplate, '2027-01-11');
const linkedEntry = { ...entry, sessionId: session.id };

/** Both sides have `legsTemplate` unless they list their own templates. */
async function mergeRecords(local: Partial<BackupRecords>, backup: Partial<BackupRecords>) {
  const templates = [legsTemplate];
  const { database, executeWrite } = await createRecordsDatabase(
    buildRecords({ templates, ...local }),
  );
  await executeWrite(restoreBackup, { backup: buildRecords({ templates, ...backup }) });
  return readBackup(database, 0);
}

function shiftUpdatedAt<Item extends { updatedAt: number }>(record: Item, offsetMs: number) {
  return { ...record, updatedAt: record.updatedAt + offsetMs };
}

test('adds missing records and keeps those that only exist locally', async () => {
  const merged = await mergeRecords(
    { sessions: [session], planEntries: [entry] },
    { templates: [legsTemplate, fullBodyTemplate], sessions: [otherSession] },
  );

  expect(merged).toMatchObject({
    templates: [legsTemplate, fullBodyTemplate],
    sessions: [session, otherSession],
    planEntries: [entry],
  });
});

describe.each([
  { age: 'newer', offsetMs: 1, expectedSide: 'backup' },
  { age: 'equally old', offsetMs: 0, expectedSide: 'local' },
  { age: 'older', offsetMs: -1, expectedSide: 'local' },
])('when the backup record is $age, the $expectedSide side wins', ({ offsetMs, expectedSide }) => {
  test.each([
    ['templates', fullBodyTemplate, { definition: legsTemplate.definition }],
    ['sessions', session, { note: 'Edited', items: [], segments: session.segments.slice(0, 1) }],
    ['planEntries', entry, { slot: 'afternoon' }],
    ['enrollments', completeRecords.enrollments[0], { hasLeft: true }],
    ['settings', completeRecords.settings[0], { value: 'km' }],
  ])('for %s, with all child rows', async (kind, localRecord, changes) => {
    const backupRecord = shiftUpdatedAt({ ...localRecord, ...changes }, offsetMs);

    const merged = await mergeRecords({ [kind]: [localRecord] }, { [kind]: [backupRecord] });

    expect(merged[kind][0]).toEqual(expectedSide === 'backup' ? backupRecord : localRecord);
  });
});

test.each([
  ['templates', updateTemplate, { id: 'korean', definition: legsTemplate.definition }],
  ['sessions', correctSession, { ...completeRecords.sessions[0], note: 'Edited' }],
  ['planEntries', movePlanEntry, { id: 'open', date: '2027-01-20', slot: 'morning' }],
  ['enrollments', leaveProgram, 'enrollment'],
  ['settings', updateSettings, { distanceUnit: 'km' }],
])(
  'an edit of %s after a backward clock change outranks the backup',
  async (kind, write, input) => {
    const { database, executeWrite, services } = await createRecordsDatabase();
    services.clock.shiftWallClockBy(Date.UTC(2010, 0) - services.clock.getNowMs());

    await executeWrite(write, input);

    expect((await getRestoreChanges(database, completeRecords))[kind]).toEqual([]);
  },
);

test('a newer deletion in the backup does not delete the local template', async () => {
  const deletedTemplate = shiftUpdatedAt({ ...legsTemplate, isDeleted: true }, 1);

  const { templates } = await mergeRecords({}, { templates: [deletedTemplate] });

  expect(templates).toMatchObject([{ isDeleted: false }]);
});

test('a template that was deleted after the backup stays deleted', async () => {
  const deletedTemplate = shiftUpdatedAt({ ...legsTemplate, isDeleted: true }, 1);

  const { templates } = await mergeRecords({ templates: [deletedTemplate] }, {});

  expect(templates).toEqual([deletedTemplate]);
});

test.each([
  ['has no link', { sessionId: null }],
  ['is skipped', { sessionId: null, isSkipped: true }],
  ['links another session', { sessionId: otherSession.id }],
])('keeps a local link when the newer backup entry %s', async (_description, changes) => {
  const backupEntry = shiftUpdatedAt({ ...entry, slot: 'afternoon' as const, ...changes }, 1);

  const { planEntries } = await mergeRecords(
    { sessions: [session], planEntries: [linkedEntry] },
    { sessions: [otherSession], planEntries: [backupEntry] },
  );

  expect(planEntries).toEqual([{ ...backupEntry, sessionId: session.id, isSkipped: false }]);
});

test('a newer backup entry ticks a local entry that has no link', async () => {
  const { planEntries } = await mergeRecords(
    { planEntries: [entry] },
    { sessions: [session], planEntries: [shiftUpdatedAt(linkedEntry, 1)] },
  );

  expect(planEntries).toMatchObject([{ sessionId: session.id }]);
});

test('adds an entry without its link if another local entry links that session', async () => {
  const backupEntry = shiftUpdatedAt({ ...linkedEntry, id: 'other-entry' }, 1);

  const { planEntries } = await mergeRecords(
    { sessions: [session], planEntries: [linkedEntry] },
    { sessions: [session], planEntries: [backupEntry] },
  );

  expect(planEntries).toEqual([linkedEntry, { ...backupEntry, sessionId: null }]);
});

test('a backup that has been restored has no further changes', async () => {
  const { database, executeWrite } = await createTestDatabase();
  await executeWrite(restoreBackup, { backup: completeRecords });

  expect(await getRestoreChanges(database, completeRecords)).toEqual(buildRecords());
});

test('reports progress in even steps up to 1', async () => {
  const { executeWrite } = await createTestDatabase();
  const fractions: number[] = [];

  await executeWrite(restoreBackup, {
    backup: buildRecords(createLongHistoryData('2027-01-14', 1)),
    onProgress: async (fraction) => void fractions.push(fraction),
  });

  expect(fractions).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((stepNumber) => stepNumber / 8));
});
