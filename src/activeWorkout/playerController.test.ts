import { findActiveWorkout } from '@/database/activeWorkoutRepository';
import { selectSessions } from '@/database/sessionRows';
import { deleteTemplate, listTemplatesById } from '@/database/templateRepository';
import { buildPlanEntry, buildTemplate } from '@dev/scenarios/scenarioData';
import { buildStrength, buildTabata, createGetReadyState } from '@test/support/playerSteps';
import { createTestPlayer, playWorkout } from '@test/support/testPlayer';

const tabata = buildTabata();

test('a second start leaves the active workout running', async () => {
  const player = await playWorkout(tabata, [15]);
  await player.playWorkout(buildStrength({}), []);

  expect(player.getState().definition).toBe(tabata);
  expect(player.getSnapshot().activeSec).toBe(5);
});

test.each([500, 3_600_000])('setting the clock back by %i ms loses no time', async (offsetMs) => {
  const player = await playWorkout(tabata, [22]);
  player.services.clock.shiftWallClockBy(-offsetMs);
  await player.applySteps(['tick', 3]);

  expect(player.getSnapshot().activeSec).toBe(15);
});

test('ticks and cues within a segment write nothing', async () => {
  const player = await playWorkout(tabata, [10]);
  const observeStatement = jest.spyOn(player.services.sqlite, 'shouldFail');
  await player.applySteps([19]);

  expect(observeStatement).not.toHaveBeenCalled();
});

test('a disposed controller is silent', async () => {
  const player = await playWorkout(tabata, [2]);
  player.controller.dispose();
  await player.applySteps([30]);

  expect(player.getTranscript()).toHaveLength(1);
});

describe('recovery', () => {
  test('counts the downtime as background time', async () => {
    const player = await (await playWorkout(tabata, [25])).restartProcess(60);

    expect(player.getSnapshot().activeSec).toBe(75);
  });

  test('reopens an unsaved summary with its input', async () => {
    const changes = { perceivedEffort: 7, note: '좋았다' };
    const firstPlayer = await playWorkout(tabata, [240, { type: 'editSummary', changes }]);
    const player = await firstPlayer.restartProcess(3600);

    expect(player.getState()).toMatchObject({ status: 'finished', summaryInput: changes });
  });

  test.each([
    ['truncated JSON', '{"status":"runn'],
    ['another shape', '{"version":2}'],
    [
      'an index beyond the timeline',
      JSON.stringify({ ...createGetReadyState(tabata), segmentIndex: 15 }),
    ],
  ])('ignores a record with %s', async (_description, stateJson) => {
    const firstPlayer = await createTestPlayer();
    await firstPlayer.database.execute('INSERT INTO active_workout VALUES (1, ?)', [stateJson]);

    expect((await firstPlayer.restartProcess()).controller.hasActiveWorkout()).toBe(false);
  });

  test('finds nothing after Discard', async () => {
    const player = await playWorkout(tabata, [240]);
    player.controller.discardWorkout();

    expect(await findActiveWorkout(player.database)).toBeNull();
  });

  test('is reported as unavailable once if the state cannot be written', async () => {
    const player = await createTestPlayer();
    player.services.sqlite.setWritesFailing(true);
    await player.playWorkout(tabata, [240]);

    expect(player.onWarning.mock.calls).toEqual([['recoveryUnavailable']]);
  });
});

describe('saving', () => {
  test('twice at once stores one session', async () => {
    const { controller, database } = await playWorkout(tabata, [240]);
    await Promise.all([controller.saveWorkout(), controller.saveWorkout()]);

    expect(await selectSessions(database, '')).toMatchObject([{ activeSec: 230 }]);
  });

  test('leaves nothing to recover, even after an edit during the write', async () => {
    const { controller, database } = await playWorkout(tabata, [240]);
    const pendingSave = controller.saveWorkout();
    controller.getRunner()!.dispatch({ type: 'editSummary', changes: { note: 'Late' } });
    await pendingSave;

    expect(await findActiveWorkout(database)).toBeNull();
  });

  test('stores no session and keeps the workout if its last statement fails', async () => {
    const { controller, database, services } = await playWorkout(tabata, [240]);
    services.sqlite.shouldFail = (sql) => sql.startsWith('DELETE FROM active_workout');

    await expect(controller.saveWorkout()).rejects.toThrow('disk is full');
    expect(await selectSessions(database, '')).toEqual([]);
    expect(controller.hasActiveWorkout()).toBe(true);
  });
});

describe('saving the workout of a template', () => {
  const template = buildTemplate('squats', buildStrength({ setCount: 1 }));

  async function finishWithMoreReps(shouldUpdateTemplate: boolean) {
    const planEntries = [buildPlanEntry(template, '2027-01-14')];
    const player = await createTestPlayer({ templates: [template], planEntries });
    const steps = [
      40,
      { type: 'adjust', target: 'repCount', value: 15 },
      'done',
      { type: 'editSummary', changes: { shouldUpdateTemplate } },
    ] as const;
    await player.playWorkout(template.definition, steps, template.id);
    return player;
  }

  test('links its open entry of the day', async () => {
    const { controller, database, getState } = await finishWithMoreReps(false);
    await controller.saveWorkout();

    expect(await database.execute('SELECT session_id FROM plan_entries')).toEqual([
      { session_id: getState().sessionId },
    ]);
  });

  test.each([
    [false, 12],
    [true, 15],
  ])('with shouldUpdateTemplate %s leaves %i repetitions', async (shouldUpdate, repCount) => {
    const { controller, database } = await finishWithMoreReps(shouldUpdate);
    await controller.saveWorkout();
    const [storedTemplate] = await listTemplatesById(database, [template.id]);

    expect(storedTemplate.definition).toEqual(buildStrength({ setCount: 1, repCount }));
  });

  test('stores the session but does not update the template if it was deleted', async () => {
    const { controller, database, executeWrite } = await finishWithMoreReps(true);
    await executeWrite(deleteTemplate, template.id);
    await controller.saveWorkout();

    expect(await selectSessions(database, '')).toHaveLength(1);
    expect(await listTemplatesById(database, [template.id])).toMatchObject([
      { isDeleted: true, definition: template.definition },
    ]);
  });
});
