import fc from 'fast-check';
import { listRecordedOffers } from '../../../dev/startHeadlessApp';
import { sendOffer } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';

jest.useFakeTimers();

describe.each([
  ['{"source":"A","windows":[{"text":"Rainbow Street', 'snapshot with length=48 is not valid JSON'],
  ['null', "snapshot.source is not 'A' or 'B'"],
  ['{"source":"A"}', 'snapshot.windows is not an array'],
  ['{"source":"A","windows":[{"children":[null]}]}', 'nodePath=0.0 is malformed'],
  ['{"source":"A","windows":[{"text":7}]}', 'nodePath=0 is malformed'],
])('the malformed snapshot %s', (json, expectedCause) => {
  test('is logged without screen text', async () => {
    const { services } = await startTestApp();

    services.accessibility.sendJson('A', json);

    expect(services.logger.warnings).toEqual([`Dropped snapshotId=1: ${expectedCause}`]);
  });

  test('does not affect the next offer', async () => {
    const app = await startTestApp();
    app.services.accessibility.sendJson('A', json);

    await sendOffer(app);

    expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }]);
  });
});

test.each([
  ['before the disclosure', { settings: { disclosureAccepted: false } }, []],
  ['in Saudi Arabia', { country: 'SA' }, ['A']],
  ['in Jordan', { country: 'JO' }, ['A', 'B']],
] as const)('limits the readable sources %s', async (_name, profile, expected) => {
  const { services } = await startTestApp(profile);

  expect(services.accessibility.allowedSources).toEqual(expected);
});

test('handles the next offer after a service throws', async () => {
  const app = await startTestApp();
  jest.spyOn(app.services.notifications, 'showRide').mockImplementationOnce(() => {
    throw new Error('Simulated native failure');
  });
  await sendOffer(app, { fare: 3 });

  await sendOffer(app, { fare: 4 });

  expect(listRecordedOffers(app)).toMatchObject([{ outcome: 'accepted' }, { outcome: 'accepted' }]);
});

test('taps an offer if and only if it meets the rule', async () => {
  const fare = fc.integer({ min: 20, max: 60 }).map(count => count / 20);
  const minutes = fc.integer({ min: 1, max: 6 });
  const offers = fc.record({ source: fc.constantFrom('A', 'B'), fare, pickupMin: minutes });
  const rules = fc.record({ minFare: fare, maxFare: fare, maxPickupMin: minutes });

  await fc.assert(
    fc.asyncProperty(offers, rules, async (offer, rule) => {
      const app = await startTestApp({ rule: { fareMode: 'range', ...rule } });

      await sendOffer(app, offer);

      const isMatch =
        offer.fare >= rule.minFare &&
        offer.fare <= rule.maxFare &&
        offer.pickupMin <= rule.maxPickupMin;
      expect(app.services.accessibility.taps).toHaveLength(Number(isMatch));
    }),
    { seed: 20270109, numRuns: 80 },
  );
});
