import { listRecordedOffers, startHeadlessApp } from '../../dev/startHeadlessApp';
import { createOffer } from '../../test/helpers/createOffer';
import { sendOffer } from '../../test/helpers/offerActions';
import { createDriverServices, restartApp, startTestApp } from '../../test/helpers/startTestApp';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { saveCapture } from './captureSlice';
import { clearHistory } from './historyThunks';

jest.useFakeTimers();

describe('pruneHistory', () => {
  const offers = [
    createOffer({ receivedAt: '2026-10-10T09:00:00.000Z', pickup: 'Expired 1' }),
    createOffer({ receivedAt: '2026-10-11T08:59:59.999Z', pickup: 'Expired 2' }),
    createOffer({ receivedAt: '2026-10-11T09:00:00.000Z', pickup: 'Exactly 90 days old' }),
  ];

  test('removes records older than 90 days at start', async () => {
    const app = await startTestApp({ offers });

    expect(listRecordedOffers(app)).toMatchObject([{ pickup: 'Exactly 90 days old' }]);
  });

  test('removes them from storage', async () => {
    const { services } = await startTestApp({ offers });

    expect([...services.storage.values.values()].join()).not.toContain('Expired');
  });

  test('runs again within an hour', async () => {
    const app = await startTestApp({ offers });

    await app.services.clock.advanceTime(HOUR_MS);

    expect(listRecordedOffers(app)).toEqual([]);
  });

  test("erases nothing when the phone's clock is a year ahead", async () => {
    const services = await createDriverServices({ offers: [createOffer()] });
    services.clock.shiftWallTime(365 * DAY_MS);

    const app = await startHeadlessApp(services);

    expect(listRecordedOffers(app)).toHaveLength(1);
  });
});

describe('clearHistory', () => {
  async function startWithAcceptedOffer() {
    const app = await startTestApp();
    await sendOffer(app, { pickup: 'Rainbow Street' });
    return app;
  }

  test('leaves no address in storage', async () => {
    const { store, services } = await startWithAcceptedOffer();

    await store.dispatch(clearHistory());

    expect([...services.storage.values.values()].join()).not.toMatch(/rainbow/i);
  });

  test('does not store a cleared address again with the next offer', async () => {
    const app = await startWithAcceptedOffer();
    await app.store.dispatch(clearHistory());

    await sendOffer(app, { fare: 5 });

    expect([...app.services.storage.values.values()].join()).not.toMatch(/rainbow/i);
  });

  test('cancels the ride notifications', async () => {
    const { store, services } = await startWithAcceptedOffer();

    await store.dispatch(clearHistory());

    expect(services.notifications.rides.size).toBe(0);
  });

  test('deletes the captures', async () => {
    const { store, services } = await startTestApp();
    await store.dispatch(saveCapture('A', '{}'));

    await store.dispatch(clearHistory());

    expect(services.captureStorage.captures).toEqual([]);
  });

  test('keeps only the offers that follow it', async () => {
    const app = await startWithAcceptedOffer();
    await app.store.dispatch(clearHistory());

    await sendOffer(app, { fare: 5 });

    expect(listRecordedOffers(await restartApp(app))).toMatchObject([{ fare: 5 }]);
  });

  test('rejects and still shows the records when storage refuses', async () => {
    const app = await startWithAcceptedOffer();
    app.services.storage.shouldFailWrite = () => true;

    await expect(app.store.dispatch(clearHistory())).rejects.toThrow('Simulated write failure');

    expect(listRecordedOffers(app)).toHaveLength(1);
  });
});
