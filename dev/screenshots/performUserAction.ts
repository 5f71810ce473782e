import type { Page } from '@playwright/test';
import { AppScreen } from '../preview/AppScreen';
import type { UserAction } from './bridge';

export function performUserAction(page: Page, action: UserAction): Promise<void> {
  const screen = new AppScreen(page);
  switch (action.type) {
    case 'press':
      return screen.press(action.target);
    case 'typeText':
      return screen.typeText(action.target, action.text);
    case 'pressKey':
      return page.keyboard.press(action.key);
    case 'scrollTo':
      return screen
        .locate(action.target)
        .last()
        .evaluate(element => element.scrollIntoView({ block: 'center' }));
    case 'waitFor':
      return screen.locate(action.target).last().waitFor();
  }
}
