import { screen } from '@testing-library/react-native';
import { createOffer } from '../../test/helpers/createOffer';
import {
  actAndFlush,
  pressControl,
  renderApp,
  renderDriverApp,
} from '../../test/helpers/renderApp';
import { startTestApp } from '../../test/helpers/startTestApp';

test('opens the offer whose notification launched the UI', async () => {
  const app = await startTestApp({ offers: [createOffer({ id: 'ride' })] });
  app.services.notifications.openNotification({ screen: 'offer', offerId: 'ride' });

  await renderApp(app);

  expect(screen.getByText('Tapped in 24 ms')).toBeOnTheScreen();
});

test.each([
  ['home', 'Accepted fares today'],
  ['access', 'I have a key'],
  ['capture', 'No captures yet'],
] as const)('opens the target %s', async (target, expectedText) => {
  const { services } = await renderDriverApp();
  await pressControl('tab', 'Rules');

  await actAndFlush(() => services.notifications.openNotification({ screen: target }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not skip an unfinished onboarding', async () => {
  const { services } = await renderDriverApp({
    settings: { onboardingCompleted: false },
    licence: null,
  });

  await actAndFlush(() => services.notifications.openNotification({ screen: 'home' }));

  expect(screen.getByText('I have a key')).toBeOnTheScreen();
});
