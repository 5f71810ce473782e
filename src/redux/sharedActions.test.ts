import { startTestApp } from '../../test/helpers/startTestApp';
import { updateSettings } from './settingsSlice';
import { changeCountry } from './sharedActions';

jest.useFakeTimers();

test('changing to Saudi Arabia sets riyals and switches App B off', async () => {
  const { store } = await startTestApp();

  store.dispatch(changeCountry('SA'));

  expect(store.getState().settings).toMatchObject({ currency: 'SAR', appBEnabled: false });
});

test('changing the country resets the fare rule but not the pickup limit', async () => {
  const { store } = await startTestApp({ rule: { fareMode: 'range', minFare: 2, maxFare: 8 } });

  store.dispatch(changeCountry('SA'));

  expect(store.getState().rule).toMatchObject({
    fareMode: 'min',
    minFare: null,
    maxFare: null,
    maxPickupMin: 5,
  });
});

test('App B cannot be switched on in Saudi Arabia', async () => {
  const { store } = await startTestApp({ country: 'SA' });

  store.dispatch(updateSettings({ appBEnabled: true }));

  expect(store.getState().settings.appBEnabled).toBe(false);
});
