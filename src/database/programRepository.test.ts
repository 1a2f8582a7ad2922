import { compileTimeline } from '@/domain/template/compileTimeline';
import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { filterLargeTableScans, listQueryPlanDetails } from '@test/support/queryPlans';
import { createTestPlan } from '@test/support/testPlan';
import { createTestProgram, walkToRunRequest } from '@test/support/testProgram';

import type { SqlExecutor } from './database';
import { addPlanEntry, setPlanEntrySkipped } from './planRepository';
import {
  enrollInProgram,
  leaveProgram,
  listProgramProgress,
  rescheduleProgram,
  savePersonalSpeeds,
} from './programRepository';
import { deleteTemplate, listTemplates } from './templateRepository';

let program: Awaited<ReturnType<typeof createTestProgram>>;
let enrollmentId: string;

beforeEach(async () => {
  program = await createTestProgram();
  enrollmentId = program.initialEntries[0].enrollmentId!;
});

async function listFirstDates(dateCount: number) {
  const [{ entries }] = await program.listProgress();
  return entries.slice(0, dateCount).map((entry) => entry.date);
}

async function listDistinctSpeeds(database: SqlExecutor) {
  const templates = await listTemplates(database);
  const segments = templates.flatMap((template) => compileTimeline(template.definition));
  return [...new Set(segments.map((segment) => segment.speedKmh))];
}

describe('enrollInProgram', () => {
  test('plans every workout in order on the chosen weekdays', async () => {
    expect(program.initialEntries.map((entry) => entry.programWorkoutIndex)).toEqual([
      ...Array(27).keys(),
    ]);
    expect(await listFirstDates(4)).toEqual([
      '2027-01-15',
      '2027-01-18',
      '2027-01-20',
      '2027-01-22',
    ]);
  });

  test('creates one template per distinct workout', async () => {
    const templates = await listTemplates(program.database);

    expect(templates).toHaveLength(11);
    expect(templates[0]).toMatchObject({
      enrollmentId,
      definition: { name: 'Walk to run · Week 1' },
    });
  });

  test('puts a workout after an entry that is already in the slot', async () => {
    const { executeWrite, listEntries } = await createTestPlan([
      buildPlanEntry(legsTemplate, '2027-01-15'),
    ]);

    await executeWrite(enrollInProgram, walkToRunRequest);

    expect((await listEntries())[1]).toMatchObject({ programWorkoutIndex: 0, sortOrder: 1 });
  });

  test('writes nothing while the program is active', async () => {
    await program.executeWrite(enrollInProgram, walkToRunRequest);

    expect(await program.listEntries()).toEqual(program.initialEntries);
  });

  test('enrolls again after the program was left', async () => {
    await program.executeWrite(leaveProgram, enrollmentId);

    await program.executeWrite(enrollInProgram, walkToRunRequest);

    expect(await program.listEntries()).toHaveLength(27);
  });
});

describe('listProgramProgress', () => {
  test('the next workout follows the done ones', async () => {
    await program.completeWorkouts(0, 1);

    expect(await program.listProgress()).toMatchObject([
      { doneCount: 2, missedEntry: null, nextEntry: { programWorkoutIndex: 2 } },
    ]);
  });

  test('a missed workout does not replace the next planned one', async () => {
    program.setToday('2027-01-18');

    expect(await program.listProgress()).toMatchObject([
      { missedEntry: { programWorkoutIndex: 0 }, nextEntry: { programWorkoutIndex: 1 } },
    ]);
  });

  test('a program whose workouts were all missed can still be continued', async () => {
    program.setToday('2027-06-01');

    expect(await program.listProgress()).toMatchObject([{ nextEntry: { programWorkoutIndex: 0 } }]);
  });

  test('a program is over once its last workout is done', async () => {
    program.setToday(program.initialEntries[26].date);
    await program.completeWorkouts(26);

    expect(await program.listProgress()).toMatchObject([{ missedEntry: null, nextEntry: null }]);
  });

  test('scans no large table', async () => {
    const details = await listQueryPlanDetails(program.database, (executor) =>
      listProgramProgress(executor, '2027-01-14'),
    );

    expect(filterLargeTableScans(details)).toEqual([]);
  });
});

describe('rescheduleProgram', () => {
  test('moves the remaining entries in order to the next training days', async () => {
    await program.completeWorkouts(0);
    program.setToday('2027-01-19');

    await program.executeWrite(rescheduleProgram, program.initialEntries[1]);

    const initialDates = program.initialEntries.map((entry) => entry.date);
    expect(await listFirstDates(27)).toEqual([
      '2027-01-15',
      ...initialDates.slice(2),
      '2027-03-19',
    ]);
  });

  test('uses today if it is a training day', async () => {
    program.setToday('2027-01-18');

    await program.executeWrite(rescheduleProgram, program.initialEntries[0]);

    expect(await listFirstDates(2)).toEqual(['2027-01-18', '2027-01-20']);
  });

  test('does not use a day whose workout is done', async () => {
    program.setToday('2027-01-18');
    await program.completeWorkouts(1);

    await program.executeWrite(rescheduleProgram, program.initialEntries[0]);

    expect(await listFirstDates(3)).toEqual(['2027-01-20', '2027-01-18', '2027-01-22']);
  });

  test('includes every workout missed since the last session', async () => {
    await program.completeWorkouts(0);
    program.setToday('2027-01-26');

    await program.executeWrite(rescheduleProgram, program.initialEntries[4]);

    expect(await listFirstDates(3)).toEqual(['2027-01-15', '2027-01-27', '2027-01-29']);
  });

  test('does not move a skipped entry', async () => {
    await program.executeWrite(setPlanEntrySkipped, {
      ...program.initialEntries[0],
      isSkipped: true,
    });
    program.setToday('2027-01-19');

    await program.executeWrite(rescheduleProgram, program.initialEntries[1]);

    expect(await listFirstDates(2)).toEqual(['2027-01-15', '2027-01-20']);
  });

  test('does not move an entry of a deleted template', async () => {
    program.setToday('2027-01-23');
    await program.executeWrite(deleteTemplate, program.initialEntries[0].templateId);

    await program.executeWrite(rescheduleProgram, program.initialEntries[3]);

    expect((await program.listEntries()).slice(0, 3)).toEqual(program.initialEntries.slice(0, 3));
  });

  test('gives the same dates when it runs twice', async () => {
    program.setToday('2027-01-16');

    await program.executeWrite(rescheduleProgram, program.initialEntries[0]);
    await program.executeWrite(rescheduleProgram, program.initialEntries[0]);

    expect(await listFirstDates(2)).toEqual(['2027-01-18', '2027-01-20']);
  });
});

describe('leaveProgram', () => {
  test('keeps the done entries and removes the open ones', async () => {
    await program.completeWorkouts(1);

    await program.executeWrite(leaveProgram, enrollmentId);

    expect(await program.listEntries()).toMatchObject([{ programWorkoutIndex: 1 }]);
  });

  test('keeps an entry that the user planned with a template of the program', async () => {
    const { templateId } = program.initialEntries[0];
    await program.executeWrite(addPlanEntry, { date: '2027-01-16', slot: 'morning', templateId });

    await program.executeWrite(leaveProgram, enrollmentId);

    expect(await program.listEntries()).toMatchObject([{ date: '2027-01-16', templateId }]);
  });
});

describe('savePersonalSpeeds', () => {
  const speeds = { walkSpeedKmh: 4.5, easyRunSpeedKmh: 7 };

  test('updates the templates of an active program', async () => {
    await program.executeWrite(savePersonalSpeeds, speeds);

    expect(await listDistinctSpeeds(program.database)).toEqual([4.5, 7]);
  });

  test('does not update the templates of a program that was left', async () => {
    await program.executeWrite(leaveProgram, enrollmentId);

    await program.executeWrite(savePersonalSpeeds, speeds);

    expect(await listDistinctSpeeds(program.database)).toEqual([5, 8]);
  });
});
