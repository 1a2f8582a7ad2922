import type { Locator, Page } from '@playwright/test';

const dragActivationTimeoutMs = 800;

/** Holds `handle` and moves it vertically. The caller drops it with `page.mouse.up()`. */
export async function dragItem(page: Page, handle: Locator, offsetY: number) {
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(dragActivationTimeoutMs);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 20 });
}
