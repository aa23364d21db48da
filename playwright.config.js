import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

const SCREENSHOT_LANGUAGES = ['en', 'de', 'ar', 'ja'];

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { actionTimeout: 30_000, launchOptions: getLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    ...SCREENSHOT_LANGUAGES.map(language => ({
      name: `screenshots-${language}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.js',
      use: { language },
    })),
  ],
});
