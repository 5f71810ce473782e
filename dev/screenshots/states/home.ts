import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { updateSettings } from '../../../src/redux/settingsSlice';
import type { DriverProfile } from '../../demo/installDriver';
import type { ScreenState } from '../ScreenState';
import {
  BUSY_DRIVER,
  installDriverWithLongValues,
  recordLatestOffer,
  suspendHistoryRead,
  UNREADABLE_OFFER,
} from './offerFixtures';

function createState(name: string, driver: DriverProfile = {}): ScreenState {
  return { ...BUSY_DRIVER, name, driver: { ...BUSY_DRIVER.driver, ...driver } };
}

export const homeStates: ScreenState[] = [
  BUSY_DRIVER,
  {
    name: 'first-day',
    driver: {
      settings: { appBEnabled: false },
      licence: { kind: 'trial', remainingMs: 23 * HOUR_MS },
    },
  },
  { ...createState('loading'), arrange: suspendHistoryRead },
  {
    ...createState('service-off'),
    arrange: ({ services }) => services.accessibility.setState('off'),
  },
  {
    ...createState('service-not-responding'),
    arrange: ({ services }) => services.accessibility.setState('disconnected'),
  },
  createState('paused', { settings: { running: false } }),
  { name: 'fare-not-set', driver: { rule: { minFare: null, maxPickupMin: null } } },
  createState('no-access', { licence: { state: 'expired' } }),
  createState('paused-expired', { settings: { running: false }, licence: { state: 'expired' } }),
  createState('apps-off', { settings: { appAEnabled: false, appBEnabled: false } }),
  {
    ...createState('app-unreadable'),
    act: context => {
      for (const id of ['unreadable-1', 'unreadable-2', 'unreadable-3']) {
        recordLatestOffer(context, { ...UNREADABLE_OFFER, id });
      }
    },
  },
  createState('ending-soon', { licence: { kind: 'trial', remainingMs: 40 * MINUTE_MS } }),
  {
    ...createState('offline-grace', { licence: { remainingMs: -10 * HOUR_MS } }),
    arrange: ({ services }) => services.network.setOnline(false),
  },
  {
    ...createState('permission-warnings'),
    arrange: ({ services }) => {
      services.permissions.areNotificationsEnabled = false;
      services.permissions.isBatteryExempt = false;
    },
  },
  {
    ...createState('storage-warning'),
    act: ({ services, store }) => {
      services.storage.shouldFailWrite = () => true;
      store.dispatch(updateSettings({ voiceEnabled: false }));
    },
  },
  {
    ...createState('app-not-installed'),
    arrange: ({ services }) =>
      (services.accessibility.installedApps = [{ source: 'A', label: '' }]),
  },
  {
    ...createState('apps-not-installed'),
    arrange: ({ services }) => (services.accessibility.installedApps = []),
  },
  {
    ...createState('second-app', { settings: { appBEnabled: false } }),
    act: ({ press, t }) => press(t('offer.source.B')),
  },
  { name: 'long-values', arrange: installDriverWithLongValues },
];
