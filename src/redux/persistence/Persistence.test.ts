import { createRestartedServices } from '../../../dev/services/createRestartedServices';
import { flushPromises } from '../../../dev/services/flushPromises';
import { listRecordedOffers, startHeadlessApp } from '../../../dev/startHeadlessApp';
import { sendOffer } from '../../../test/helpers/offerActions';
import { createDriverServices, restartApp, startTestApp } from '../../../test/helpers/startTestApp';
import { MINUTE_MS } from '../../domain/time';
import { selectLaunchState, selectStatus } from '../selectors/statusSelectors';
import { updateSettings } from '../settingsSlice';
import { changeCountry, updateTime } from '../sharedActions';
import { retryStorage } from '../storageSlice';

jest.useFakeTimers();

async function startWithFailedRead(failingKey: string) {
  const services = await createDriverServices();
  services.storage.shouldFailRead = key => key === failingKey;
  return startHeadlessApp(services);
}

async function startWithFailingWrites() {
  const app = await startTestApp();
  app.services.storage.shouldFailWrite = () => true;
  return app;
}

test('stores a change before the dispatch returns', async () => {
  const app = await startTestApp();

  app.store.dispatch(updateSettings({ running: false }));

  expect((await restartApp(app)).store.getState().settings.running).toBe(false);
});

test('waits for a slow read instead of using defaults', async () => {
  const services = createRestartedServices(await createDriverServices({ rule: { minFare: 7 } }));
  const resumeReads = services.storage.suspendReads(() => true);
  const { store } = await startHeadlessApp(services);
  jest.advanceTimersByTime(MINUTE_MS);

  resumeReads();
  await flushPromises();

  expect(store.getState().rule.minFare).toBe(7);
});

describe.each(['persist:settings', 'persist:rule', 'persist:licence'])(
  'a failed read of %s',
  key => {
    test('stops the launch', async () => {
      const { store } = await startWithFailedRead(key);

      expect(selectLaunchState(store.getState())).toBe('failed');
    });

    test('leaves the stored value unchanged', async () => {
      const expected = (await createDriverServices()).storage.values.get(key);
      const { store, services } = await startWithFailedRead(key);

      store.dispatch(changeCountry('SA'));
      store.dispatch(updateTime(services.clock.readTime()));

      expect(services.storage.values.get(key)).toBe(expected);
    });

    test('recovers on a retry', async () => {
      const { store, services } = await startWithFailedRead(key);
      services.storage.shouldFailRead = () => false;

      await store.dispatch(retryStorage());
      await flushPromises();

      expect(selectStatus(store.getState())).toBe('running');
    });
  },
);

test('retries a failed read while no UI is open', async () => {
  const { store, services } = await startWithFailedRead('persist:rule');
  services.storage.shouldFailRead = () => false;

  await services.clock.advanceTime(MINUTE_MS);

  expect(selectStatus(store.getState())).toBe('running');
});

test('treats a corrupt value as a failed read', async () => {
  const services = await createDriverServices();
  services.storage.values.set('persist:rule', '{"minFare":');

  const { store } = await startHeadlessApp(services);

  expect(selectLaunchState(store.getState())).toBe('failed');
});

test('launches although the list of recent offers is unreadable', async () => {
  const { store } = await startWithFailedRead('persist:pipeline');

  expect(selectStatus(store.getState())).toBe('running');
});

describe('while writes fail', () => {
  test('keeps tapping', async () => {
    const app = await startWithFailingWrites();
    await sendOffer(app, { fare: 3 });

    await sendOffer(app, { fare: 4 });

    expect(app.services.accessibility.taps).toHaveLength(2);
  });

  test('reports the failure', async () => {
    const app = await startWithFailingWrites();

    await sendOffer(app);

    expect(app.store.getState().storage.hasFailedWrite).toBe(true);
  });
});

describe('within a minute after writes recover', () => {
  async function recoverFromFailedWrite() {
    const app = await startWithFailingWrites();
    await sendOffer(app);
    app.services.storage.shouldFailWrite = () => false;
    await app.services.clock.advanceTime(MINUTE_MS);
    return app;
  }

  test('stores the unsaved record', async () => {
    const app = await recoverFromFailedWrite();

    expect(listRecordedOffers(await restartApp(app))).toMatchObject([{ outcome: 'accepted' }]);
  });

  test('stops reporting the failure', async () => {
    const app = await recoverFromFailedWrite();

    expect(app.store.getState().storage.hasFailedWrite).toBe(false);
  });
});
