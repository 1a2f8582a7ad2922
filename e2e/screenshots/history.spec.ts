import type { Page } from '@playwright/test';

import { getExercise } from '@/domain/exercise/catalog';

import { test } from '../support/screenshotTest';

const toastDurationMs = 4000;

function findSessionRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}.*, \\d`) }).first();
}

test('history list', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('sample');
  await pressButton(t('history.title'));
  await captureState('history-many-weeks');

  await page.getByRole('radio', { name: t('workout.types.running') }).click();
  await page.getByRole('radio', { name: t('history.lastWeek') }).click();
  await captureState('history-filtered');

  await pressButton(t('history.chart.earlierWeeks'));
  await captureState('history-earlier-weeks');

  await page.mouse.wheel(0, 620);
  await captureState('history-scrolled');
});

test('first session', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('history.title'));
  await captureState('history-empty');

  await pressButton(t('history.addPastWorkout'));
  await page.getByRole('radio', { name: t('workout.types.cycling') }).click();
  await page.getByRole('textbox', { name: t('workout.measures.distance') }).fill('12,4');
  await pressButton(t('common.save'));
  await findSessionRow(page, t('workout.types.cycling')).waitFor();
  await page.clock.runFor(toastDurationMs);
  await captureState('history-one-session');

  await findSessionRow(page, t('workout.types.cycling')).click();
  await captureState('history-detail-manual');

  await pressButton(t('common.back'));
  await page.getByRole('radio', { name: t('workout.types.strength') }).click();
  await captureState('history-no-match');
});

test('session detail of each type', async ({ page, t, openApp, pressButton, captureState }) => {
  const namesByType = {
    strength: 'Full body',
    running: 'Sunday long run',
    cycling: 'Hill ride',
    tabata: 'Classic Tabata',
  };
  await openApp('sample');
  await pressButton(t('history.title'));
  for (const [type, name] of Object.entries(namesByType)) {
    await findSessionRow(page, name).click();
    await captureState(`history-detail-${type}`);
    await pressButton(t('common.back'));
  }
});

test('correcting and deleting', async ({ page, t, openApp, pressButton, captureState }) => {
  const distanceInput = page.getByRole('textbox', { name: t('workout.measures.distance') });
  await openApp('sample');
  await pressButton(t('history.title'));
  await findSessionRow(page, 'Sunday long run').click();
  await pressButton(t('history.detail.edit'));
  await distanceInput.fill('1650');
  await captureState('history-edit-invalid');

  await distanceInput.fill('16.5');
  await page
    .getByRole('textbox', { name: t('history.form.note') })
    .fill('Felt strong on the hills. Try 11 km/h next time.');
  await captureState('history-edit');

  await pressButton(t('common.save'));
  await page.getByRole('heading', { name: t('progress.records.title', { count: 1 }) }).waitFor();
  await page.clock.runFor(toastDurationMs);
  await captureState('history-detail-record');
  await captureState('history-detail-items', {
    subject: page.getByRole('group', { name: t('history.items.actual') }).last(),
  });

  await pressButton(t('history.detail.delete'));
  await captureState('history-delete-confirmation');
});

test('adding a past workout', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('storage-error');
  await pressButton(t('history.title'));
  await pressButton(t('history.addPastWorkout'));
  await captureState('history-add-without-template');

  await pressButton(t('history.form.chooseTemplate'));
  await page.getByRole('dialog').getByRole('button', { name: 'Sunday long run' }).click();
  await captureState('history-add-from-template');

  await pressButton(t('common.save'));
  await captureState('history-add-save-failed');
});

test('marking an entry as done', async ({
  page,
  t,
  openApp,
  openTab,
  pressButton,
  captureState,
}) => {
  await openApp('sample');
  await openTab('Plan');
  await page
    .getByRole('button', { name: /^(Thursday, January 14|1월 14일)/ })
    .first()
    .click();
  await pressButton(t('common.moreActions', { name: 'Speed intervals' }));
  await pressButton(t('plan.actions.markAsDone'));
  await captureState('history-mark-as-done');
});

test('partial session', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('sample');
  await pressButton(t('common.startWorkout', { name: 'Speed intervals' }));
  await page.clock.fastForward('07:30');
  await pressButton(t('player.controls.end'));
  await pressButton(t('player.endConfirmation.confirm'));
  await pressButton(t('common.save'));
  await findSessionRow(page, 'Speed intervals').click();
  await page.clock.runFor(toastDurationMs);
  await captureState('history-detail-partial');
  await captureState('history-detail-partial-items', {
    subject: page.getByText(t('history.items.notDone')),
  });
});

test('session of a deleted template', async ({
  page,
  t,
  openApp,
  openTab,
  pressButton,
  captureState,
}) => {
  await openApp('sample');
  await openTab('Workout');
  await pressButton(t('common.moreActions', { name: 'Legs' }));
  await pressButton(t('common.delete'));
  await pressButton(t('templates.deletion.confirm'));
  await openTab('Coach');
  await findSessionRow(page, 'Legs').click();
  await page.clock.runFor(toastDurationMs);
  await captureState('history-detail-deleted-template');
});

test('exercise trend', async ({
  page,
  t,
  language,
  openApp,
  openTab,
  pressButton,
  captureState,
}) => {
  await openApp('sample');
  await openTab('Workout');
  await page.getByRole('radio', { name: t('common.workoutSections.exercises') }).click();
  await page.getByRole('radio', { name: t('workout.bodyAreas.upperBody') }).click();
  await pressButton(getExercise('bicepsCurl').name[language]);
  await captureState('history-exercise-trend', {
    subject: page.getByRole('group', { name: t('progress.exercise.trend') }),
  });
});
