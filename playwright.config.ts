import { defineConfig } from '@playwright/test';
import which from 'which';

const staticServerPort = 4173;

// PREVIEW_URL runs the tests against a development server instead of the static export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${staticServerPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-en', testDir: 'e2e/screenshots' },
    { name: 'screenshots-ko', testDir: 'e2e/screenshots', use: { locale: 'ko-KR' } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dist/preview --no-clipboard --listen tcp://127.0.0.1:${staticServerPort}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: staticServerPort,
      },
});
