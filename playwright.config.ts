import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.states.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    env: { BROWSER: 'none', CI: '1' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
