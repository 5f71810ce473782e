import { screen } from '@testing-library/react-native';
import { actAndFlush, pressControl, renderDriverApp } from '../../test/helpers/renderApp';

test.each([
  ['Pause', true, 'Paused — 0 accepted today'],
  ['Resume', false, 'Running — 0 accepted today'],
])('%s takes effect on one press', async (label, running, expectedNotificationTitle) => {
  const { services } = await renderDriverApp({ settings: { running } });

  await pressControl('button', label);

  expect(services.notifications.status?.title).toBe(expectedNotificationTitle);
});

test('gives haptic feedback', async () => {
  const { services } = await renderDriverApp();

  await pressControl('button', 'Pause');

  expect(services.device.hapticEffects).toEqual(['selection']);
});

test('shows a pause that came from the notification', async () => {
  const { services } = await renderDriverApp();

  await actAndFlush(() => services.notifications.pressAction('pause'));

  expect(screen.getByRole('button', { name: 'Resume' })).toHaveAccessibilityValue({
    text: 'Paused',
  });
});
