import { createOfferScreen } from '../../../dev/screens/offerScreens';
import { listRecordedOffers, startHeadlessApp } from '../../../dev/startHeadlessApp';
import { createDriverServices, startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

test('applies a Pause from before the start ahead of the first snapshot', async () => {
  const services = await createDriverServices();
  services.accessibility.showScreen(createOfferScreen());
  services.notifications.pressAction('pause');

  const app = await startHeadlessApp(services);

  expect(listRecordedOffers(app)).toMatchObject([{ reason: 'paused' }]);
});

test('Resume sets running', async () => {
  const { store, services } = await startTestApp({ settings: { running: false } });

  services.notifications.pressAction('resume');

  expect(store.getState().settings.running).toBe(true);
});
