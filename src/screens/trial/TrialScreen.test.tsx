import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { openTrial, submitPhoneNumber } from '../../../test/helpers/accessActions';
import { countRequests, readAccess } from '../../../test/helpers/licenceActions';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';

const TYPED_NUMBER = '079 000 0001';

test('a number in Arabic digits starts the free day, and its end is shown', async () => {
  await openTrial();

  await submitPhoneNumber('٠٧٩ ٠٠٠ ٠٠٠١');

  expect(screen.getByText('Your free day has started')).toBeOnTheScreen();
  expect(screen.getByText('10 Jan 2027, 12:00')).toBeOnTheScreen();
});

test("the keyboard's Done key submits a Saudi number in Jordan", async () => {
  const app = await openTrial({ country: 'JO' });
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0500000001');

  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');
  await actAndFlush();

  expect(readAccess(app)).toMatchObject({ kind: 'trial', state: 'active' });
});

test.each([
  [null, 'Set your fare', 'Rules'],
  [2, 'Go to Home', 'Home'],
])('with minFare %s, "%s" finishes onboarding on %s', async (minFare, buttonName, tabName) => {
  const { store } = await openTrial({
    settings: { onboardingCompleted: false },
    rule: { minFare },
  });
  await submitPhoneNumber(TYPED_NUMBER);

  await pressControl('button', buttonName);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  expect(store.getState().settings.onboardingCompleted).toBe(true);
});

test.each([
  ['normal', 'success'],
  ['refuse', 'error'],
] as const)('server mode %s gives one %s haptic', async (mode, effect) => {
  const { services } = await openTrial({ settings: { onboardingCompleted: false } });
  services.server.mode = mode;

  await submitPhoneNumber(TYPED_NUMBER);

  expect(services.device.hapticEffects).toEqual([effect]);
});

test.each([
  ['', 'Enter your mobile number.'],
  ['079 000', 'This number is too short. Check for a missing digit.'],
  ['+971 50 000 0001', 'Only Jordanian and Saudi numbers work.'],
])('"%s" is not sent, and shows "%s"', async (text, message) => {
  const app = await openTrial();

  await submitPhoneNumber(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(countRequests(app, 'POST /trial')).toBe(0);
});

test('an input error is announced to screen readers', async () => {
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await openTrial();

  await submitPhoneNumber('');

  expect(announceMessage.mock.calls).toEqual([['Enter your mobile number.']]);
});

test('the heading is hidden while the keyboard is open', async () => {
  await openTrial();

  await actAndFlush(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 360, height: 280 } }),
  );

  expect(screen.queryByText('Try Laqta for 24 hours')).toBeNull();
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

test('editing the number clears its error', async () => {
  await openTrial();
  await submitPhoneNumber('079');

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0790');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a second tap while sending sends nothing', async () => {
  const app = await openTrial();
  app.services.server.mode = 'slow';
  await submitPhoneNumber(TYPED_NUMBER);

  await pressControl('button', 'Starting…');

  expect(countRequests(app, 'POST /trial')).toBe(1);
});

test.each([
  ['invalid_number', 'This number was not accepted'],
  ['number_used', 'This number has had its free day'],
  ['device_used', 'This phone has had its free day'],
] as const)('the refusal %s reads "%s"', async (trialRefusal, title) => {
  const { services } = await openTrial();
  Object.assign(services.server, { mode: 'refuse', trialRefusal });

  await submitPhoneNumber(TYPED_NUMBER);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('after device_used, See plans returns to Access without the free day', async () => {
  const { services } = await openTrial();
  Object.assign(services.server, { mode: 'refuse', trialRefusal: 'device_used' });
  await submitPhoneNumber(TYPED_NUMBER);

  await pressControl('button', 'See plans');

  expect(screen.getByText('Free day used')).toBeOnTheScreen();
});

test.each([
  ['rate_limited', 'Too many tries'],
  ['down', 'Could not reach the server, try again'],
  ['slow', 'Could not reach the server, try again'],
] as const)('server mode %s shows "%s" and keeps the number', async (mode, title) => {
  const { services } = await openTrial();
  services.server.mode = mode;

  await submitPhoneNumber(TYPED_NUMBER);
  await actAndFlush(() => services.clock.advanceTime(10_000));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(TYPED_NUMBER);
});

test('a timeout becomes a success if only the response was lost', async () => {
  const { services } = await openTrial();
  services.server.mode = 'slow';
  await submitPhoneNumber(TYPED_NUMBER);
  services.server.mode = 'normal';

  await actAndFlush(() => services.clock.advanceTime(10_000));

  expect(screen.getByText('Your free day has started')).toBeOnTheScreen();
});
