import type { Locator, Page } from '@playwright/test';

const dragActivationTimeoutMs = 800;

/** Holds `handle` and moves it vertically. The caller drops it with `page.mouse.up()`. */
export async function dragItem(page: Page, handle: Locator, offsetY: number) {
  // A sortable list ignores touches until it has measured its items and positioned them absolutely.
  await handle.locator('xpath=ancestor::*[contains(@style, "position: absolute")]').waitFor();
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(dragActivationTimeoutMs);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 20 });
}
