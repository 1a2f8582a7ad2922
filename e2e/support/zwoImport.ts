import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getZwoFixturePath } from '@test/support/zwoFiles';

/** Picks a fixture through the Create menu. The Templates list must be open. */
export async function importZwoFixture(page: Page, t: TFunction, fixtureName: string) {
  await page.getByRole('button', { name: t('templates.newTemplate') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('templates.zwoImport.title') }).click();
  await (await fileChooser).setFiles(getZwoFixturePath(fixtureName));
}
