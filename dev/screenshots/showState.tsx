import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import type { Language } from '../../src/domain/settings/Settings';
import { getTranslator } from '../../src/i18n/i18n';
import { generateOffers } from '../demo/generateOffers';
import { installDriver } from '../demo/installDriver';
import { mountApp } from '../preview/mountApp';
import { createFakeServices } from '../services/createFakeServices';
import { FakeClock } from '../services/FakeClock';
import { startHeadlessApp } from '../startHeadlessApp';
import type { UserAction } from './bridge';
import type { ArrangeContext, ScreenState } from './ScreenState';
import { waitUntilStable } from './waitUntilStable';

const START_TIME = Date.parse('2027-03-16T18:30:00+03:00');

async function arrangePhone(state: ScreenState, context: ArrangeContext): Promise<void> {
  const { driver, history } = state;
  const { services, language, now } = context;
  if (history) {
    const offers = generateOffers({ ...history, endTime: now, country: driver?.country, language });
    await installDriver(services, { ...driver, offers });
  } else if (driver) {
    await installDriver(services, driver);
  }
  await state.arrange?.(context);
}

async function performAction(action: UserAction): Promise<void> {
  await window.performUserAction(action);
  await waitUntilStable();
}

/** Starts the app in this page and brings it into `state`. */
export async function showState(state: ScreenState, language: Language): Promise<void> {
  const services = createFakeServices(new FakeClock(START_TIME));
  services.device.language = language;
  const context = { services, language, now: START_TIME };
  await Promise.all([...document.fonts].map(font => font.load()));
  await arrangePhone(state, context);

  const { store } = await startHeadlessApp(services);
  AppRegistry.registerComponent(appName, () => () => <App store={store} services={services} />);
  mountApp();
  if (!state.act) return;

  await waitUntilStable();
  await state.act({
    ...context,
    store,
    t: getTranslator(language),
    press: target => performAction({ type: 'press', target }),
    typeText: (target, text) => performAction({ type: 'typeText', target, text }),
    pressKey: key => performAction({ type: 'pressKey', key }),
    scrollTo: target => performAction({ type: 'scrollTo', target }),
    waitFor: target => performAction({ type: 'waitFor', target }),
  });
}
