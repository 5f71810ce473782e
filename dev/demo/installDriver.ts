import { COUNTRIES, type Country } from '../../src/domain/country';
import { appendOffer, type HistoryPages } from '../../src/domain/history/historyPages';
import type { LicenceClaims } from '../../src/domain/licence/verifyLicenceToken';
import type { Offer } from '../../src/domain/offer/Offer';
import type { RuleValues } from '../../src/domain/rule/Rule';
import { DAY_MS, SECOND_MS, toIsoString } from '../../src/domain/time';
import { createAppStore } from '../../src/redux/createAppStore';
import { applyLicenceToken } from '../../src/redux/licenceSlice';
import { waitUntil } from '../../src/redux/observeStore';
import { createHistoryStorage } from '../../src/redux/persistence/createHistoryStorage';
import { STORAGE_FORMATS } from '../../src/redux/persistence/persistConfigs';
import { saveRule } from '../../src/redux/ruleSlice';
import { updateSettings, type SettingsUpdate } from '../../src/redux/settingsSlice';
import { changeCountry, recordOffer } from '../../src/redux/sharedActions';
import { flushWrites } from '../../src/redux/storageSlice';
import { devConfig } from '../devConfig';
import type { FakeServices } from '../services/createFakeServices';
import { signLicenceToken } from '../signLicenceToken';

/** Enough of the newest offers to tell when each driver app was last read. */
const DISPATCHED_OFFER_COUNT = 20;

const DEFAULT_RULE: RuleValues = { fareMode: 'min', minFare: 2, maxFare: null, maxPickupMin: 5 };

export interface LicenceProfile extends Partial<Pick<LicenceClaims, 'kind' | 'state'>> {
  /** From now until `expiresAt`. */
  remainingMs?: number;
}

/** The defaults are a driver in Jordan with both apps on, `DEFAULT_RULE` and a 30-day key. */
export interface DriverProfile {
  country?: Country;
  settings?: SettingsUpdate;
  rule?: Partial<RuleValues>;
  /** `null` for no licence. */
  licence?: LicenceProfile | null;
  /** Oldest first. */
  offers?: Offer[];
}

function createLicenceToken({ clock, device }: FakeServices, licence: LicenceProfile): string {
  const { kind = 'key', state = 'active' } = licence;
  const { remainingMs = state === 'expired' ? -2 * DAY_MS : 30 * DAY_MS } = licence;
  const { wallTime } = clock.readTime();
  const expiresAt = toIsoString(wallTime + remainingMs);
  return signLicenceToken({
    deviceId: device.deviceId,
    kind,
    state,
    expiresAt,
    iat: wallTime / SECOND_MS,
  });
}

async function writeHistory({ storage, logger }: FakeServices, offers: Offer[]): Promise<void> {
  const pages = offers.reduce<HistoryPages>(appendOffer, []);
  const historyStorage = createHistoryStorage(storage, STORAGE_FORMATS.history, logger);
  await historyStorage.setItem('history', { pages, unreadablePageCount: 0 });
}

/** Gives a fresh phone the stored state and permissions of a driver who has finished setup. */
export async function installDriver(
  services: FakeServices,
  profile: DriverProfile = {},
): Promise<void> {
  const { country = 'JO', settings, rule, licence = {}, offers = [] } = profile;
  services.accessibility.state = 'running';
  services.permissions.areNotificationsEnabled = true;
  services.permissions.isBatteryExempt = true;
  await writeHistory(services, offers.slice(0, -DISPATCHED_OFFER_COUNT));

  const store = createAppStore(services, devConfig);
  await waitUntil(store, state => !Object.values(state.storage.loadStates).includes('loading'));
  store.dispatch(changeCountry(country));
  store.dispatch(
    updateSettings({
      ageConfirmed: true,
      disclosureAccepted: true,
      onboardingCompleted: true,
      appBEnabled: COUNTRIES[country].sources.includes('B'),
      ...settings,
    }),
  );
  store.dispatch(saveRule({ ...DEFAULT_RULE, ...rule }));
  if (licence) store.dispatch(applyLicenceToken(createLicenceToken(services, licence)));
  offers.slice(-DISPATCHED_OFFER_COUNT).forEach(offer => store.dispatch(recordOffer(offer)));
  await store.dispatch(flushWrites());
}
