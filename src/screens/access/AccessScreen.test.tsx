import { screen } from '@testing-library/react-native';
import type { LicenceProfile } from '../../../dev/demo/installDriver';
import { addServerGrant } from '../../../dev/server/addServerGrant';
import { openAccess } from '../../../test/helpers/accessActions';
import { MONTH_KEY } from '../../../test/helpers/licenceActions';
import { pressControl } from '../../../test/helpers/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/time';

test.each<[string, string, LicenceProfile | null]>([
  ['No access yet', 'One free day', null],
  ['Active', '23 days left', { remainingMs: 23 * DAY_MS }],
  ['Active', '1 Feb 2027, 12:00', { remainingMs: 23 * DAY_MS }],
  ['Active', 'Renews in 30 days', { kind: 'subscription' }],
  ['Ending soon', '5 hours left', { remainingMs: 5 * HOUR_MS }],
  ['Could not check your access', '14 hours left', { remainingMs: -10 * HOUR_MS }],
  ['Ended', 'Your subscription has ended', { kind: 'subscription', state: 'expired' }],
  ['Stopped', 'Your access was stopped', { state: 'revoked' }],
])('shows "%s" with "%s"', async (stateText, detailText, licence) => {
  await openAccess({ licence });

  expect(screen.getByText(stateText)).toBeOnTheScreen();
  expect(screen.getByText(detailText)).toBeOnTheScreen();
});

test('does not offer a free day that was used', async () => {
  await openAccess({ licence: { kind: 'trial', state: 'expired' } });

  expect(screen.getByText('Free day used')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start free day' })).toBeNull();
});

test('says that the phone is offline', async () => {
  await openAccess({}, ({ network }) => network.setOnline(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('Check again ends the grace period with the access that the server reports', async () => {
  const { services } = await openAccess({ licence: { remainingMs: -HOUR_MS } });
  addServerGrant(services, { kind: 'key', credential: MONTH_KEY, remainingMs: 7 * DAY_MS });

  await pressControl('button', 'Check again');

  expect(screen.getByText('7 days left')).toBeOnTheScreen();
});

test('Need help? opens Support', async () => {
  await openAccess();

  await pressControl('button', /Need help\?/);

  expect(screen.getByRole('heading', { name: 'Message support' })).toBeOnTheScreen();
});

test('has no progress bar or Not now after onboarding', async () => {
  await openAccess();

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

describe('during onboarding', () => {
  const settings = { onboardingCompleted: false };

  test('shows step 4 of 4', async () => {
    await openAccess({ settings });

    expect(screen.getByRole('progressbar', { name: 'Step 4 of 4' })).toBeOnTheScreen();
  });

  test.each([
    [null, 'Rules'],
    [2, 'Home'],
  ])('Not now with minFare %s finishes on %s', async (minFare, tabName) => {
    const { store } = await openAccess({ settings, rule: { minFare } });

    await pressControl('button', 'Not now');

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
    expect(store.getState().settings.onboardingCompleted).toBe(true);
  });

  test('a phone that already has access finishes without choosing any', async () => {
    const { store } = await openAccess({ settings, rule: { minFare: null } }, services =>
      addServerGrant(services, { kind: 'key', credential: MONTH_KEY, remainingMs: 7 * DAY_MS }),
    );

    await pressControl('button', 'Set your fare');

    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
    expect(store.getState().settings.onboardingCompleted).toBe(true);
  });
});
