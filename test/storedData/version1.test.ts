import { FakeKeyValueStorage } from '../../dev/services/FakeKeyValueStorage';
import { listRecordedOffers, startHeadlessApp } from '../../dev/startHeadlessApp';
import { selectAccess } from '../../src/redux/selectors/statusSelectors';
import { createTestServices } from '../helpers/startTestApp';
// Drivers' phones hold data in this format, so the file must never be regenerated.
import storedValues from './version1.json';

jest.useFakeTimers();

function startWithStoredValues() {
  const storage = new FakeKeyValueStorage(new Map(Object.entries(storedValues)));
  return startHeadlessApp({ ...createTestServices(), storage });
}

test('opens the settings of format version 1', async () => {
  const { store } = await startWithStoredValues();

  expect(store.getState().settings).toMatchObject({
    language: 'ar',
    appBEnabled: true,
    onboardingCompleted: true,
  });
});

test('opens the rule of format version 1', async () => {
  const { store } = await startWithStoredValues();

  expect(store.getState().rule).toMatchObject({
    fareMode: 'range',
    minFare: 2.5,
    maxFare: 8,
    maxPickupMin: 5,
  });
});

test('opens the licence of format version 1', async () => {
  const { store } = await startWithStoredValues();

  expect(selectAccess(store.getState())).toMatchObject({
    state: 'active',
    expiresAt: '2027-02-08T09:00:00.000Z',
  });
});

test('opens the history of format version 1', async () => {
  expect(listRecordedOffers(await startWithStoredValues())).toMatchObject([
    { outcome: 'accepted', fare: 3.45, pickup: 'بوليفارد العبدلي' },
    { outcome: 'rejected', fare: 1.5, reason: 'fare_out_of_range' },
  ]);
});
