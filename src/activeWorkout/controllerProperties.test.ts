import fc from 'fast-check';

import { selectSessions } from '@/database/sessionRows';
import { languages } from '@/domain/language';
import { advanceTime } from '@/domain/player/advanceTime';
import { createSessionRecord } from '@/domain/player/sessionRecord';
import { buildTemplate } from '@dev/scenarios/scenarioData';
import { defaultNowMs } from '@test/support/fakeClock';
import { definitionArbitrary, stepsArbitrary } from '@test/support/playerArbitraries';
import { longestRun } from '@test/support/playerSteps';
import { createTestPlayer, playWorkout } from '@test/support/testPlayer';

const parameters = { seed: 20270114, numRuns: 100 };
const settingsArbitrary = fc.record({
  voiceLanguage: fc.constantFrom(...languages),
  distanceUnit: fc.constantFrom('km', 'mi'),
  weightUnit: fc.constantFrom('kg', 'lb'),
  isRepCountingEnabled: fc.boolean(),
});

function checkRandomWorkouts(
  checkPlayer: (player: Awaited<ReturnType<typeof playWorkout>>) => void | Promise<void>,
) {
  const property = fc.asyncProperty(
    definitionArbitrary,
    stepsArbitrary,
    settingsArbitrary,
    async (definition, steps, settings) =>
      checkPlayer(await playWorkout(definition, steps, { settings })),
  );
  return fc.assert(property, parameters);
}

test('no utterance contains a digit or a unit symbol', () =>
  checkRandomWorkouts(({ services }) => {
    expect(services.speech.listTexts().join('\n')).not.toMatch(/[\d%/]|\b(km|mph|kg|lb|rpm)\b/);
  }));

test('no utterance repeats within 3 s', () =>
  checkRandomWorkouts(({ services }) => {
    const lastTimesByText = new Map<string, number>();
    for (const { text, atMs } of services.speech.utterances) {
      expect(atMs - (lastTimesByText.get(text) ?? 0)).toBeGreaterThanOrEqual(3000);
      lastTimesByText.set(text, atMs);
    }
  }));

test('every cue group that begins also ends', () =>
  checkRandomWorkouts(async (player) => {
    await player.applySteps([{ type: 'setLocked', isLocked: false }, 'resume', 3600, 'pause']);
    const { beginCueGroup, endCueGroup } = player.services.audio;

    expect(endCueGroup).toHaveBeenCalledTimes(beginCueGroup.mock.calls.length);
  }));

test('a workout terminated after any event recovers with the same state', () =>
  fc.assert(
    fc.asyncProperty(definitionArbitrary, stepsArbitrary, async (definition, steps) => {
      let player = await playWorkout(definition, []);
      for (const step of steps) {
        await player.applySteps([step]);
        if (typeof step === 'number') continue;
        const expectedState = advanceTime(player.getState(), player.services.clock.getNowMs());
        player = await player.restartProcess();

        expect(player.getState()).toEqual(expectedState);
      }
    }),
    parameters,
  ));

test('every workout that offers Save is stored as its summary shows it', () =>
  fc.assert(
    fc.asyncProperty(definitionArbitrary, stepsArbitrary, async (definition, steps) => {
      const template = buildTemplate('template', definition);
      const player = await createTestPlayer({ templates: [template] });
      await player.playWorkout(definition, steps, template.id);
      await player.applySteps([
        { type: 'setLocked', isLocked: false },
        'end',
        { type: 'editSummary', changes: { shouldUpdateTemplate: true } },
      ]);
      const session = createSessionRecord(player.getState());
      fc.pre(session !== null);
      await player.controller.saveWorkout();

      expect(await selectSessions(player.database, '')).toEqual([
        { ...session, updatedAt: expect.any(Number) },
      ]);
    }),
    parameters,
  ));

test('a 4 h workout with late callbacks has 0 ms drift', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 1500 }), async (callbackLatencyMs) => {
      const player = await createTestPlayer();
      player.services.clock.callbackLatencyMs = callbackLatencyMs;
      await player.playWorkout(longestRun, ['skip', 4 * 3600 + 2]);

      expect(player.getState()).toMatchObject({
        status: 'finished',
        activeMs: 14_400_000,
        lastActiveAtMs: defaultNowMs + 14_400_000,
      });
    }),
    { ...parameters, numRuns: 3 },
  ));
