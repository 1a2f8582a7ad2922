import { programsById } from '@/domain/program/programsById';

import { expect, test } from '../support/screenshotTest';

const dayMs = 24 * 3_600_000;
const toastTimeoutMs = 10_000;

test('a new user', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await captureState('coach-first-launch');

  await pressButton(t('common.startWorkout', { name: t('workout.classicTabata') }));
  await page.clock.fastForward('05:00');
  await pressButton(t('common.save'));
  await expect(page.getByText(t('coach.nothingPlanned.title'))).toBeVisible();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('coach-without-templates');
});

test('a day in progress', async ({ page, t, openApp, pressButton, captureState }) => {
  const name = 'Speed intervals';
  await openApp('sample');
  await captureState('coach-partly-done');

  await pressButton(t('common.startWorkout', { name }));
  await page.clock.fastForward('07:00');
  await pressButton(t('player.controls.end'));
  await pressButton(t('player.endConfirmation.confirm'));
  await pressButton(t('common.save'));
  await expect(page.getByText(t('plan.tryAgain'))).toBeVisible();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('coach-partial-session');

  await pressButton(t('plan.tryAgainLabel', { name }));
  await page.clock.fastForward('20:00');
  await pressButton(t('common.save'));
  await expect(page.getByText(t('coach.allDone.title'))).toBeVisible();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('coach-all-done');
});

test('the following days', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp('sample');
  await page.clock.fastForward(3 * dayMs);
  await captureState('coach-long-name');

  await page.clock.fastForward(3 * dayMs);
  await captureState('coach-missed');

  await pressButton(t('coach.missed.reschedule'));
  await captureState('coach-reschedule');

  await page.getByRole('dialog').getByText('26').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.fastForward(toastTimeoutMs);
  await pressButton(t('coach.missed.skip'));
  await expect(page.getByText(t('coach.missed.title'))).toBeHidden();
  await page.clock.fastForward(toastTimeoutMs);
  await captureState('coach-nothing-planned');

  await page.clock.fastForward(dayMs);
  await captureState('coach-planned');
});

test('a program', async ({ page, t, language, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('workout.browseLibrary'));
  await pressButton(programsById.quietStrength.name[language]);
  await pressButton(t('programs.setUp'));
  await pressButton(t('programs.setup.confirm'));
  await expect(page.getByRole('alert')).toBeVisible();
  await openApp();
  await captureState('coach-program');

  await pressButton(`${t('workout.slots.afternoon')}, ${t('coach.emptySlot')}`);
  await pressButton(t('plan.day.addToSlot.afternoon'));
  await captureState('plan-template-picker-program');
});
