import { test } from '../support/screenshotTest';

test('Pace Calculator', async ({ page, t, openApp, openTab, captureState }) => {
  const speedInput = page.getByRole('textbox', { name: t('workout.measures.speed') });
  const paceInput = page.getByRole('textbox', { name: t('workout.measures.pace') });
  await openApp();
  await openTab('Workout');
  await page.getByRole('radio', { name: t('common.workoutSections.pace') }).click();
  await captureState('pace-empty');

  await page.getByRole('radio', { name: '10.0 km/h' }).click();
  await captureState('pace-km');

  await speedInput.fill('26');
  await speedInput.blur();
  await captureState('pace-invalid-speed');

  await paceInput.fill('575');
  await paceInput.blur();
  await captureState('pace-invalid-pace');

  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await page.getByRole('radio', { name: '3.0 mph' }).waitFor();
  await speedInput.fill('0.6');
  await speedInput.blur();
  await captureState('pace-mi');
});
