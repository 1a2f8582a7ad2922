import { expect, test } from '../support/previewTest';

test('answers "What did I do last week?"', async ({ page, openApp, pressButton }) => {
  await openApp('sample');
  await pressButton('History');

  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(page.getByRole('group', { name: 'Active: 176 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sessions: 6' })).toBeVisible();

  await page
    .getByRole('button', { name: 'Full body, 15:50' })
    .filter({ hasText: 'Mon, Jan 4' })
    .click();
  await expect(page.getByText('Monday, January 4, 2027 · 7:00 AM')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Actual: 3 × 9 · 7.5 kg' })).toBeVisible();
});

test('a past workout is still in History after a reload', async ({
  page,
  openApp,
  pressButton,
}) => {
  const sessionRow = page.getByRole('button', { name: 'Spin class, 45:00' });
  await openApp();
  await pressButton('History');
  await pressButton('Add past workout');
  await page.getByRole('radio', { name: 'Cycling' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spin class');
  await page.getByRole('textbox', { name: 'Duration, minutes' }).fill('45');
  await pressButton('Save');
  await expect(sessionRow).toBeVisible();

  await page.reload();
  await pressButton('History');

  await expect(sessionRow).toBeVisible();
});

test('scrolling through many pages mounts only the rows near the screen', async ({
  page,
  openApp,
  pressButton,
}) => {
  await openApp('ten-years');
  await pressButton('History');
  await page.getByRole('heading', { name: 'This week' }).hover();

  // October is more than 150 sessions back.
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(page.getByRole('heading', { name: /^Oct / }).first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  expect(await page.getByRole('button', { name: /, [\d:]+$/ }).count()).toBeLessThan(50);
});
