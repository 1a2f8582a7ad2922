import { getLibraryWorkout } from '@/domain/library/libraryWorkouts';
import { listProgramWorkouts } from '@/domain/program/program';
import { programsById } from '@/domain/program/programsById';

import { test } from '../support/screenshotTest';

const { walkToRun, quietStrength, cyclingBase } = programsById;
const toastTimeoutMs = 4000;
const hourMs = 3600 * 1000;

test.beforeEach(async ({ t, openApp, pressButton }) => {
  await openApp();
  await pressButton(t('workout.browseLibrary'));
});

test('library', async ({ page, t, language, captureState }) => {
  await captureState('library');

  await page.getByRole('button', { name: quietStrength.name[language] }).scrollIntoViewIfNeeded();
  await page.getByRole('radio', { name: t('workout.types.running') }).click();
  await captureState('library-filtered');

  await page.getByRole('checkbox', { name: t('workout.equipment.none') }).click();
  await captureState('library-no-match', {
    subject: page.getByRole('button', { name: t('exercises.clearFilters') }),
  });
});

for (const workoutId of ['fullBodyBasics', 'threeClimbs', 'tripleTabata']) {
  const { name, content } = getLibraryWorkout(workoutId);

  test(`${content.type} workout`, async ({ page, t, language, pressButton, captureState }) => {
    await page.getByRole('radio', { name: t(`workout.types.${content.type}`) }).click();
    await pressButton(name[language]);
    await captureState(`library-workout-${content.type}`);
  });
}

test('running workout and speeds', async ({ page, t, language, pressButton, captureState }) => {
  await page.getByRole('radio', { name: t('workout.types.running') }).click();
  await pressButton(getLibraryWorkout('tempoLadder').name[language]);
  await captureState('library-workout-running');

  await pressButton(t('library.addToTemplates'));
  await captureState('library-speeds');

  const runSpeedInput = page.getByLabel(t('library.speeds.easyRunSpeedKmh'));
  await runSpeedInput.fill('40');
  await captureState('library-speeds-invalid');

  await runSpeedInput.fill('9');
  await pressButton(t('common.save'));
  await page.getByText(t('library.added')).waitFor();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('library-workout-added', {
    subject: page.getByRole('button', { name: t('library.speeds.title') }),
  });
});

test('program details', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(cyclingBase.name[language]);
  await captureState('program-cycling');
  await pressButton(t('common.back'));

  await pressButton(quietStrength.name[language]);
  const [, , circuit] = quietStrength.weeks[0]!.workouts;
  const circuitRow = page.getByRole('button', { name: circuit.name[language] }).first();
  await captureState('program-weeks', { subject: circuitRow });

  await circuitRow.click();
  await captureState('program-workout');
});

test('program setup', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(walkToRun.name[language]);
  await captureState('program-running');

  await pressButton(t('programs.setUp'));
  await captureState('program-setup');
  await captureState('program-setup-preview', {
    subject: page.getByText(t('programs.week', { weekNumber: 9 })).filter({ visible: true }),
  });

  const selectedDay = page.getByRole('checkbox', { checked: true }).first();
  await selectedDay.click();
  await captureState('program-setup-two-days');

  await selectedDay.click();
  await selectedDay.click();
  await captureState('program-setup-no-days');
});

test('active program', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(walkToRun.name[language]);
  await pressButton(t('programs.setUp'));
  await pressButton(t('programs.setup.confirm'));
  await pressButton(t('common.save'));
  await page.getByRole('button', { name: t('programs.startNext') }).waitFor();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('program-active');

  await pressButton(t('programs.startNext'));
  await page.clock.fastForward(hourMs);
  await pressButton(t('common.save'));
  await page.getByRole('button', { name: t('programs.startEarly') }).waitFor();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('program-rest-day');

  await page.clock.fastForward(72 * hourMs);
  await captureState('program-missed', {
    subject: page.getByRole('button', { name: t('programs.reschedule') }),
  });

  await pressButton(t('programs.leave.action'));
  await captureState('program-leave');
});

test('finished program', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(cyclingBase.name[language]);
  await pressButton(t('programs.setUp'));
  await pressButton(t('programs.setup.confirm'));
  const workoutCount = listProgramWorkouts(cyclingBase).length;
  for (let doneCount = 0; doneCount < workoutCount; doneCount += 1) {
    await page.getByText(t('programs.doneCount', { doneCount, workoutCount })).waitFor();
    await pressButton(doneCount === 0 ? t('programs.startNext') : t('programs.startEarly'));
    await page.clock.fastForward(hourMs);
    await pressButton(t('common.save'));
  }
  await page.getByText(t('programs.finished.title')).waitFor();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('program-finished');
});
