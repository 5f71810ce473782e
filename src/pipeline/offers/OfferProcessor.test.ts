import {
  createIdleScreen,
  createOfferScreen,
  createUnavailableScreen,
} from '../../../dev/screens/offerScreens';
import { listRecordedOffers } from '../../../dev/startHeadlessApp';
import { sendOffer, showScreen } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';
import { DAY_MS } from '../../domain/time';
import { saveRule } from '../../redux/ruleSlice';
import { updateSettings } from '../../redux/settingsSlice';
import { changeCountry } from '../../redux/sharedActions';

jest.useFakeTimers();

const ANY_FARE = { fareMode: 'any', minFare: null, maxFare: null, maxPickupMin: null } as const;

describe('tap', () => {
  test('happens synchronously, before any store update', async () => {
    const { store, services } = await startTestApp();
    const events: string[] = [];
    store.subscribe(() => events.push('store update'));
    services.accessibility.tapEvents.addListener(() => events.push('tap'));

    services.accessibility.showScreen(createOfferScreen());

    expect(events[0]).toBe('tap');
  });

  test('keeps the native latency in the record', async () => {
    const app = await startTestApp();
    app.services.accessibility.tapResult = { status: 'delivered', latencyMs: 37 };

    await sendOffer(app);

    expect(listRecordedOffers(app)).toMatchObject([{ tapLatencyMs: 37 }]);
  });

  test('fails when the click is refused, although the offer leaves', async () => {
    const app = await startTestApp();
    app.services.accessibility.tapResult = { status: 'refused', latencyMs: 0 };

    await sendOffer(app);

    expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'failed', reason: 'tap_failed' }]);
  });

  test('does not happen when the licence ended during deep sleep', async () => {
    const app = await startTestApp({ licence: { remainingMs: DAY_MS } });
    app.services.clock.simulateDeepSleep(3 * DAY_MS);

    await sendOffer(app);

    expect(listRecordedOffers(app)).toMatchObject([{ reason: 'no_licence' }]);
  });
});

describe('after a stale tap', () => {
  async function startWithStaleTap() {
    const app = await startTestApp();
    app.services.accessibility.tapResult = { status: 'stale', latencyMs: 0 };
    app.services.accessibility.showScreen(createOfferScreen());
    app.services.accessibility.tapResult = { status: 'delivered', latencyMs: 24 };
    return app;
  }

  test('taps the next snapshot if it still matches', async () => {
    const app = await startWithStaleTap();

    await sendOffer(app);

    expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }]);
  });

  test('rejects the same record if its fare has dropped', async () => {
    const app = await startWithStaleTap();

    await sendOffer(app, { fare: 1 });

    expect(listRecordedOffers(app)).toMatchObject([{ fare: 1, reason: 'fare_below_min' }]);
  });

  test('does not count the disappearance as an acceptance', async () => {
    const app = await startWithStaleTap();

    await showScreen(app, createIdleScreen(), 5000);

    expect(listRecordedOffers(app)).toMatchObject([{ reason: 'tap_failed', tapLatencyMs: null }]);
  });
});

describe('a visible rejected offer', () => {
  test.each(['running', 'appAEnabled'])('is tapped when %s becomes true', async setting => {
    const app = await startTestApp({ settings: { [setting]: false } });
    await showScreen(app, createOfferScreen(), 1000);

    app.store.dispatch(updateSettings({ [setting]: true }));

    expect(app.services.accessibility.taps).toHaveLength(1);
  });

  test('is tapped when its pickup time drops to the limit', async () => {
    const app = await startTestApp();
    await showScreen(app, createOfferScreen({ pickupMin: 6 }), 1000);

    await sendOffer(app, { pickupMin: 5 });

    expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted', pickupMin: 5 }]);
  });

  test('is not tapped after a rule change and a repaint', async () => {
    const app = await startTestApp();
    await showScreen(app, createOfferScreen({ fare: 1 }), 1000);
    app.store.dispatch(saveRule(ANY_FARE));

    await showScreen(app, createOfferScreen({ fare: 1 }), 90_000);

    expect(app.services.accessibility.taps).toEqual([]);
  });

  test('is not tapped in the old currency after a country change', async () => {
    const app = await startTestApp({ settings: { running: false } });
    await showScreen(app, createOfferScreen(), 1000);
    app.store.dispatch(changeCountry('SA'));
    app.store.dispatch(saveRule(ANY_FARE));

    app.store.dispatch(updateSettings({ running: true }));

    expect(app.services.accessibility.taps).toEqual([]);
  });

  test('keeps its rule violation as the reason after a Pause', async () => {
    const app = await startTestApp();
    await showScreen(app, createOfferScreen({ fare: 1 }), 1000);

    app.store.dispatch(updateSettings({ running: false }));

    expect(listRecordedOffers(app)).toMatchObject([{ reason: 'fare_below_min' }]);
  });
});

describe('a match in the other app during a pending tap', () => {
  async function startWithTwoMatches() {
    const app = await startTestApp();
    await showScreen(app, createOfferScreen({ source: 'A' }), 100);
    await showScreen(app, createOfferScreen({ source: 'B' }), 100);
    return app;
  }

  test('is recorded as paused', async () => {
    const app = await startWithTwoMatches();

    expect(listRecordedOffers(app)[1]).toMatchObject({ source: 'B', reason: 'paused' });
  });

  test('is recorded as paused although it was too far before', async () => {
    const app = await startTestApp();
    await showScreen(app, createOfferScreen({ source: 'B', pickupMin: 6 }), 100);
    await showScreen(app, createOfferScreen({ source: 'A' }), 100);

    await showScreen(app, createOfferScreen({ source: 'B', pickupMin: 4 }));

    expect(listRecordedOffers(app)[0]).toMatchObject({ reason: 'paused', pickupMin: 4 });
  });

  test('is tapped when the first tap is lost', async () => {
    const app = await startWithTwoMatches();

    await showScreen(app, createUnavailableScreen('A'));

    expect(app.services.accessibility.taps).toMatchObject([{ source: 'A' }, { source: 'B' }]);
  });
});

describe('polling', () => {
  test('is on while a rejected offer is visible', async () => {
    const app = await startTestApp();

    await showScreen(app, createOfferScreen({ fare: 1 }), 5000);

    expect(app.services.accessibility.isPolling).toBe(true);
  });

  test('is off after the confirmation', async () => {
    const app = await startTestApp();

    await sendOffer(app);

    expect(app.services.accessibility.isPolling).toBe(false);
  });
});
