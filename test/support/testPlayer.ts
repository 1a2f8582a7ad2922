import { createPlayerController } from '@/activeWorkout/playerController';
import { findActiveWorkout } from '@/database/activeWorkoutRepository';
import { getDefaultSettings } from '@/domain/settings/settings';
import type { TemplateDefinition } from '@/domain/template/template';
import { formatDuration } from '@/domain/units/duration';

import { convertToAction, type PlayerStep } from './playerSteps';
import { createTestDatabase, type TestDatabaseOptions } from './testDatabase';

function formatOffset(offsetMs: number) {
  const fraction = String((offsetMs % 1000) / 1000).slice(1);
  return formatDuration(Math.floor(offsetMs / 1000)) + fraction;
}

/** The player controller on real SQLite and fake services, without React. */
export async function createTestPlayer(options: TestDatabaseOptions = {}) {
  const testDatabase = await createTestDatabase(options);
  const { services, database } = testDatabase;
  const { clock, speech, appState } = services;
  const launchedAtMs = clock.getNowMs();
  const onWarning = jest.fn();
  const settings = { ...getDefaultSettings(options.language ?? 'en'), ...options.settings };
  const recoveredState = await findActiveWorkout(database);
  const controller = createPlayerController({
    services,
    database,
    settings,
    recoveredState,
    onWarning,
  });

  const player = {
    ...testDatabase,
    controller,
    onWarning,
    getState: () => controller.getRunner()!.getState(),
    getSnapshot: () => controller.getRunner()!.getSnapshot(),
    listHaptics: () => services.haptics.playPattern.mock.calls.flat(),

    /** Each utterance after its time since launch, as in "0:05 Next: Squats". */
    getTranscript: () =>
      speech.utterances.map(({ atMs, text }) => `${formatOffset(atMs - launchedAtMs)} ${text}`),

    async applySteps(steps: readonly PlayerStep[]) {
      for (const step of [0, ...steps]) {
        if (typeof step !== 'number') controller.getRunner()!.dispatch(convertToAction(step));
        await clock.advanceBy(typeof step === 'number' ? Math.round(step * 1000) : 0);
      }
    },

    /** `steps` begin with the 10 s of get-ready. */
    async playWorkout(
      definition: TemplateDefinition,
      steps: readonly PlayerStep[],
      templateId: string | null = null,
    ) {
      controller.startWorkout({ definition, templateId, planEntryId: null });
      await player.applySteps(steps);
    },

    async lockPhone(durationSec: number) {
      appState.setForeground(false);
      clock.shiftWallClockBy(durationSec * 1000);
      appState.setForeground(true);
      await clock.advanceBy(0);
    },

    /** Terminates the process and returns the player of the next launch. */
    async restartProcess(downtimeSec = 0) {
      controller.dispose();
      const nowMs = clock.getNowMs() + downtimeSec * 1000;
      return createTestPlayer({ nowMs, sqlite: services.sqlite, settings });
    },
  };
  return player;
}

/** Creates a player, starts `definition` and applies `steps`. */
export async function playWorkout(
  definition: TemplateDefinition,
  steps: readonly PlayerStep[],
  options?: TestDatabaseOptions,
) {
  const player = await createTestPlayer(options);
  await player.playWorkout(definition, steps);
  return player;
}
