import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 4173);

const phone = {
  baseURL: `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
};

export default defineConfig({
  outputDir: 'test-results',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Not Manila, so that a time shown in the device's zone is visibly wrong.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'app', testDir: 'app', use: phone },
    { name: 'admin', testDir: 'admin', use: phone },
    { name: 'screenshots', testDir: 'screens', use: phone },
  ],
  webServer: [
    {
      command:
        'npm run build -w @pasyal/admin -- --outDir ../../e2e/dist/admin && npm run preview -w @pasyal/mobile',
      cwd: '..',
      // Development builds, so that React reports its warnings. Each test server serves the console.
      env: { NODE_ENV: 'development', PREVIEW_PORT: String(PREVIEW_PORT) },
      port: PREVIEW_PORT,
      timeout: 300_000,
    },
  ],
});
