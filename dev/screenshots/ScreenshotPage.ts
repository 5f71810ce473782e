import path from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { collectConsoleProblems } from '../preview/collectConsoleProblems';
import { getBundleUrl, PREVIEW_URL } from '../preview/previewAddress';
import type { StateSummary, UserAction } from './bridge';
import type { Options, Variant } from './parseOptions';
import { performUserAction } from './performUserAction';

const PHONE_URL = `${PREVIEW_URL}/phone.html`;
const ACTION_TIMEOUT_MS = 20_000;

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
    await page.exposeFunction('performUserAction', (action: UserAction) =>
      performUserAction(page, action),
    );
    return new ScreenshotPage(page, bundleUrl, options);
  }

  async listStates(): Promise<StateSummary[]> {
    await this.loadBundle();
    return this.page.evaluate(() => window.listStates());
  }

  /** A state that fails is also saved, to show how far it got. */
  async saveScreenshot(state: StateSummary, variant: Variant): Promise<void> {
    const { viewport, outputDirectory } = this.options;
    await this.page.setViewportSize({ ...viewport, height: state.windowHeight ?? viewport.height });
    await this.page.emulateMedia({ colorScheme: variant.colorScheme });
    await this.loadBundle();
    try {
      await this.page.evaluate(([stateId, language]) => window.showState(stateId, language), [
        state.id,
        variant.language,
      ] as const);
    } finally {
      await this.page.screenshot({
        path: path.join(outputDirectory, variant.name, `${state.id}.png`),
      });
      this.assertNoConsoleErrors();
    }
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
