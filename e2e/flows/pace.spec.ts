import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ page, openApp, openTab }) => {
  await openApp();
  await openTab('Workout');
  await page.getByRole('radio', { name: 'Pace Calculator' }).click();
});

test('turns a pace target into a treadmill speed', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Pace' }).pressSequentially('530', { delay: 100 });

  await expect(page.getByRole('textbox', { name: 'Speed' })).toHaveValue('10.9');
});

test('the last table row fills the fields and scrolls them into view', async ({ page }) => {
  await page.getByRole('radio', { name: '20.0 km/h' }).click();

  const paceInput = page.getByRole('textbox', { name: 'Pace' });
  await expect(paceInput).toHaveValue('3:00');
  await expect(paceInput).toBeInViewport({ ratio: 1 });
});
