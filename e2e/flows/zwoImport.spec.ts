import { expect, test } from '../support/previewTest';
import { importZwoFixture } from '../support/zwoImport';

test.beforeEach(async ({ openApp, openTab }) => {
  await openApp();
  await openTab('Workout');
});

test('imports an irregular ride under its file name', async ({ page, t, pressButton }) => {
  await importZwoFixture(page, t, 'irregularRide');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('irregularRide');
  await pressButton('Save');

  await expect(page.getByText('Cycling · 20:00')).toBeVisible();
});

test('imports a run at a reference speed in mph', async ({ page, t, pressButton }) => {
  await importZwoFixture(page, t, 'hillRun');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  const speedInput = page.getByRole('textbox', { name: 'Reference speed' });
  await expect(speedInput).toHaveValue('6.2');
  await speedInput.fill('8');
  await pressButton('Review workout');
  await pressButton('Save');

  await expect(page.getByText('Running · 25:00 · 2.5 mi')).toBeVisible();
});
