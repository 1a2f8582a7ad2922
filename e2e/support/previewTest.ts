import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';

interface PreviewFixtures {
  language: Language;
  /** The app's own strings, so that one test can run in both languages. */
  t: TFunction;
  /** Opens a fresh install or a scenario on Thursday, 14 January 2027, at 09:41. */
  openApp: (scenario?: string) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
  openTab: (name: 'Plan' | 'Coach' | 'Workout') => Promise<void>;
}

/** Every test that opens the app fails if the page logs an error. */
export const test = baseTest.extend<PreviewFixtures>({
  language: ({ locale }, provide) => provide(locale === 'ko-KR' ? 'ko' : 'en'),

  t: ({ language }, provide) => provide(createI18n(language).t),

  openApp: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} at ${message.location().url}`);
    });
    // Disconnects hot reloading, so that saving a file cannot restart the app during a test.
    await page.routeWebSocket(/./, () => {});
    await page.clock.install({ time: new Date('2027-01-14T09:41:00+09:00') });

    await provide(async (scenario) => {
      await page.goto(scenario === undefined ? '/' : `/?scenario=${scenario}`);
      await page.getByRole('heading').first().waitFor();
    });
    expect(errors).toEqual([]);
  },

  pressButton: ({ page }, provide) =>
    provide((name) => page.getByRole('button', { name, exact: true }).click()),

  openTab: ({ page, t }, provide) =>
    provide((name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click()),
});

export { expect };
