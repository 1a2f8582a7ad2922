import {
  fullBodyTemplate as template,
  legsTemplate,
  sampleTemplates,
} from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession, type ScenarioData } from '@dev/scenarios/scenarioData';
import { defaultNowMs } from '@test/support/fakeClock';
import { createTestDatabase } from '@test/support/testDatabase';

import { planEntriesTable } from './planTables';
import { correctSession, deleteSession, findSession, saveSession } from './sessionRepository';
import { selectSessions } from './sessionRows';
import { selectRows } from './table';

const date = '2027-01-12';
const session = buildSession(template, date);
const openEntry = buildPlanEntry(template, date);
const linkedData = { sessions: [session], planEntries: [{ ...openEntry, sessionId: session.id }] };
const correction = {
  id: session.id,
  activeSec: session.activeSec + 60,
  distanceKm: null,
  perceivedEffort: 8,
  note: "'); DROP TABLE sessions; --",
};

async function setUpDatabase(data: Partial<ScenarioData>) {
  const testDatabase = await createTestDatabase({ templates: sampleTemplates, ...data });
  const listEntries = () => selectRows(testDatabase.database, planEntriesTable, 'ORDER BY rowid');
  return { ...testDatabase, listEntries };
}

describe('saveSession', () => {
  test('saving twice stores the session once with all its rows', async () => {
    const { database, executeWrite } = await setUpDatabase({});

    await executeWrite(saveSession, { session, planEntryId: null });
    await executeWrite(saveSession, { session, planEntryId: null });

    expect(await selectSessions(database, '')).toEqual([{ ...session, updatedAt: defaultNowMs }]);
  });

  test('links the given entry and clears its skip', async () => {
    const entry = { ...buildPlanEntry(template, '2027-01-11'), isSkipped: true };
    const { executeWrite, listEntries } = await setUpDatabase({ planEntries: [entry] });

    await executeWrite(saveSession, { session, planEntryId: entry.id });

    expect(await listEntries()).toMatchObject([{ sessionId: session.id, isSkipped: false }]);
  });

  test('without an entry, links the first open entry of that template and date', async () => {
    const { executeWrite, listEntries } = await setUpDatabase({
      planEntries: [
        buildPlanEntry(legsTemplate, date),
        buildPlanEntry(template, '2027-01-11'),
        buildPlanEntry(template, date, 'afternoon'),
        openEntry,
      ],
    });

    await executeWrite(saveSession, { session, planEntryId: null });

    const sessionIds = (await listEntries()).map((entry) => entry.sessionId);
    expect(sessionIds).toEqual([null, null, null, session.id]);
  });

  test('saving twice links only one of two open entries', async () => {
    const { executeWrite, listEntries } = await setUpDatabase({
      planEntries: [openEntry, buildPlanEntry(template, date, 'afternoon')],
    });

    await executeWrite(saveSession, { session, planEntryId: null });
    await executeWrite(saveSession, { session, planEntryId: null });

    expect(await listEntries()).toMatchObject([{ sessionId: session.id }, { sessionId: null }]);
  });

  test('a session whose entry was removed links no other entry', async () => {
    const { executeWrite, listEntries } = await setUpDatabase({ planEntries: [openEntry] });

    await executeWrite(saveSession, { session, planEntryId: 'removed' });

    expect(await listEntries()).toEqual([openEntry]);
  });

  test('a failure in the last statement stores no session', async () => {
    const { database, executeWrite, services } = await setUpDatabase({ planEntries: [openEntry] });
    services.sqlite.shouldFail = (sql) => sql.startsWith('UPDATE plan_entries');

    await expect(executeWrite(saveSession, { session, planEntryId: null })).rejects.toThrow();

    expect(await findSession(database, session.id)).toBeNull();
  });
});

describe('correctSession', () => {
  test('changes only the corrected fields, the end and the update time', async () => {
    const { database, executeWrite } = await setUpDatabase(linkedData);

    await executeWrite(correctSession, correction);

    expect(await findSession(database, session.id)).toEqual({
      ...session,
      ...correction,
      endedAt: session.endedAt + 60_000,
      updatedAt: defaultNowMs,
    });
  });

  test('keeps the plan link', async () => {
    const { executeWrite, listEntries } = await setUpDatabase(linkedData);

    await executeWrite(correctSession, correction);

    expect(await listEntries()).toEqual(linkedData.planEntries);
  });

  test('a failure in the last statement leaves the session as it was', async () => {
    const { database, executeWrite, services } = await setUpDatabase(linkedData);
    services.sqlite.shouldFail = (sql) => sql.startsWith('INSERT INTO session_segments');

    await expect(executeWrite(correctSession, correction)).rejects.toThrow();

    expect(await findSession(database, session.id)).toEqual(session);
  });
});

describe('deleteSession', () => {
  test('removes the session with its items and segments', async () => {
    const { database, executeWrite } = await setUpDatabase(linkedData);

    await executeWrite(deleteSession, session.id);

    for (const table of ['sessions', 'session_items', 'session_segments']) {
      expect(await database.execute(`SELECT * FROM ${table}`)).toEqual([]);
    }
  });

  test('reopens the linked entry', async () => {
    const { executeWrite, listEntries } = await setUpDatabase(linkedData);

    await executeWrite(deleteSession, session.id);

    expect(await listEntries()).toEqual([{ ...openEntry, updatedAt: defaultNowMs }]);
  });

  test('a failure in the last statement keeps the link', async () => {
    const { executeWrite, listEntries, services } = await setUpDatabase(linkedData);
    services.sqlite.shouldFail = (sql) => sql.startsWith('DELETE FROM sessions');

    await expect(executeWrite(deleteSession, session.id)).rejects.toThrow();

    expect(await listEntries()).toEqual(linkedData.planEntries);
  });
});
