import type { FakeServices } from '../services/createFakeServices';
import { DEMO_RULES, generateOffers } from './generateOffers';
import { installDriver } from './installDriver';

const DAY_COUNT = 30;
const OFFERS_PER_DAY = 40;

/** A set-up driver in Amman, with a month of history and a licence that needs no server. */
export function installDemoDriver(services: FakeServices): Promise<void> {
  const offers = generateOffers({
    offerCount: DAY_COUNT * OFFERS_PER_DAY,
    dayCount: DAY_COUNT,
    endTime: services.clock.readTime().wallTime,
    language: services.device.language,
  });
  return installDriver(services, { rule: DEMO_RULES.JO, offers });
}
