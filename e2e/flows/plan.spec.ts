import type { Page } from '@playwright/test';

import { expect, test } from '../support/previewTest';

async function swipeCalendar(page: Page, { fromX, toX }: { fromX: number; toX: number }) {
  const y = 280;
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 12 });
  await page.mouse.up();
}

test('"What am I doing today?" is answered at launch, and one tap starts it', async ({
  page,
  openApp,
  openTab,
  pressButton,
}) => {
  await openApp('sample');
  await expect(page.getByRole('button', { name: 'Legs, Completed' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Start Speed intervals/ })).toBeInViewport();

  await pressButton('Start Speed intervals');
  await expect(page.getByRole('button', { name: 'Skip', exact: true })).toBeVisible();
  await page.clock.fastForward('20:00');
  await pressButton('Save');

  await expect(page.getByRole('heading', { name: 'All done for today' })).toBeVisible();
  await openTab('Plan');
  await expect(page.getByRole('button', { name: /January 14, Today.*All done$/ })).toBeVisible();
});

test('a weekly routine is planned and survives a reload', async ({
  page,
  openApp,
  openTab,
  pressButton,
}) => {
  await openApp();
  await pressButton('Create template');
  await pressButton('Tabata');
  await pressButton('Save');
  await openTab('Plan');
  await pressButton('Monday, January 18');
  await pressButton('Add workout');
  await pressButton('Tabata timer');
  await pressButton('Morning');
  await pressButton('More actions for Tabata timer');
  await pressButton('Repeat weekly');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await pressButton('Add to plan');
  await expect(page.getByText('7 more workouts planned')).toBeVisible();

  await page.reload();
  await openTab('Plan');

  await expect(page.getByRole('button', { name: /morning workout$/ })).toHaveText([
    '18',
    '21',
    '25',
    '28',
  ]);
});

test('a drag too short to change the month opens no day', async ({ page, openApp, openTab }) => {
  await openApp();
  await openTab('Plan');
  await expect(page.getByRole('button', { name: 'Friday, January 15' })).toBeVisible();

  await swipeCalendar(page, { fromX: 355, toX: 325 });
  await page.clock.runFor(1000);

  await expect(page.getByRole('heading', { name: 'January' })).toBeVisible();
});

test('swiping the calendar changes the month in both directions', async ({
  page,
  openApp,
  openTab,
}) => {
  await openApp();
  await openTab('Plan');
  await expect(page.getByRole('button', { name: 'Friday, January 15' })).toBeVisible();

  await swipeCalendar(page, { fromX: 320, toX: 80 });
  await expect(page.getByRole('heading', { name: 'February' })).toBeVisible();

  await swipeCalendar(page, { fromX: 80, toX: 320 });
  await expect(page.getByRole('heading', { name: 'January' })).toBeVisible();
});

test('a day opens after a swipe', async ({ page, openApp, openTab, pressButton }) => {
  await openApp();
  await openTab('Plan');
  await expect(page.getByRole('button', { name: 'Friday, January 15' })).toBeVisible();
  await swipeCalendar(page, { fromX: 320, toX: 80 });

  await pressButton('Tuesday, February 2');

  await expect(page.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
});
