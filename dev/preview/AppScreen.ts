import type { FrameLocator, Locator, Page } from '@playwright/test';

/** Navigators keep inactive screens mounted, and hide them from accessibility. */
const ACTIVE_SELECTOR = ':visible:not([aria-hidden="true"] *)';

/** Finds and uses what the app shows. A `target` is a testID, or a whole label or text. */
export class AppScreen {
  constructor(readonly frame: Page | FrameLocator) {}

  /** Every match on the screen that is in front. */
  locate(target: string | RegExp): Locator {
    return this.frame
      .getByTestId(target)
      .or(this.frame.getByLabel(target, { exact: true }))
      .or(this.frame.getByText(target, { exact: true }))
      .and(this.frame.locator(ACTIVE_SELECTOR));
  }

  /** Presses the last match, which is the one in an open dialog or sheet. */
  press(target: string | RegExp): Promise<void> {
    return this.locate(target).last().click();
  }

  typeText(target: string | RegExp, text: string): Promise<void> {
    return this.locate(target).and(this.frame.locator('input, textarea')).last().fill(text);
  }
}
