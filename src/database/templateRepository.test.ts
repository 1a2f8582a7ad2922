import { createStage } from '@/domain/template/defaults';
import type { RunningDefinition } from '@/domain/template/template';
import { getPaceSec } from '@/domain/units/pace';
import { formatSpeedValue, parseSpeedKmh } from '@/domain/units/speed';
import { fullBodyTemplate, legsTemplate, sampleTemplates } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { createTestDatabase } from '@test/support/testDatabase';

import {
  countUpcomingEntries,
  createTemplate,
  deleteTemplate,
  findTemplate,
  listTemplates,
  listTemplatesById,
  updateTemplate,
} from './templateRepository';

test.each(sampleTemplates)('stores and loads $id', async ({ definition }) => {
  const { database, executeWrite } = await createTestDatabase();
  const { id } = await executeWrite(createTemplate, definition);

  expect((await findTemplate(database, id))?.definition).toEqual(definition);
});

test('an update replaces all items', async () => {
  const { database, executeWrite } = await createTestDatabase({ templates: [fullBodyTemplate] });
  const { definition } = legsTemplate;
  await executeWrite(updateTemplate, { id: fullBodyTemplate.id, definition });

  expect((await findTemplate(database, fullBodyTemplate.id))?.definition).toEqual(definition);
});

describe('every speed from 0.6 to 15.5 mph', () => {
  const speedTexts = Array.from({ length: 150 }, (_, index) => ((index + 6) / 10).toFixed(1));

  async function saveAndLoadSpeedsKmh() {
    const { database, executeWrite } = await createTestDatabase();
    for (const name of speedTexts) {
      const speedKmh = parseSpeedKmh(name, 'mi')!;
      const interval = { role: 'steady', durationSec: 60, speedKmh, inclinePct: 0 } as const;
      const stages = [createStage('group', [interval])];
      await executeWrite(createTemplate, { type: 'running', name, stages });
    }
    return (await listTemplates(database)).map(
      ({ definition }) => (definition as RunningDefinition).stages[0].intervals[0].speedKmh,
    );
  }

  test('reopens unchanged', async () => {
    const speedsKmh = await saveAndLoadSpeedsKmh();

    expect(speedsKmh.map((speedKmh) => formatSpeedValue(speedKmh, 'mi'))).toEqual(speedTexts);
  });

  test('has a pace of 60 / speed to the second', async () => {
    const speedsKmh = await saveAndLoadSpeedsKmh();

    expect(speedsKmh.map((speedKmh) => getPaceSec(speedKmh, 'mi'))).toEqual(
      speedTexts.map((text) => Math.round(3600 / Number(text))),
    );
  });
});

describe('deleting a template on 2027-01-14', () => {
  const session = buildSession(legsTemplate, '2027-01-14');
  const pastEntry = buildPlanEntry(legsTemplate, '2027-01-13');
  const completedEntry = buildPlanEntry(legsTemplate, '2027-01-14', 'morning', session);
  const data = {
    templates: [legsTemplate],
    sessions: [session],
    planEntries: [
      pastEntry,
      completedEntry,
      buildPlanEntry(legsTemplate, '2027-01-14', 'afternoon'),
      buildPlanEntry(legsTemplate, '2027-01-20'),
    ],
  };

  async function setUpDeletedTemplate() {
    const testDatabase = await createTestDatabase(data);
    await testDatabase.executeWrite(deleteTemplate, legsTemplate.id);
    return testDatabase;
  }

  test('counts the open entries from today on', async () => {
    const { database } = await createTestDatabase(data);

    expect(await countUpcomingEntries(database, [legsTemplate.id], '2027-01-14')).toBe(2);
  });

  test('keeps only past and completed entries', async () => {
    const { database } = await setUpDeletedTemplate();

    expect(await database.execute('SELECT id FROM plan_entries ORDER BY date')).toEqual([
      { id: pastEntry.id },
      { id: completedEntry.id },
    ]);
  });

  test('removes it from the list', async () => {
    const { database } = await setUpDeletedTemplate();

    expect(await listTemplates(database)).toEqual([]);
  });

  test('keeps it readable for the remaining entries', async () => {
    const { database } = await setUpDeletedTemplate();

    expect(await listTemplatesById(database, [legsTemplate.id])).toMatchObject([
      { isDeleted: true, definition: legsTemplate.definition },
    ]);
  });

  test('rejects a later update', async () => {
    const { executeWrite } = await setUpDeletedTemplate();

    await expect(executeWrite(updateTemplate, legsTemplate)).rejects.toThrow('is deleted');
  });
});
