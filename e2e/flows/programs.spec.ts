import { expect, test } from '../support/previewTest';

const maxTapCount = 8;

// The running program is the longest path, because it also asks for the user's speeds.
test('a fresh install reaches the first workout of a program within 8 taps', async ({
  page,
  openApp,
  pressButton,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await openApp();

  await pressButton('Browse ready-made workouts');
  await pressButton('Walk to run');
  await pressButton('Set up this program');
  await pressButton('Add to plan');
  await pressButton('Save');
  await expect(page.getByText('27 workouts added to your plan')).toBeVisible();
  await pressButton('Start next workout');
  await pressButton('Skip');

  await expect(page.getByRole('heading', { name: 'Walk to run · Week 1' })).toBeVisible();
  await expect(page.getByText('Warm-up', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(maxTapCount);
});

test('a scheduled program is on Coach home after a restart', async ({
  page,
  openApp,
  pressButton,
}) => {
  await openApp();
  await pressButton('Browse ready-made workouts');
  await pressButton('Quiet strength');
  await pressButton('Set up this program');
  await pressButton('Add to plan');
  await expect(page.getByRole('button', { name: 'Start next workout' })).toBeEnabled();

  await page.reload();

  await expect(page.getByText('Week 1 · workout 1 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start Squat and push · Week 1' })).toBeVisible();
});
