import { installDriver } from '../../demo/installDriver';
import { createFakeServices } from '../../services/createFakeServices';
import { listRecordedOffers, startHeadlessApp } from '../../startHeadlessApp';
import { FakeDriverApp } from './FakeDriverApp';

const MATCHING_OFFER = {
  currency: 'JOD',
  fare: 3.5,
  pickupMin: 4,
  distanceKm: 1.6,
  pickup: 'Rainbow Street',
  destination: '7th Circle',
} as const;

async function startWithDriverApp(source: 'A' | 'B' = 'A') {
  const services = createFakeServices();
  await installDriver(services);
  const driverApp = new FakeDriverApp(source, services);
  return { services, driverApp, app: await startHeadlessApp(services) };
}

test.each([
  ['A', 'assign', 'assigned', 'accepted'],
  ['B', 'assign', 'assigned', 'accepted'],
  ['A', 'unavailable', 'unavailable', 'failed'],
  ['A', 'ignore', 'tapped', 'failed'],
] as const)(
  'in app %s, tapResponse=%s leaves the card %s and the offer %s',
  async (source, tapResponse, cardState, outcome) => {
    const { services, driverApp, app } = await startWithDriverApp(source);
    driverApp.tapResponse = tapResponse;

    driverApp.showOffer(MATCHING_OFFER);
    await services.clock.advanceTime(4000);

    expect(driverApp.card?.state).toBe(cardState);
    expect(listRecordedOffers(app)).toMatchObject([{ source, outcome }]);
  },
);

test('an offer that is not tapped expires after 15 seconds', async () => {
  const { services, driverApp } = await startWithDriverApp();

  driverApp.showOffer({ ...MATCHING_OFFER, fare: 1 });
  await services.clock.advanceTime(15_000);

  expect(driverApp.card?.state).toBe('expired');
});

test('no offer reaches the app while the accessibility service is off', async () => {
  const { services, driverApp, app } = await startWithDriverApp();
  services.accessibility.setState('off');

  driverApp.showOffer(MATCHING_OFFER);
  await services.clock.advanceTime(4000);

  expect(listRecordedOffers(app)).toEqual([]);
});
