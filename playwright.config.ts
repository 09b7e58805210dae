import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {PHONE} from './test/support/e2e/viewports';

// Before Node 22, @fastify/autoload does not detect that Playwright transpiles TypeScript.
process.env.FASTIFY_AUTOLOAD_TYPESCRIPT = '1';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/e2e/buildWebApp.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'dot',
  use: {
    ...PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    // page.route does not see the requests that a service worker answers.
    serviceWorkers: 'block',
    permissions: ['camera', 'geolocation'],
    geolocation: {latitude: 51.4503, longitude: -2.5947, accuracy: 10},
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
