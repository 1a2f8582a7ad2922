import type { Locator } from '@playwright/test';

import { exercises, getExercise } from '@/domain/exercise/catalog';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { TemplateType } from '@/domain/template/template';
import { longRunTemplate } from '@dev/scenarios/sampleTemplates';

import { dragItem } from '../support/dragItem';
import { test as screenshotTest } from '../support/screenshotTest';

const test = screenshotTest.extend<{
  openNewTemplate: (type: TemplateType) => Promise<void>;
  openSampleTemplate: (type: TemplateType, name: string) => Promise<void>;
  selectExercises: (exerciseIds: ExerciseId[]) => Promise<void>;
}>({
  openNewTemplate: ({ t, pressButton }, provide) =>
    provide(async (type) => {
      await pressButton(t('templates.newTemplate'));
      await pressButton(t(`workout.types.${type}`));
    }),
  openSampleTemplate: ({ page, t, pressButton }, provide) =>
    provide(async (type, name) => {
      await page.getByRole('radio', { name: t(`workout.types.${type}`) }).click();
      await pressButton(name);
    }),
  selectExercises: ({ page, language }, provide) =>
    provide(async (exerciseIds) => {
      for (const exerciseId of exerciseIds) {
        const name = getExercise(exerciseId).name[language];
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
    }),
});

/** A focused input would show its text as selected. */
async function fillAndBlur(input: Locator, text: string) {
  await input.fill(text);
  await input.blur();
}

const legExerciseIds = exercises.filter(({ bodyArea }) => bodyArea === 'legs').map(({ id }) => id);

test.describe('with sample data', () => {
  test.beforeEach(async ({ openApp, openTab }) => {
    await openApp('sample');
    await openTab('Workout');
  });

  test('new strength template', async ({
    t,
    pressButton,
    captureState,
    openNewTemplate,
    selectExercises,
  }) => {
    await openNewTemplate('strength');
    await captureState('editor-strength-new');

    await pressButton(t('templates.addExercises'));
    await selectExercises(['gluteBridge', 'lunge']);
    await captureState('editor-exercise-picker');

    await pressButton(t('templates.addExerciseCount', { count: 2 }));
    await pressButton(t('common.close'));
    await captureState('editor-unsaved-changes');
  });

  test('filled strength template', async ({
    page,
    t,
    language,
    pressButton,
    captureState,
    openSampleTemplate,
  }) => {
    const name = getExercise('bicepsCurl').name[language];
    await openSampleTemplate('strength', 'Full body');
    await fillAndBlur(page.getByLabel(`${name}, ${t('workout.measures.weight')}`), '12.5');
    await captureState('editor-strength-filled', {
      subject: page.getByText(t('templates.strength.weightHint')),
    });

    await fillAndBlur(page.getByLabel(`${name}, ${t('workout.measures.reps')}`), '0');
    await captureState('editor-strength-invalid', { subject: page.getByRole('alert').last() });

    await pressButton(t('common.moreActions', { name }));
    await captureState('editor-item-menu');
  });

  test('new running template', async ({ page, t, captureState, openNewTemplate }) => {
    await openNewTemplate('running');
    await captureState('editor-running-new');

    await page.getByRole('radio', { name: 'mi', exact: true }).click();
    await fillAndBlur(
      page.getByRole('textbox', { name: t('workout.measures.speed') }).last(),
      '16',
    );
    await captureState('editor-running-invalid', { subject: page.getByRole('alert').last() });
  });

  test('long running template', async ({ page, t, captureState, openSampleTemplate }) => {
    await openSampleTemplate('running', longRunTemplate.definition.name);
    await captureState('editor-running-filled');

    const minutesLabel = t('common.minutesInput', { label: t('workout.measures.duration') });
    await fillAndBlur(page.getByLabel(minutesLabel).last(), '20');
    await captureState('editor-running-too-long', {
      subject: page.getByRole('button', { name: t('templates.stages.add.cooldown') }),
    });
  });

  test('cycling templates', async ({
    page,
    t,
    pressButton,
    captureState,
    openNewTemplate,
    openSampleTemplate,
  }) => {
    await openNewTemplate('cycling');
    await captureState('editor-cycling-new');

    await pressButton(t('common.close'));
    await openSampleTemplate('cycling', 'Hill ride');
    await captureState('editor-cycling-filled');

    await fillAndBlur(page.getByLabel(t('workout.measures.cadence')).first(), '250');
    await captureState('editor-cycling-invalid');
  });

  test('Tabata template', async ({
    page,
    t,
    pressButton,
    captureState,
    openNewTemplate,
    selectExercises,
  }) => {
    await openNewTemplate('tabata');
    await captureState('editor-tabata-new');

    await pressButton(t('templates.addExercises'));
    await selectExercises(['squat', 'lunge', 'stepUp']);
    await pressButton(t('templates.addExerciseCount', { count: 3 }));
    await fillAndBlur(page.getByLabel(t('workout.measures.sets'), { exact: true }), '2');
    await captureState('editor-tabata-filled');

    await fillAndBlur(page.getByLabel(t('workout.measures.rounds')), '31');
    await captureState('editor-tabata-invalid');
  });

  test('item limit', async ({
    page,
    t,
    pressButton,
    captureState,
    openNewTemplate,
    selectExercises,
  }) => {
    await openNewTemplate('strength');
    for (const count of [6, 6, 6, 6, 5]) {
      await pressButton(t('templates.addExercises'));
      await selectExercises(legExerciseIds.slice(0, count));
      await pressButton(t('templates.addExerciseCount', { count }));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    await captureState('editor-item-limit', { subject: page.getByRole('switch') });
  });

  test('dragging', async ({ page, t, language, captureState, openSampleTemplate }) => {
    const name = getExercise('squat').name[language];
    // A dragged card keeps its initial width, so a screen that narrows would push it sideways.
    await page.setViewportSize({ width: 320, height: 568 });
    await openSampleTemplate('strength', 'Full body');
    await dragItem(page, page.getByLabel(t('templates.dragHandle', { name })), 70);
    await captureState('editor-dragging');
  });
});

test('failed save', async ({
  page,
  t,
  openApp,
  openTab,
  pressButton,
  captureState,
  openSampleTemplate,
}) => {
  await openApp('storage-error');
  await openTab('Workout');
  await openSampleTemplate('running', 'Speed intervals');
  await pressButton(t('common.save'));
  await page.getByText(t('common.writeFailed')).waitFor();
  await captureState('editor-save-failed');
});
