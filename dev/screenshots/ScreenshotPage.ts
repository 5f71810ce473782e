import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import type { Language } from '../../src/domain/settings/Settings';
import { collectConsoleProblems } from '../preview/collectConsoleProblems';
import { getBundleUrl, PREVIEW_URL } from '../preview/previewAddress';
import type { StateSummary, UserAction } from './bridge';
import type { Options, Variant } from './parseOptions';
import { performUserAction } from './performUserAction';

const PHONE_URL = `${PREVIEW_URL}/phone.html`;
const ACTION_TIMEOUT_MS = 15_000;
const NAVIGATION_TIMEOUT_MS = 60_000;

/** Returns a blob URL, so that each picture skips Metro and an edit cannot change a run midway. */
async function downloadBundle(ownerPage: Page): Promise<string> {
  await ownerPage.goto(PHONE_URL);
  return ownerPage.evaluate(async bundleUrl => {
    const response = await fetch(bundleUrl);
    if (!response.ok) throw new Error(((await response.json()) as Error).message);
    return URL.createObjectURL(await response.blob());
  }, getBundleUrl('dev/screenshots/browserEntry'));
}

/** A browser page that takes one picture after another. */
export class ScreenshotPage {
  private readonly consoleErrors: string[];

  private constructor(
    private readonly page: Page,
    private readonly bundleUrl: string,
    private readonly options: Options,
  ) {
    this.consoleErrors = collectConsoleProblems(page, ['error']);
  }

  static async open(browser: Browser, options: Options): Promise<ScreenshotPage> {
    const context = await browser.newContext({
      deviceScaleFactor: 2,
      timezoneId: 'Asia/Amman',
      reducedMotion: 'reduce',
    });
    const bundleUrl = await downloadBundle(await context.newPage());
    const page = await context.newPage();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    await page.exposeFunction('performUserAction', (action: UserAction) =>
      performUserAction(page, action),
    );
    return new ScreenshotPage(page, bundleUrl, options);
  }

  async listStates(): Promise<StateSummary[]> {
    await this.loadBundle();
    return this.page.evaluate(() => window.listStates());
  }

  /**
   * Starts the app once for all selected colour schemes of `language`. A state that fails is also
   * saved, to show how far it got.
   */
  async saveScreenshots(state: StateSummary, language: Language): Promise<void> {
    const { viewport } = this.options;
    const variants = this.options.variants.filter(variant => variant.language === language);
    await this.page.setViewportSize({ ...viewport, height: state.windowHeight ?? viewport.height });
    await this.page.emulateMedia({ colorScheme: variants[0]?.colorScheme });
    await this.loadBundle();
    try {
      await this.page.evaluate(args => window.showState(...args), [state.id, language] as const);
    } finally {
      for (const variant of variants) await this.saveScreenshot(state, variant);
      this.assertNoConsoleErrors();
    }
  }

  private async saveScreenshot(state: StateSummary, variant: Variant): Promise<void> {
    const filePath = path.join(this.options.outputDirectory, variant.name, `${state.id}.png`);
    await this.page.emulateMedia({ colorScheme: variant.colorScheme });
    await this.page.evaluate(() => window.waitUntilStable());
    await this.page.screenshot({ path: filePath, animations: 'disabled' });
    console.log(filePath);
  }

  private async loadBundle(): Promise<void> {
    await this.page.goto(PHONE_URL);
    this.consoleErrors.length = 0;
    await this.page.addScriptTag({ url: this.bundleUrl });
    this.assertNoConsoleErrors();
  }

  private assertNoConsoleErrors(): void {
    if (this.consoleErrors.length > 0) {
      throw new Error(`Browser console errors:\n${this.consoleErrors.join('\n')}`);
    }
  }
}
