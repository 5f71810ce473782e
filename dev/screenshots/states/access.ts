import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { DriverProfile, LicenceProfile } from '../../demo/installDriver';
import type { ActContext, ScreenState } from '../ScreenState';

/** A driver whose onboarding resumes on Access. */
export const ONBOARDING_DRIVER: DriverProfile = {
  licence: null,
  rule: { minFare: null },
  settings: { onboardingCompleted: false },
};

type ChangeServices = (services: ActContext['services']) => unknown;

function createLicenceState(
  name: string,
  licence: LicenceProfile | null,
  changeServices?: ChangeServices,
): ScreenState {
  return {
    name,
    driver: { licence },
    arrange: ({ services }) => {
      changeServices?.(services);
      services.notifications.openNotification({ screen: 'access' });
    },
  };
}

function createStoreActionState(
  name: string,
  button: 'plans.subscribe' | 'purchase.restore',
  changeServices?: ChangeServices,
): ScreenState {
  return {
    name,
    driver: ONBOARDING_DRIVER,
    act: ({ services, press, t }) => {
      changeServices?.(services);
      return press(t(`access.${button}`));
    },
  };
}

function createPurchaseState(name: string, changeServices?: ChangeServices): ScreenState {
  return createStoreActionState(name, 'plans.subscribe', changeServices);
}

export const accessStates: ScreenState[] = [
  { driver: ONBOARDING_DRIVER },
  { name: 'found', driver: { ...ONBOARDING_DRIVER, licence: { remainingMs: 12 * DAY_MS } } },
  createLicenceState('none', null),
  createLicenceState('active-trial', { kind: 'trial', remainingMs: 19 * HOUR_MS }),
  createLicenceState('active-key', { remainingMs: 23 * DAY_MS }),
  createLicenceState('subscribed', { kind: 'subscription', remainingMs: 71 * DAY_MS }),
  createLicenceState('ending-soon', { kind: 'trial', remainingMs: 42 * MINUTE_MS }),
  createLicenceState('grace', { remainingMs: -10 * HOUR_MS }, ({ network }) =>
    network.setOnline(false),
  ),
  createLicenceState('expired', { kind: 'subscription', state: 'expired' }),
  createLicenceState('revoked', { state: 'revoked' }),
  createLicenceState('trial-used', { kind: 'trial', state: 'expired' }),
  createLicenceState('offline', null, ({ network }) => network.setOnline(false)),
  createLicenceState('prices-loading', null, ({ billing }) => (billing.delayMs = SECOND_MS)),
  createLicenceState('prices-failed', null, ({ billing }) => (billing.storeState = 'error')),
  createLicenceState('no-store', null, ({ billing }) => (billing.storeState = 'unavailable')),
  createLicenceState('restore', null, ({ billing }) => billing.addAcknowledgedPurchase('monthly')),
  createPurchaseState('purchasing', ({ billing }) => (billing.delayMs = SECOND_MS)),
  createPurchaseState('pending', ({ billing }) => (billing.outcome = 'pending')),
  createPurchaseState('confirming', ({ server }) => (server.mode = 'down')),
  createPurchaseState('payment-refused', ({ server }) => (server.mode = 'refuse')),
  createPurchaseState('store-error', ({ billing }) => (billing.outcome = 'error')),
  createPurchaseState('cancelled', ({ billing }) => (billing.outcome = 'cancelled')),
  createPurchaseState('success'),
  createStoreActionState('nothing-to-restore', 'purchase.restore'),
];
