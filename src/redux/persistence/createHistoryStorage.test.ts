import { generateOffers } from '../../../dev/demo/generateOffers';
import { FakeKeyValueStorage } from '../../../dev/services/FakeKeyValueStorage';
import { FakeLogger } from '../../../dev/services/FakeLogger';
import { flushPromises } from '../../../dev/services/flushPromises';
import {
  listRecordedOffers,
  startHeadlessApp,
  type HeadlessApp,
} from '../../../dev/startHeadlessApp';
import { createOffer } from '../../../test/helpers/createOffer';
import { sendOffer } from '../../../test/helpers/offerActions';
import {
  createDriverServices,
  restartApp,
  START_TIME,
  startTestApp,
} from '../../../test/helpers/startTestApp';
import { retryStorage } from '../storageSlice';
import { createHistoryStorage, type StorageFormat } from './createHistoryStorage';

jest.useFakeTimers();

const FIRST_PAGE_KEY = 'persist:history:2027-01-08T08:00:00.000Z_first';
const TWO_PAGES = [
  createOffer({ id: 'first', receivedAt: '2027-01-08T08:00:00.000Z', fare: 1 }),
  createOffer({ id: 'second', receivedAt: '2027-01-09T08:00:00.000Z', fare: 2 }),
];

function listFares(app: HeadlessApp) {
  return listRecordedOffers(app).map(offer => offer.fare);
}

test('keeps 27,000 offers across a restart', async () => {
  const offers = generateOffers({
    offerCount: 27_000,
    dayCount: 89,
    endTime: START_TIME,
    language: 'ar',
  });
  const app = await startTestApp({ offers });

  const restartedApp = await restartApp(app);

  expect(listRecordedOffers(restartedApp)).toEqual(offers);
});

test('writes only the page of a new offer', async () => {
  const app = await startTestApp({ offers: TWO_PAGES });
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await sendOffer(app, { fare: 1 });

  const pageKeys = setItem.mock.calls.map(([key]) => key).filter(key => key.includes('history'));
  expect(pageKeys).toEqual(['persist:history:2027-01-09T08:00:00.000Z_second']);
});

describe.each([
  ['truncated JSON', '{"offers":['],
  ['a malformed offer', '{"_persist":{"version":1},"offers":[null]}'],
  ['a value over 2 MB', `{"offers":[],"padding":"${'x'.repeat(2_200_000)}"}`],
])('a page with %s', (_name, value) => {
  async function startWithCorruptPage() {
    const services = await createDriverServices({ offers: TWO_PAGES });
    services.storage.values.set(FIRST_PAGE_KEY, value);
    return startHeadlessApp(services);
  }

  test('is counted as unreadable', async () => {
    const app = await startWithCorruptPage();

    expect(app.store.getState().history.unreadablePageCount).toBe(1);
  });

  test('does not affect the other pages', async () => {
    expect(listFares(await startWithCorruptPage())).toEqual([2]);
  });
});

describe('after a failed read of every page', () => {
  async function startWithUnreadablePages() {
    const services = await createDriverServices({ offers: TWO_PAGES });
    services.storage.shouldFailRead = key => key.includes('history');
    return startHeadlessApp(services);
  }

  test('a new offer overwrites no page', async () => {
    const app = await startWithUnreadablePages();

    await sendOffer(app, { fare: 3 });

    expect(listFares(await restartApp(app))).toEqual([1, 2, 3]);
  });

  test('a retry loads the pages', async () => {
    const app = await startWithUnreadablePages();
    app.services.storage.shouldFailRead = () => false;

    await app.store.dispatch(retryStorage());

    expect(listFares(app)).toEqual([1, 2]);
  });
});

describe('an offer that arrives while history is loading', () => {
  async function sendOfferWhileLoading() {
    const services = await createDriverServices({ offers: TWO_PAGES });
    const resumeReads = services.storage.suspendReads(key => key.includes('history'));
    const app = await startHeadlessApp(services);
    await sendOffer(app, { fare: 3 });
    return { app, resumeReads };
  }

  test('is tapped', async () => {
    const { app } = await sendOfferWhileLoading();

    expect(app.services.accessibility.taps).toHaveLength(1);
  });

  test('joins the stored offers when they load', async () => {
    const { app, resumeReads } = await sendOfferWhileLoading();

    resumeReads();
    await flushPromises();

    expect(listFares(app)).toEqual([1, 2, 3]);
  });

  test('survives a process kill before they load', async () => {
    const { app } = await sendOfferWhileLoading();

    expect(listFares(await restartApp(app))).toEqual([1, 2, 3]);
  });
});

test('migrates a page that an earlier format version wrote', async () => {
  const storage = new FakeKeyValueStorage();
  const createStorage = (format: StorageFormat) =>
    createHistoryStorage(storage, format, new FakeLogger());
  const history = { pages: [{ key: 'page', offers: [] }], unreadablePageCount: 0 };
  await createStorage({ version: 1, migrations: {} }).setItem('history', history);

  const { pages } = await createStorage({
    version: 2,
    migrations: { 2: page => page && { ...page, offers: TWO_PAGES } },
  }).getItem();

  expect(pages).toEqual([{ key: 'page', offers: TWO_PAGES }]);
});
