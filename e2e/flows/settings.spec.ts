import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ openApp, pressButton }) => {
  await openApp();
  await pressButton('Settings');
});

test('the theme and app language survive a reload', async ({ page, pressButton }) => {
  const title = page.getByRole('heading', { name: '설정' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByLabel('App language').getByRole('radio', { name: '한국어' }).click();
  await expect(title).toBeVisible();

  await page.reload();
  await pressButton('설정');

  await expect(title).toHaveCSS('color', 'rgb(245, 246, 248)');
});

test('the voice sample speaks the chosen language', async ({ page, pressButton }) => {
  const koreanOption = page.getByLabel('Voice language').getByRole('radio', { name: '한국어' });
  await koreanOption.click();
  await expect(koreanOption).toBeChecked();

  const speechLog = page.waitForEvent('console', (message) => message.text().includes('[speech]'));
  await pressButton('Play a sample');

  expect((await speechLog).text()).toContain('[speech] ko 운동을 시작합니다');
});
