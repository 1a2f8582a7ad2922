import { expect, test } from '../support/previewTest';

test('a new template is played, saved and found in History after a reload', async ({
  page,
  openApp,
  openTab,
  pressButton,
}) => {
  await openApp();
  await openTab('Workout');
  await pressButton('New template');
  await pressButton('Tabata');
  await page.getByRole('textbox', { name: 'Name' }).fill('Morning burst');
  await pressButton('Save');
  await pressButton('More actions for Morning burst');
  await pressButton('Start');
  await expect(page.getByText('Get ready')).toBeVisible();

  await page.clock.fastForward('04:00');
  await expect(page.getByRole('heading', { name: 'Workout complete' })).toBeVisible();
  await pressButton('Save');
  await expect(page.getByText('Saved to History')).toBeVisible();
  await page.reload();
  await pressButton('History');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Morning burst, 3:50' })).toBeVisible();
});

test('a paused workout reopens after a reload', async ({ page, openApp, pressButton }) => {
  await openApp();
  await pressButton('Start Classic Tabata');
  await pressButton('Pause');
  await pressButton('Skip');
  await pressButton('Skip');
  await pressButton('Add 15 seconds');
  await expect(page.getByRole('timer')).toHaveText('0:25');
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('0:25');
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('the touch lock blocks taps until a long press', async ({ page, openApp, pressButton }) => {
  await openApp();
  await pressButton('Start Classic Tabata');
  await pressButton('Workout options');
  await pressButton('Touch lock');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: /^Next:/ }).click({ force: true });
  await page.getByRole('button', { name: 'Hold to unlock' }).click({ delay: 1500 });

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap on the last Skip does not press Save', async ({
  page,
  openApp,
  pressButton,
}) => {
  await openApp();
  await pressButton('Start Classic Tabata');
  await pressButton('Skip');
  await page.clock.fastForward('03:31');
  await page.getByRole('button', { name: 'Skip' }).dblclick({ delay: 50 });
  await page.getByRole('radio', { name: '7' }).click();

  await expect(page.getByRole('heading', { name: 'Workout complete' })).toBeVisible();
});

test('the controls of a set fit in split screen', async ({
  page,
  openApp,
  openTab,
  pressButton,
}) => {
  await openApp('sample');
  await openTab('Workout');
  await pressButton('More actions for Legs');
  await pressButton('Start');
  await pressButton('Skip');
  await page.setViewportSize({ width: 412, height: 380 });

  for (const name of ['End', 'Workout options', 'Increase Reps', 'Done', 'Previous', 'Skip']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('the timer ring empties as time passes', async ({ page, openApp, pressButton }) => {
  await openApp('sample');
  await pressButton('Start Speed intervals');
  await pressButton('Skip');
  await page.clock.fastForward('02:30');

  const arc = page.locator('circle[stroke-dasharray]');
  const getEmptyFraction = async () =>
    Number(await arc.getAttribute('stroke-dashoffset')) /
    parseFloat((await arc.getAttribute('stroke-dasharray'))!);
  await expect.poll(getEmptyFraction).toBeCloseTo(0.5, 1);
});
