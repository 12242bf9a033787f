import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8091);

export default defineConfig({
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    // Both projects walk through the same states; `inspection` selects what happens in each.
    { name: 'screenshots', testDir: 'e2e/screens', use: { inspection: 'screenshots' } },
    { name: 'accessibility', testDir: 'e2e/screens', use: { inspection: 'accessibility' } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  },
});
