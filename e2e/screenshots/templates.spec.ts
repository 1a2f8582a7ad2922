import { programsById } from '@/domain/program/programsById';
import { longRunTemplate } from '@dev/scenarios/sampleTemplates';

import { expect, test } from '../support/screenshotTest';

test('templates of a fresh install', async ({
  page,
  t,
  openApp,
  openTab,
  pressButton,
  captureState,
}) => {
  const name = t('templates.suggestedNames.tabata');
  await openApp();
  await openTab('Workout');
  await page.getByText(t('templates.empty.title')).waitFor();
  await captureState('templates-empty');

  await pressButton(t('templates.newTemplate'));
  await captureState('templates-type-picker');

  await pressButton(t('workout.types.tabata'));
  await pressButton(t('common.save'));
  await page.getByText(t('templates.saved', { name })).waitFor();
  await expect(page.getByText(t('templates.saved', { name }))).toBeHidden();
  await page.getByRole('radio', { name: t('workout.types.running') }).click();
  await captureState('templates-no-match');

  await page.getByRole('radio', { name: t('common.all') }).click();
  await pressButton(t('common.moreActions', { name }));
  await pressButton(t('common.delete'));
  await captureState('templates-delete');
});

test('filled template list', async ({ page, t, openApp, openTab, pressButton, captureState }) => {
  const { name } = longRunTemplate.definition;
  await openApp('sample');
  await openTab('Workout');
  await page.getByRole('radio', { name: t('common.all') }).waitFor();
  await captureState('templates-filled');

  await page.getByRole('radio', { name: t('workout.types.running') }).click();
  await pressButton(t('common.moreActions', { name }));
  await captureState('templates-menu');

  await pressButton(t('common.delete'));
  await captureState('templates-delete-with-entries');
});

test('program templates', async ({
  page,
  t,
  language,
  openApp,
  openTab,
  pressButton,
  captureState,
}) => {
  const programName = programsById.cyclingBase.name[language];
  await openApp();
  await openTab('Workout');
  await pressButton(t('workout.browseLibrary'));
  await pressButton(programName);
  await pressButton(t('programs.setUp'));
  await pressButton(t('programs.setup.confirm'));
  await pressButton(t('programs.leave.action'));
  await pressButton(t('programs.leave.confirm'));
  await page.getByText(t('programs.leave.done')).waitFor();

  await openApp();
  await openTab('Workout');
  await pressButton(programName);
  await captureState('templates-program');

  await pressButton(t('templates.deletion.programAction'));
  await captureState('templates-program-delete');
});
