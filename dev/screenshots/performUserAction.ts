import type { Locator, Page } from '@playwright/test';
import type { UserAction } from './bridge';

/** Navigators keep inactive screens mounted, and hide them from accessibility. */
const ACTIVE_SELECTOR = ':visible:not([aria-hidden="true"] *)';

function locateTarget(page: Page, target: string, tagSelector = '*'): Locator {
  return page
    .getByTestId(target)
    .or(page.getByLabel(target, { exact: true }))
    .or(page.getByText(target, { exact: true }))
    .and(page.locator(tagSelector + ACTIVE_SELECTOR))
    .last();
}

export function performUserAction(page: Page, action: UserAction): Promise<void> {
  switch (action.type) {
    case 'press':
      return locateTarget(page, action.target).click();
    case 'typeText':
      return locateTarget(page, action.target, ':is(input, textarea)').fill(action.text);
    case 'pressKey':
      return page.keyboard.press(action.key);
    case 'scrollTo':
      return locateTarget(page, action.target).evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
    case 'waitFor':
      return locateTarget(page, action.target).waitFor();
  }
}
