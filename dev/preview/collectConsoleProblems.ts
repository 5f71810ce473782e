import type { Page } from '@playwright/test';

/** Returns a list that receives the page's uncaught errors and its console messages of `levels`. */
export function collectConsoleProblems(page: Page, levels: ('error' | 'warning')[]): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (levels.some(level => level === message.type())) problems.push(message.text());
  });
  return problems;
}
