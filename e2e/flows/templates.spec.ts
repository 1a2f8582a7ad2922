import type { Page } from '@playwright/test';

import { dragItem } from '../support/dragItem';
import { expect, test } from '../support/previewTest';

function getExerciseHeadings(page: Page) {
  return page.getByRole('heading', { name: /^(Squats|Push-ups|Biceps curls|Side plank)$/ });
}

test('keeps a typed running template after a reload', async ({
  page,
  openApp,
  openTab,
  pressButton,
}) => {
  const speedInput = page.getByLabel('Group 1, Work, Speed');
  await openApp();
  await openTab('Workout');
  await pressButton('New template');
  await pressButton('Running');
  await page.getByLabel('Name').fill('Tempo');
  await speedInput.clear();
  await speedInput.pressSequentially('10,5');
  await expect(page.getByText('5:43 /km')).toBeVisible();
  await pressButton('Save');
  await expect(page.getByText('Tempo saved')).toBeVisible();

  await page.reload();
  await openTab('Workout');
  await pressButton('Tempo');

  await expect(speedInput).toHaveValue('10.5');
});

test.describe('in the editor of a strength template', () => {
  test.beforeEach(async ({ openApp, openTab, pressButton }) => {
    await openApp('sample');
    await openTab('Workout');
    await pressButton('Full body');
  });

  test('keeps the caret position while typing inside a number', async ({ page }) => {
    const restInput = page.getByLabel('Squats, Rest');
    await restInput.focus();
    await expect(restInput).toHaveJSProperty('selectionStart', 0);
    await expect(restInput).toHaveJSProperty('selectionEnd', 2);
    await restInput.press('Home');
    await page.keyboard.type('12');

    await expect(restInput).toHaveValue('1260');
  });

  test('saves the order that results from a drag', async ({ page, pressButton }) => {
    const expectedOrder = ['Push-ups', 'Squats', 'Biceps curls', 'Side plank'];
    await dragItem(page, page.getByLabel('Drag to reorder Squats'), 230);
    await page.mouse.up();
    await expect(getExerciseHeadings(page)).toHaveText(expectedOrder);

    await pressButton('Save');
    await pressButton('Full body');

    await expect(getExerciseHeadings(page)).toHaveText(expectedOrder);
  });

  test('scrolls while an item is held at the bottom edge', async ({ page }) => {
    await dragItem(page, page.getByLabel('Drag to reorder Squats'), 520);
    await expect(page.getByRole('button', { name: 'Add exercises' })).toBeInViewport();
    await page.mouse.up();

    await expect(getExerciseHeadings(page).last()).toHaveText('Squats');
  });
});
