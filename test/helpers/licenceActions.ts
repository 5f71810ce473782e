import { OTHER_DEVICE_ID } from '../../dev/server/addServerGrant';
import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { FakeClock } from '../../dev/services/FakeClock';
import { flushPromises } from '../../dev/services/flushPromises';
import { startHeadlessApp, type HeadlessApp } from '../../dev/startHeadlessApp';
import { MINUTE_MS } from '../../src/domain/time';
import { activateKey } from '../../src/redux/licenceThunks';
import { buySubscription } from '../../src/redux/purchaseThunks';
import { selectAccess } from '../../src/redux/selectors/statusSelectors';
import { startTestApp } from './startTestApp';

export const PHONE_NUMBER = '+962790000001';
export const MONTH_KEY = 'DEM0-DAYS-0000-0030';

export function readAccess({ store }: HeadlessApp) {
  return selectAccess(store.getState());
}

export function countRequests({ services }: HeadlessApp, route: string) {
  return services.network.requests.filter(request => request.route === route).length;
}

export function startUnlicensedApp() {
  return startTestApp({ licence: null });
}

/** An app whose 30-day key the server knows. */
export async function startAppWithKey() {
  const app = await startUnlicensedApp();
  await app.store.dispatch(activateKey(MONTH_KEY));
  return app;
}

/** An app whose 30-day subscription the server and the store know. */
export async function startSubscribedApp() {
  const app = await startUnlicensedApp();
  await app.store.dispatch(buySubscription('monthly'));
  return app;
}

/** A second phone with the same server and store account. */
export function startOtherPhone({ clock, backend }: FakeServices) {
  const { wallTime, elapsedTime } = clock.readTime();
  const services = createFakeServices(new FakeClock(wallTime, elapsedTime), backend);
  services.device.deviceId = OTHER_DEVICE_ID;
  return startHeadlessApp(services);
}

/** Lets `durationMs` pass in the background, asleep for all but the last minute. */
export async function skipTime({ services: { clock } }: HeadlessApp, durationMs: number) {
  clock.simulateDeepSleep(durationMs - MINUTE_MS);
  await clock.advanceTime(MINUTE_MS);
}

export async function setOnline({ services }: HeadlessApp, isOnline: boolean) {
  services.network.setOnline(isOnline);
  await flushPromises();
}

export async function enterForeground({ services }: HeadlessApp) {
  services.device.enterForeground();
  await flushPromises();
}
