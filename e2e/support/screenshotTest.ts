import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { expect, test as previewTest } from './previewTest';

interface CaptureOptions {
  /** Scrolled into view at each screen size. */
  subject?: Locator;
  isLandscape?: boolean;
}

/** The default size is last, so that the test continues at that size. */
const phoneSizes = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const colorSchemes = ['dark', 'light'] as const;
const animationTimeoutMs = 350;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = previewTest.extend<{
  /** Saves the current state in both themes and sizes, and checks both themes with axe-core. */
  captureState: (name: string, options?: CaptureOptions) => Promise<void>;
}>({
  captureState: ({ page, language }, provide) =>
    provide(async (name, { subject, isLandscape = false } = {}) => {
      for (const size of phoneSizes) {
        await page.setViewportSize(isLandscape ? { width: size.height, height: size.width } : size);
        await page.waitForTimeout(animationTimeoutMs);
        await subject?.scrollIntoViewIfNeeded();
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(animationTimeoutMs);
          const path = `dist/screenshots/${language}-${colorScheme}-${size.width}/${name}.png`;
          await page.screenshot({ path });
          if (size === phoneSizes.at(-1)) {
            expect.soft(await listSeriousViolations(page), path).toEqual([]);
          }
        }
      }
    }),
});

export { expect };
