import { test as base, expect } from '@playwright/test';
import { AppScreen } from '../dev/preview/AppScreen';
import { collectConsoleProblems } from '../dev/preview/collectConsoleProblems';
import { PreviewPanel } from './helpers/PreviewPanel';
import { SERVER_PORT } from './helpers/testServer';

/** Chromium logs every 4xx response, and 422 is how the server refuses a trial, key or purchase. */
const REFUSAL_LOG_PATTERN = /^Failed to load resource: the server responded with a status of 422/;

/** Each test starts on a fresh install that uses the real server, and must leave a clean console. */
export const test = base.extend<{ app: AppScreen; panel: PreviewPanel }>({
  page: async ({ page }, provide) => {
    const problems = collectConsoleProblems(page, ['error', 'warning']);
    await page.goto(`/?server=real&serverPort=${SERVER_PORT}`);
    await new PreviewPanel(page).waitUntilReady();
    await provide(page);
    const unexpectedProblems = problems.filter(problem => !REFUSAL_LOG_PATTERN.test(problem));
    expect(unexpectedProblems, 'browser console').toEqual([]);
  },
  app: ({ page }, provide) => provide(new AppScreen(page.frameLocator('#app'))),
  panel: ({ page }, provide) => provide(new PreviewPanel(page)),
});

export { expect };
