import { getExercise } from '@/domain/exercise/catalog';

import { test } from '../support/screenshotTest';

test.beforeEach(async ({ page, t, openApp, openTab }) => {
  await openApp('sample');
  await openTab('Workout');
  await page.getByRole('radio', { name: t('common.workoutSections.exercises') }).click();
});

test('catalog', async ({ page, t, captureState }) => {
  await captureState('exercises-catalog');

  await page.getByRole('radio', { name: t('workout.bodyAreas.upperBody') }).click();
  await page.getByRole('checkbox', { name: t('workout.noJumping') }).click();
  await captureState('exercises-catalog-filtered');

  await page.getByRole('radio', { name: t('workout.bodyAreas.cardio') }).click();
  await captureState('exercises-catalog-no-match');
});

test('detail without history', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(getExercise('lunge').name[language]);
  await captureState('exercises-detail');
  await captureState('exercises-detail-no-history', {
    subject: page.getByText(t('progress.exercise.emptyMessage')),
  });

  await pressButton(t('exercises.addToTemplate'));
  await captureState('exercises-add-to-template');
});

test('detail with history', async ({ page, t, language, pressButton, captureState }) => {
  await pressButton(getExercise('squat').name[language]);
  await captureState('exercises-detail-history', {
    subject: page.getByLabel(t('progress.exercise.trend')),
  });
});
