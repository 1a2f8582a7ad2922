import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { defaultNowMs } from '@test/support/fakeClock';
import { createTestPlan } from '@test/support/testPlan';

import { removePlanEntries, restorePlanEntries } from './planRemoval';
import { deleteSession, findSession } from './sessionRepository';
import { deleteTemplate } from './templateRepository';

const series = ['2027-01-15', '2027-01-22', '2027-01-29'].map((date) => ({
  ...buildPlanEntry(legsTemplate, date),
  seriesId: 'series',
}));
const [firstEntry, secondEntry, thirdEntry] = series;
const session = buildSession(legsTemplate, thirdEntry.date);
const doneEntry = { ...thirdEntry, sessionId: session.id };

describe('removing one entry', () => {
  test('keeps the rest of its series', async () => {
    const { executeWrite, listEntries } = await createTestPlan(series);

    await executeWrite(removePlanEntries, { id: secondEntry.id, scope: 'single' });

    expect(await listEntries()).toEqual([firstEntry, thirdEntry]);
  });

  test('keeps its session', async () => {
    const { database, executeWrite } = await createTestPlan([doneEntry], [session]);

    await executeWrite(removePlanEntries, { id: doneEntry.id, scope: 'single' });

    expect(await findSession(database, session.id)).toEqual(session);
  });
});

describe('removing an entry and the following ones', () => {
  test('keeps the earlier entries', async () => {
    const { executeWrite, listEntries } = await createTestPlan(series);

    await executeWrite(removePlanEntries, { id: secondEntry.id, scope: 'following' });

    expect(await listEntries()).toEqual([firstEntry]);
  });

  test('keeps a later entry that has a session', async () => {
    const { executeWrite, listEntries } = await createTestPlan([firstEntry, doneEntry], [session]);

    await executeWrite(removePlanEntries, { id: firstEntry.id, scope: 'following' });

    expect(await listEntries()).toEqual([doneEntry]);
  });

  test('keeps a later entry of the same template outside the series', async () => {
    const singleEntry = buildPlanEntry(legsTemplate, '2027-01-23');
    const { executeWrite, listEntries } = await createTestPlan([...series, singleEntry]);

    await executeWrite(removePlanEntries, { id: firstEntry.id, scope: 'following' });

    expect(await listEntries()).toEqual([singleEntry]);
  });
});

describe('restorePlanEntries', () => {
  test('brings an entry back with its session link and a new change time', async () => {
    const { executeWrite, listEntries } = await createTestPlan([doneEntry], [session]);
    const entries = await executeWrite(removePlanEntries, { id: doneEntry.id, scope: 'single' });

    await executeWrite(restorePlanEntries, entries);

    expect(await listEntries()).toEqual([{ ...doneEntry, updatedAt: defaultNowMs }]);
  });

  test('acts once when it runs twice', async () => {
    const { executeWrite, listEntries } = await createTestPlan(series);
    const entries = await executeWrite(removePlanEntries, { ...firstEntry, scope: 'following' });

    await executeWrite(restorePlanEntries, entries);
    await executeWrite(restorePlanEntries, entries);

    expect(await listEntries()).toHaveLength(series.length);
  });

  test('drops the link to a session that was deleted after the removal', async () => {
    const { executeWrite, listEntries } = await createTestPlan([doneEntry], [session]);
    const entries = await executeWrite(removePlanEntries, { id: doneEntry.id, scope: 'single' });
    await executeWrite(deleteSession, session.id);

    await executeWrite(restorePlanEntries, entries);

    expect(await listEntries()).toMatchObject([{ id: doneEntry.id, sessionId: null }]);
  });

  test('does not plan a template that was deleted after the removal', async () => {
    const { executeWrite, listEntries } = await createTestPlan([firstEntry]);
    const entries = await executeWrite(removePlanEntries, { id: firstEntry.id, scope: 'single' });
    await executeWrite(deleteTemplate, legsTemplate.id);

    await executeWrite(restorePlanEntries, entries);

    expect(await listEntries()).toEqual([]);
  });
});
