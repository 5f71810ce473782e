import { chromium, type Browser } from '@playwright/test';
import { getChromiumOptions } from '../preview/getChromiumOptions';
import { PREVIEW_URL } from '../preview/previewAddress';
import { filterByName } from './filterByName';
import { parseOptions, USAGE, type Options } from './parseOptions';
import { ScreenshotPage } from './ScreenshotPage';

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

async function saveScreenshots(browser: Browser, options: Options): Promise<void> {
  const page = await ScreenshotPage.open(browser, options);
  const states = filterByName(await page.listStates(), options.stateFilters, ({ id, screen }) => [
    screen,
    id,
    `${id}.png`,
  ]);
  const startTime = performance.now();
  let failureCount = 0;

  for (const state of states) {
    for (const variant of options.variants) {
      const filePath = `${options.outputDirectory}/${variant.name}/${state.id}.png`;
      try {
        await page.saveScreenshot(state, variant);
        console.log(filePath);
      } catch (error) {
        failureCount += 1;
        console.error(`FAILED ${filePath}`);
        reportFailure(error);
      }
    }
  }
  const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
  const screenshotCount = states.length * options.variants.length;
  console.log(`${screenshotCount} screenshots in ${seconds} s, ${failureCount} failed`);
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
