import { test } from '../support/screenshotTest';

// `openApp` would fail this test, because React logs every error that a boundary catches.
test('launch errors', async ({ page, t, pressButton, captureState }) => {
  for (const [scenario, reason] of [
    ['open-error', 'unavailable'],
    ['corrupt-database', 'corrupt'],
    ['newer-database', 'newerVersion'],
    ['unexpected-error', 'unexpected'],
  ] as const) {
    await page.goto(`/?scenario=${scenario}`);
    await page.getByRole('heading', { name: t(`launch.errors.${reason}.title`) }).waitFor();
    await captureState(`launch-${scenario}`);
  }

  await pressButton(t('launch.showDetails'));
  await captureState('launch-error-details', { subject: page.getByText(/^Error:/) });
});

test('failed query', async ({ openApp, captureState }) => {
  await openApp('read-error');
  await captureState('launch-read-error');
});

test('recovered workout', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('common.startWorkout', { name: t('workout.classicTabata') }));
  await page.clock.fastForward(75_000);
  await pressButton(t('player.controls.pause'));
  const resumeButton = page.getByRole('button', { name: t('player.controls.resume') });
  await resumeButton.waitFor();

  await page.reload();
  await resumeButton.waitFor();
  await captureState('launch-recovered-workout');
});
