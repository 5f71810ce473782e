import type { Language } from '../../src/domain/settings/Settings';

export type UserAction =
  | { type: 'press' | 'scrollTo' | 'waitFor'; target: string }
  | { type: 'typeText'; target: string; text: string }
  | { type: 'pressKey'; key: string };

export interface StateSummary {
  /** `<screen>[-<state>]` */
  id: string;
  screen: string;
  windowHeight?: number;
}

/** The calls between the screenshot command, in Node, and its bundle, in the browser. */
declare global {
  interface Window {
    listStates: () => StateSummary[];
    showState: (stateId: string, language: Language) => Promise<void>;
    waitUntilStable: () => Promise<void>;
    performUserAction: (action: UserAction) => Promise<void>;
  }
}
