import { getExercise } from '@/domain/exercise/catalog';
import { getLibraryWorkout } from '@/domain/library/libraryWorkouts';

import { expect, test as screenshotTest } from '../support/screenshotTest';

interface Player {
  startWorkout: (templateName: string, scenario?: string) => Promise<void>;
  startLibraryWorkout: (workoutId: string) => Promise<void>;
  advanceTime: (durationSec: number) => Promise<void>;
  skipSegments: (count: number) => Promise<void>;
  endWorkout: () => Promise<void>;
  /** Captures the state in landscape and then in portrait. */
  captureOrientations: (name: string) => Promise<void>;
}

/** A capture outlasts a short segment. `page.clock.pauseAt` would also stop axe-core's timers. */
function freezeTime() {
  const wallMs = Date.now();
  const monotonicMs = performance.now();
  const requestFrame = requestAnimationFrame;
  const frozenClock = { offsetMs: 0 };
  Date.now = () => wallMs + frozenClock.offsetMs;
  performance.now = () => monotonicMs + frozenClock.offsetMs;
  window.requestAnimationFrame = (callback) => requestFrame(() => callback(performance.now()));
  return frozenClock;
}

const test = screenshotTest.extend<{ player: Player }>({
  player: async ({ page, t, language, openApp, pressButton, captureState }, provide) => {
    let frozenClock;
    await provide({
      async startWorkout(templateName, scenario = 'sample') {
        await openApp(scenario);
        await page.getByRole('tab', { name: t('common.tabs.Workout') }).click();
        await pressButton(t('common.moreActions', { name: templateName }));
        frozenClock = await page.evaluateHandle(freezeTime);
        await pressButton(t('common.start'));
      },
      async startLibraryWorkout(workoutId) {
        const workout = getLibraryWorkout(workoutId);
        const name = workout.name[language];
        await openApp();
        await pressButton(t('workout.browseLibrary'));
        await page.getByRole('radio', { name: t(`workout.types.${workout.content.type}`) }).click();
        await pressButton(name);
        frozenClock = await page.evaluateHandle(freezeTime);
        await pressButton(t('common.startWorkout', { name }));
      },
      async advanceTime(durationSec) {
        await frozenClock.evaluate(
          (clock, offsetMs) => (clock.offsetMs += offsetMs),
          durationSec * 1000,
        );
        await page.clock.fastForward(1000);
      },
      async skipSegments(count) {
        for (let index = 0; index < count; index += 1) await pressButton(t('player.controls.skip'));
      },
      async endWorkout() {
        await pressButton(t('player.controls.end'));
        await pressButton(t('player.endConfirmation.confirm'));
      },
      async captureOrientations(name) {
        await captureState(`${name}-landscape`, { isLandscape: true });
        await captureState(name);
      },
    });
  },
});

test('repetition set and rest', async ({ player, t, pressButton, captureState }) => {
  await player.startWorkout('Full body');
  await player.advanceTime(3);
  await captureState('player-get-ready');
  await player.advanceTime(26);
  await player.captureOrientations('player-repetition-set');
  await pressButton(t('common.done'));
  await player.advanceTime(37);
  await player.captureOrientations('player-rest');
});

test('steps, options and counted repetitions', async ({
  player,
  page,
  t,
  pressButton,
  captureState,
}) => {
  await player.startWorkout('Full body');
  await player.skipSegments(1);
  await page
    .getByRole('button', { name: t('player.controls.showSteps', { name: '' }).trim() })
    .click();
  await captureState('player-steps');
  await pressButton(t('player.controls.resume'));
  await pressButton(t('player.options.title'));
  await page.getByRole('switch', { name: t('player.repCounting.title') }).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await player.advanceTime(18);
  // The switch starts to move only once its setting has been saved.
  await expect(page.getByRole('switch', { name: t('player.repCounting.title') })).toBeChecked();
  await player.advanceTime(1);
  await captureState('player-options');
  await pressButton(t('player.options.lock'));
  await captureState('player-counted-and-locked');
});

test('overview, dumbbell set and timed set', async ({
  player,
  page,
  t,
  pressButton,
  captureState,
}) => {
  await player.startWorkout('Full body');
  await page.getByRole('button', { name: `${t('player.next')}:` }).click();
  await captureState('player-overview');
  await pressButton(t('common.close'));
  await player.skipSegments(13);
  await player.advanceTime(12);
  await captureState('player-dumbbell-set');
  await pressButton(t('player.controls.changeWeight'));
  await captureState('player-set-correction');
  await pressButton(t('player.controls.confirm'));
  await player.skipSegments(6);
  await player.advanceTime(23);
  await player.captureOrientations('player-timed-set');
});

test('running', async ({ player, t, pressButton }) => {
  await player.startWorkout('Speed intervals');
  await player.advanceTime(448);
  await player.captureOrientations('player-running');
  await pressButton(t('player.controls.changeSpeed'));
  await player.captureOrientations('player-speed-and-incline');
});

test('long run', async ({ player, t, pressButton, captureState }) => {
  await player.startWorkout('Sunday long run with rolling hills again');
  await player.advanceTime(700);
  await pressButton(t('player.controls.pause'));
  await captureState('player-paused');
  await pressButton(t('player.controls.resume'));
  await player.advanceTime(3502);
  await player.captureOrientations('player-upcoming-targets');
  await pressButton(t('player.controls.end'));
  await captureState('player-end-confirmation');
  await pressButton(t('player.endConfirmation.confirm'));
  await captureState('summary-partial');
});

test('cycling', async ({ player }) => {
  await player.startWorkout('Hill ride');
  await player.advanceTime(400);
  await player.captureOrientations('player-cycling');
});

test('Tabata', async ({ player, captureState }) => {
  await player.startWorkout('Classic Tabata');
  await player.advanceTime(46);
  await captureState('player-tabata');
  await player.advanceTime(17);
  await captureState('player-tabata-rest');
  await player.endWorkout();
  await captureState('summary-discard-only');
});

test('Tabata with exercises', async ({ player, captureState }) => {
  await player.startLibraryWorkout('tripleTabata');
  await player.advanceTime(14);
  await captureState('player-tabata-exercise');
});

test('long exercise name', async ({ player, page, t, language }) => {
  await player.startLibraryWorkout('dumbbellFullBody');
  await page.getByRole('button', { name: `${t('player.next')}:` }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: getExercise('romanianDeadlift').name[language] })
    .first()
    .click();
  await player.captureOrientations('player-long-exercise-name');
});

test('voice unavailable', async ({ player, page, t, captureState }) => {
  await player.startWorkout('Classic Tabata', 'no-voice');
  await player.advanceTime(1);
  await expect(page.getByText(t('player.warnings.voiceUnavailable'))).toBeVisible();
  await captureState('player-voice-unavailable');
});

test('completed summary and failed save', async ({
  player,
  page,
  t,
  pressButton,
  captureState,
}) => {
  await player.startWorkout('Legs', 'storage-error');
  for (let setIndex = 0; setIndex < 3; setIndex += 1) {
    await player.advanceTime(100);
    await pressButton(t('common.increase', { label: t('workout.measures.reps') }));
    await pressButton(t('common.done'));
  }
  await expect(page.getByText(t('player.warnings.recoveryUnavailable'))).toBeHidden();
  await captureState('summary-completed');
  await page.getByRole('radio', { name: '7' }).click();
  const noteInput = page.getByRole('textbox');
  await noteInput.fill('Knees felt fine today');
  await pressButton(t('common.save'));
  await expect(page.getByText(t('common.writeFailed'))).toBeVisible();
  await captureState('summary-save-failed', { subject: noteInput });
});
