import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/node/chromium';
import type { AppOptions } from './test/e2e/fixtures';
import { VIEWPORTS } from './test/e2e/viewports';

const port = process.env.PREVIEW_PORT ?? '5174';

export default defineConfig<AppOptions>({
  outputDir: 'build/playwright',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.phone.size,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'dev/scripts/screenshots', testMatch: '*.shots.ts' },
  ],
  webServer: {
    command: 'vite build dev/preview --logLevel error && vite preview dev/preview',
    cwd: __dirname,
    env: { PREVIEW_PORT: port },
    port: Number(port),
    timeout: 180_000,
  },
});
