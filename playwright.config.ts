import {defineConfig} from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: require.resolve('./test/support/buildPreview.ts'),
  timeout: 90_000,
  expect: {timeout: 15_000},
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 800},
    locale: 'en-GB',
    // Far from the region, so that a time shown in the phone's zone fails.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      args: ['--disable-quic'],
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
