import { screen } from '@testing-library/react-native';
import { createOffer } from '../../../test/helpers/createOffer';
import { actAndFlush, pressControl, renderDriverApp } from '../../../test/helpers/renderApp';

test("says when each app's last offer was read", async () => {
  await renderDriverApp({ offers: [createOffer({ receivedAt: '2027-01-09T08:58:00.000Z' })] });

  expect(screen.getByLabelText('Driver App A')).toHaveTextContent(/Last offer read 2 min ago/);
  expect(screen.getByLabelText('Driver App B')).toHaveTextContent(/No offer read yet/);
});

test('names an app by its installed label', async () => {
  const { services } = await renderDriverApp();
  services.accessibility.installedApps = [{ source: 'A', label: 'City Driver' }];

  await actAndFlush(() => services.device.enterForeground());

  expect(screen.getByRole('switch', { name: 'City Driver' })).toBeChecked();
});

test('marks an app that is not installed', async () => {
  const { services } = await renderDriverApp();
  services.accessibility.installedApps = [{ source: 'A', label: '' }];

  await actAndFlush(() => services.device.enterForeground());

  expect(screen.getByLabelText('Driver App B')).toHaveTextContent(/Not installed on this phone/);
});

test('switches an app off', async () => {
  const { store } = await renderDriverApp();

  await pressControl('switch', 'Driver App A');

  expect(store.getState().settings).toMatchObject({ appAEnabled: false, appBEnabled: true });
});

test.each([
  ['Yes, pause', { appBEnabled: true, pauseAfterAccept: true }],
  ['No, thanks', { appBEnabled: true, pauseAfterAccept: false }],
  ['Close', { appBEnabled: false, pauseAfterAccept: false }],
])('applies the answer "%s" to the question about a second app', async (answer, expected) => {
  const { store } = await renderDriverApp({ settings: { appBEnabled: false } });
  await pressControl('switch', 'Driver App B');

  await pressControl('button', answer);

  expect(store.getState().settings).toMatchObject(expected);
});

test.each([{ appAEnabled: false }, { pauseAfterAccept: true }])(
  'switches an app on without a question when settings are %j',
  async settings => {
    await renderDriverApp({ settings: { appBEnabled: false, ...settings } });

    await pressControl('switch', 'Driver App B');

    expect(screen.getByRole('switch', { name: 'Driver App B' })).toBeChecked();
  },
);
