import { chromium, type Browser } from '@playwright/test';
import type { Language } from '../../src/domain/settings/Settings';
import { getChromiumOptions } from '../preview/getChromiumOptions';
import { PREVIEW_URL } from '../preview/previewAddress';
import { filterByName } from './filterByName';
import { parseOptions, USAGE, type Options } from './parseOptions';
import { ScreenshotPage } from './ScreenshotPage';

interface StateResult {
  label: string;
  hasFailed: boolean;
}

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function ensurePreview(): Promise<void> {
  const response = await fetch(`${PREVIEW_URL}/status.json`).catch(() => null);
  if (response?.ok) return;
  console.log(`Starting a preview at ${PREVIEW_URL} (the first build takes a minute or two)`);
  const { startPreview } = await import('../preview/startPreview');
  await startPreview();
}

/** Returns one result for each selected state. */
async function saveLanguageScreenshots(
  browser: Browser,
  options: Options,
  language: Language,
): Promise<StateResult[]> {
  const page = await ScreenshotPage.open(browser, options);
  const states = filterByName(await page.listStates(), options.stateFilters, ({ id, screen }) => [
    screen,
    id,
    `${id}.png`,
  ]);
  const results: StateResult[] = [];
  for (const state of states) {
    const label = `${state.id} (${language})`;
    try {
      await page.saveScreenshots(state, language);
      results.push({ label, hasFailed: false });
    } catch (error) {
      console.error(`FAILED ${label}`);
      reportFailure(error);
      results.push({ label, hasFailed: true });
    }
  }
  return results;
}

async function saveScreenshots(browser: Browser, options: Options): Promise<void> {
  const startTime = performance.now();
  const languages = [...new Set(options.variants.map(({ language }) => language))];
  const resultsByLanguage = await Promise.all(
    languages.map(language => saveLanguageScreenshots(browser, options, language)),
  );
  const stateCount = resultsByLanguage[0]?.length ?? 0;
  const seconds = Math.round((performance.now() - startTime) / 1000);
  console.log(`${stateCount} states × ${options.variants.length} variants in ${seconds} s`);

  const failures = resultsByLanguage.flat().filter(({ hasFailed }) => hasFailed);
  if (failures.length > 0)
    console.error(`Failed: ${failures.map(({ label }) => label).join(', ')}`);
}

async function runCommand(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.isHelpRequested) {
    console.log(USAGE);
    return;
  }
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await ensurePreview();
    await saveScreenshots(browser, options);
  } finally {
    await browser.close();
  }
}

// Exiting also stops a preview that this process started.
void runCommand()
  .catch(reportFailure)
  .finally(() => process.exit());
