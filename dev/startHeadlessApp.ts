import { startPipeline } from '../src/pipeline/startPipeline';
import type { AppStore } from '../src/redux/AppStore';
import { createAppStore } from '../src/redux/createAppStore';
import type { Offer } from '../src/domain/offer/Offer';
import { devConfig } from './devConfig';
import type { FakeServices } from './services/createFakeServices';
import { flushPromises } from './services/flushPromises';

/** The real store and pipeline on stand-in services. */
export interface HeadlessApp {
  store: AppStore;
  services: FakeServices;
}

export async function startHeadlessApp(services: FakeServices): Promise<HeadlessApp> {
  const store = createAppStore(services, devConfig);
  startPipeline(store, services);
  await flushPromises();
  return { store, services };
}

/** Oldest first. */
export function listRecordedOffers({ store }: HeadlessApp): Offer[] {
  return store.getState().history.pages.flatMap(page => page.offers);
}
