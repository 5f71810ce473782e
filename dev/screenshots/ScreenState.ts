import type { TFunction } from 'i18next';
import type { Language } from '../../src/domain/settings/Settings';
import type { AppStore } from '../../src/redux/AppStore';
import type { DriverProfile } from '../demo/installDriver';
import type { HistoryOptions } from '../demo/generateOffers';
import type { FakeServices } from '../services/createFakeServices';

/**
 * One picture of a screen, taken in both languages and both colour schemes.
 *
 * Each picture starts from a fresh install, with the in-memory server, on Tuesday 16 March 2027 at
 * 18:30 in Amman. The clock stands still until `services.clock.advanceTime` is called. The fields
 * apply in the order below. `arrange` and `act` run in the browser beside the app, so a state can
 * import anything from `src/` and `dev/`.
 *
 * @example
 * export const historyStates: ScreenState[] = [
 *   { history: { offerCount: 60, dayCount: 3 }, act: ({ press }) => press('tab-History') },
 *   {
 *     name: 'storage-warning',
 *     driver: { country: 'SA', settings: { running: false } },
 *     arrange: ({ services }) => (services.storage.shouldFailWrite = () => true),
 *     act: async ({ services, press, t }) => {
 *       services.accessibility.showScreen(createOfferScreen({ currency: 'SAR' }));
 *       await services.clock.advanceTime(3000);
 *       await press(t('history.title'));
 *     },
 *   },
 * ];
 *
 * // npm run screenshots -- history-storage-warning --variant ar-dark
 */
export interface ScreenState {
  /** In kebab case. The file is `<screen>-<name>.png`, or `<screen>.png` without a name. */
  name?: string;
  /** Replaces the window's height, to show a long screen whole. */
  windowHeight?: number;
  /** Passed to `installDriver`; `{}` is its default driver. Omit it for a fresh install. */
  driver?: DriverProfile;
  /** Installs the driver with generated offers up to now, addressed in the picture's language. */
  history?: Pick<HistoryOptions, 'offerCount' | 'dayCount' | 'seed'>;
  /** Changes the stand-ins before the app starts. A returned promise is awaited. */
  arrange?: (context: ArrangeContext) => unknown;
  /** Uses the running app. The picture is taken once the screen has stopped changing. */
  act?: (context: ActContext) => unknown;
}

export interface ArrangeContext {
  services: FakeServices;
  /** The phone's language in this picture. */
  language: Language;
  /** The clock's start, in milliseconds since the Unix epoch. */
  now: number;
}

/**
 * A `target` is a testID, or a whole accessibility label or text. An action waits for its target,
 * and takes the last visible match, which is the one in an open dialog or sheet.
 */
export interface ActContext extends ArrangeContext {
  store: AppStore;
  /** Translates into the picture's language. */
  t: TFunction;
  press: (target: string) => Promise<void>;
  /** Replaces the text of a field, which keeps the focus. */
  typeText: (target: string, text: string) => Promise<void>;
  /** `Enter` submits the focused field, and `Tab` leaves it. */
  pressKey: (key: 'Enter' | 'Tab') => Promise<void>;
  /** Scrolls `target` to the middle of its scroll view. */
  scrollTo: (target: string) => Promise<void>;
  waitFor: (target: string) => Promise<void>;
}
