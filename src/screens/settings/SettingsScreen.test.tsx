import { screen } from '@testing-library/react-native';
import type { LicenceProfile } from '../../../dev/demo/installDriver';
import { listRecordedOffers } from '../../../dev/startHeadlessApp';
import { createCapture } from '../../../test/helpers/createCapture';
import { createOffer } from '../../../test/helpers/createOffer';
import { sendOffer } from '../../../test/helpers/offerActions';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openSettings } from '../../../test/helpers/setupActions';
import { HOUR_MS } from '../../domain/time';

async function selectOption(rowName: RegExp, optionName: string | RegExp) {
  await pressControl('button', rowName);
  await pressControl('radio', optionName);
}

async function clearHistory() {
  await pressControl('button', /^Clear history/);
  await pressControl('button', 'Clear');
}

describe('country', () => {
  test('warns that the currency and the fare rule are reset', async () => {
    await openSettings();

    await selectOption(/^Country/, /^Saudi Arabia/);

    expect(screen.getByText(/becomes Saudi riyals.*fare rule is reset/)).toBeOnTheScreen();
  });

  test('resets the currency, App B and the fare after confirmation', async () => {
    const { store } = await openSettings();
    await selectOption(/^Country/, /^Saudi Arabia/);

    await pressControl('button', 'Switch');

    expect(store.getState()).toMatchObject({
      settings: { country: 'SA', currency: 'SAR', appBEnabled: false },
      rule: { minFare: null },
    });
  });

  test('leads to Rules after confirmation', async () => {
    await openSettings({ country: 'SA' });
    await selectOption(/^Country/, /^Jordan/);

    await pressControl('button', 'Switch');

    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
  });

  test('changes nothing after Cancel', async () => {
    const { store } = await openSettings();
    await selectOption(/^Country/, /^Saudi Arabia/);

    await pressControl('button', 'Cancel');

    expect(store.getState()).toMatchObject({ settings: { country: 'JO' }, rule: { minFare: 2 } });
  });

  test('asks nothing when the current country is selected again', async () => {
    await openSettings();

    await selectOption(/^Country/, /^Jordan/);

    expect(screen.queryByText('Switch to Jordan?')).toBeNull();
  });
});

describe('clear history', () => {
  test('keeps the records after Cancel', async () => {
    const app = await openSettings({ offers: [createOffer()] });
    await pressControl('button', 'Clear history');

    await pressControl('button', 'Cancel');

    expect(listRecordedOffers(app)).toHaveLength(1);
  });

  test('also deletes the captures', async () => {
    const { services } = await openSettings();
    services.captureStorage.captures = [createCapture()];

    await clearHistory();

    expect(services.captureStorage.captures).toEqual([]);
  });

  test('also removes the ride notifications', async () => {
    const app = await openSettings();
    await actAndFlush(() => sendOffer(app));
    expect(app.services.notifications.rides.size).toBe(1);

    await clearHistory();

    expect(app.services.notifications.rides.size).toBe(0);
  });

  test('confirms a success', async () => {
    await openSettings({ offers: [createOffer()] });

    await clearHistory();

    expect(screen.getByText('History cleared')).toBeOnTheScreen();
  });

  test('says that data remains when storage refuses', async () => {
    const app = await openSettings({ offers: [createOffer()] });
    app.services.storage.shouldFailWrite = () => true;

    await clearHistory();

    expect(screen.getByText(/^Some data is still on this phone/)).toBeOnTheScreen();
    expect(listRecordedOffers(app)).toHaveLength(1);
  });
});

test('switches the interface to Arabic at once', async () => {
  await openSettings();

  await selectOption(/^Language/, 'العربية');

  expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
});

test('can follow the language of the phone again', async () => {
  const { store } = await openSettings({ settings: { language: 'en' } });

  await selectOption(/^Language/, 'System');

  expect(store.getState().settings.language).toBeNull();
});

test('saves the appearance', async () => {
  const { store } = await openSettings();

  await selectOption(/^Appearance/, 'Dark');

  expect(store.getState().settings.appearance).toBe('dark');
});

test('counts the stored captures', async () => {
  await openSettings(
    {},
    ({ captureStorage }) => (captureStorage.captures = [createCapture(), createCapture()]),
  );

  expect(screen.getByRole('button', { name: /^Captures/ })).toHaveTextContent(/Captures2/);
});

test.each<[LicenceProfile | null, string]>([
  [{}, 'Until 8 Feb 2027'],
  [null, 'No access yet'],
  [{ remainingMs: -HOUR_MS }, 'Extra time'],
  [{ state: 'expired' }, 'Ended'],
  [{ state: 'revoked' }, 'Stopped'],
])('shows licence=%j as "%s"', async (licence, expectedText) => {
  await openSettings({ licence }, ({ network }) => (network.isOnline = false));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await openSettings({}, ({ device }) => (device.appVersion = '2.4.1'));

  expect(screen.getByText('Laqta version 2.4.1')).toBeOnTheScreen();
});
