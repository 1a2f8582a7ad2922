import { exercises } from '@/domain/exercise/catalog';

import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ page, openApp, openTab }) => {
  await openApp();
  await openTab('Workout');
  await page.getByRole('radio', { name: 'Exercises' }).click();
});

test('the pixels of every catalog card change', async ({ page }) => {
  for (const { name } of exercises) {
    const demo = page.getByRole('img', { name: `${name.en} demonstration`, exact: true }).last();
    await page.getByRole('button', { name: name.en, exact: true }).scrollIntoViewIfNeeded();
    // Waiting for the GIF excludes the change from the still image to its first frame.
    await expect(demo).toHaveAttribute('src', /\.gif/);
    await expect(demo).toHaveJSProperty('complete', true);
    const firstFrame = await demo.screenshot();

    await expect
      .poll(async () => (await demo.screenshot()).equals(firstFrame), { message: name.en })
      .toBe(false);
  }
});

test('a card that is scrolled off screen shows its still image', async ({ page }) => {
  const demo = page.getByRole('img', { name: 'Squats demonstration' }).last();
  await expect(demo).toHaveAttribute('src', /\.gif/);

  await demo.hover();
  await page.mouse.wheel(0, 300);

  await expect(demo).toHaveAttribute('src', /\.png/);
});

test('the cards play after a filter is chosen', async ({ page }) => {
  await page.getByRole('radio', { name: 'Core' }).click();

  const demo = page.getByRole('img', { name: 'Crunches demonstration' }).last();
  await expect(demo).toHaveAttribute('src', /\.gif/);
});
