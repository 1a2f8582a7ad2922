import type { PlanEntry } from '@/domain/plan/planEntry';
import { legsTemplate, sampleTemplates, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { createTestPlan } from '@test/support/testPlan';

import { addPlanEntry, movePlanEntry, repeatPlanEntry } from './planRepository';
import { deleteTemplate } from './templateRepository';

const mondayEntry = buildPlanEntry(legsTemplate, '2027-01-11');
const threeDayRepeat = { id: mondayEntry.id, weekdays: [1, 3, 5], weekCount: 4 };

function listTemplateIds(entries: PlanEntry[]) {
  return entries.map((entry) => entry.templateId);
}

describe('addPlanEntry', () => {
  test('puts each entry last in its slot', async () => {
    const { executeWrite, listEntries } = await createTestPlan();

    for (const { id } of sampleTemplates) {
      await executeWrite(addPlanEntry, { date: '2027-01-15', slot: 'morning', templateId: id });
    }

    expect(await listEntries()).toMatchObject(
      sampleTemplates.map(({ id }, sortOrder) => ({ templateId: id, sortOrder })),
    );
  });
});

describe('movePlanEntry', () => {
  test('puts the entry last in the other slot', async () => {
    const afternoonEntry = buildPlanEntry(tabataTemplate, mondayEntry.date, 'afternoon');
    const { executeWrite, listEntries } = await createTestPlan([mondayEntry, afternoonEntry]);

    await executeWrite(movePlanEntry, { ...mondayEntry, slot: 'afternoon' });

    expect(listTemplateIds(await listEntries())).toEqual([tabataTemplate.id, legsTemplate.id]);
  });

  test('changes no other entry of the series', async () => {
    const { executeWrite, listEntries } = await createTestPlan([mondayEntry]);
    await executeWrite(repeatPlanEntry, threeDayRepeat);
    const [firstEntry, ...otherEntries] = await listEntries();

    await executeWrite(movePlanEntry, { ...firstEntry, date: '2027-01-12' });

    expect(await listEntries()).toEqual([{ ...firstEntry, date: '2027-01-12' }, ...otherEntries]);
  });

  test('reopens a skipped entry on another day', async () => {
    const { executeWrite, listEntries } = await createTestPlan([
      { ...mondayEntry, isSkipped: true },
    ]);

    await executeWrite(movePlanEntry, { ...mondayEntry, date: '2027-01-15' });

    expect(await listEntries()).toMatchObject([{ isSkipped: false }]);
  });

  test('records the time of the change', async () => {
    const { executeWrite, listEntries, services } = await createTestPlan([mondayEntry]);

    await executeWrite(movePlanEntry, { ...mondayEntry, date: '2027-01-15' });

    expect(await listEntries()).toMatchObject([{ updatedAt: services.clock.getNowMs() }]);
  });
});

describe('repeatPlanEntry', () => {
  test('Monday, Wednesday and Friday for 4 weeks give 12 entries of one series', async () => {
    const { executeWrite, listEntries } = await createTestPlan([mondayEntry]);

    const addedCount = await executeWrite(repeatPlanEntry, threeDayRepeat);

    const entries = await listEntries();
    expect(addedCount).toBe(11);
    expect(entries).toHaveLength(12);
    expect(entries.at(-1)?.date).toBe('2027-02-05');
    expect([...new Set(entries.map((entry) => entry.seriesId))]).toEqual([expect.any(String)]);
  });

  test('adds nothing the second time', async () => {
    const { executeWrite, listEntries } = await createTestPlan([mondayEntry]);
    await executeWrite(repeatPlanEntry, threeDayRepeat);
    const expectedEntries = await listEntries();

    await executeWrite(repeatPlanEntry, threeDayRepeat);

    expect(await listEntries()).toEqual(expectedEntries);
  });

  test('puts a new entry after those already in its slot', async () => {
    const otherEntry = { ...buildPlanEntry(tabataTemplate, '2027-01-13'), sortOrder: 3 };
    const { executeWrite, listEntries } = await createTestPlan([mondayEntry, otherEntry]);

    await executeWrite(repeatPlanEntry, threeDayRepeat);

    const wednesdayEntries = (await listEntries()).filter(({ date }) => date === otherEntry.date);
    expect(listTemplateIds(wednesdayEntries)).toEqual([tabataTemplate.id, legsTemplate.id]);
  });

  test('does not copy the session of a completed entry', async () => {
    const session = buildSession(legsTemplate, mondayEntry.date);
    const doneEntry = { ...mondayEntry, sessionId: session.id };
    const { executeWrite, listEntries } = await createTestPlan([doneEntry], [session]);

    await executeWrite(repeatPlanEntry, { id: doneEntry.id, weekdays: [1], weekCount: 2 });

    expect(await listEntries()).toMatchObject([{ sessionId: session.id }, { sessionId: null }]);
  });

  test('changes nothing if its last insert fails', async () => {
    const { executeWrite, listEntries, services } = await createTestPlan([mondayEntry]);
    const dailyRepeat = { id: mondayEntry.id, weekdays: [0, 1, 2, 3, 4, 5, 6], weekCount: 52 };
    let insertCount = 0;
    // 364 entries take two insert batches.
    services.sqlite.shouldFail = (sql) => sql.startsWith('INSERT') && ++insertCount === 2;

    await expect(executeWrite(repeatPlanEntry, dailyRepeat)).rejects.toThrow('disk is full');

    expect(await listEntries()).toEqual([mondayEntry]);
  });
});

test.each([
  { write: addPlanEntry, input: { ...mondayEntry, date: '2027-01-15' } },
  { write: movePlanEntry, input: { ...mondayEntry, date: '2027-01-15' } },
  { write: repeatPlanEntry, input: threeDayRepeat },
])('$write.name rejects a deleted template', async ({ write, input }) => {
  const { executeWrite } = await createTestPlan([mondayEntry]);
  await executeWrite(deleteTemplate, legsTemplate.id);

  await expect(executeWrite(write, input)).rejects.toThrow('legs does not exist or is deleted');
});
