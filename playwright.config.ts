import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/preview/getChromiumOptions';
import { getBundleUrl, PREVIEW_URL } from './dev/preview/previewAddress';
import { DATABASE_NAME, SERVER_PORT } from './e2e/helpers/testServer';

const isCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `build/e2e/${SERVER_PORT}`,
  reporter: 'list',
  forbidOnly: isCi,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumOptions(),
    viewport: { width: 1280, height: 900 },
    timezoneId: 'Asia/Amman',
    permissions: ['clipboard-write'],
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: 'npm run -s check:server-packages && npm run -s dev:temporary --prefix server',
      env: { PORT: SERVER_PORT, TEMPORARY_DATABASE_NAME: DATABASE_NAME },
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      timeout: 120_000,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      name: 'preview',
      command: 'npm run -s preview',
      url: getBundleUrl('dev/index'),
      timeout: 600_000,
      reuseExistingServer: !isCi,
    },
  ],
});
