import { base64urlnopad } from '@scure/base';
import { OTHER_DEVICE_ID } from '../../dev/server/addServerGrant';
import { createRestartedServices } from '../../dev/services/createRestartedServices';
import { FakeClock } from '../../dev/services/FakeClock';
import { signLicenceToken } from '../../dev/signLicenceToken';
import { startHeadlessApp, type HeadlessApp } from '../../dev/startHeadlessApp';
import {
  enterForeground,
  MONTH_KEY,
  readAccess,
  setOnline,
  skipTime,
  startAppWithKey,
  startUnlicensedApp,
} from '../../test/helpers/licenceActions';
import { restartApp, START_TIME } from '../../test/helpers/startTestApp';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import { applyLicenceToken } from './licenceSlice';

jest.useFakeTimers();

const OTHER_PRIVATE_KEY = base64urlnopad.encode(new Uint8Array(32));

function createToken(deviceId: string, privateKey?: string) {
  const expiresAt = '2099-01-01T00:00:00.000Z';
  const iat = START_TIME / SECOND_MS + 1;
  return signLicenceToken({ deviceId, kind: 'key', state: 'active', expiresAt, iat }, privateKey);
}

function readToken({ store }: HeadlessApp) {
  return store.getState().licence.token ?? '';
}

async function startOfflineAppWithKey() {
  const app = await startAppWithKey();
  await setOnline(app, false);
  return app;
}

/** Starts the app a minute after a boot at which the phone shows `wallTime`. */
function rebootOfflinePhone({ services }: HeadlessApp, wallTime: number) {
  const clock = new FakeClock(wallTime, MINUTE_MS);
  return startHeadlessApp({ ...createRestartedServices(services), clock });
}

describe('a token', () => {
  test('grants nothing if it is forged', async () => {
    const app = await startUnlicensedApp();

    app.store.dispatch(
      applyLicenceToken(createToken(app.services.device.deviceId, OTHER_PRIVATE_KEY)),
    );

    expect(readAccess(app).state).toBe('none');
  });

  test("grants nothing if it is another device's", async () => {
    const app = await startUnlicensedApp();

    app.store.dispatch(applyLicenceToken(createToken(OTHER_DEVICE_ID)));

    expect(readAccess(app).state).toBe('none');
  });

  test('does not undo a revocation when it is replayed', async () => {
    const app = await startAppWithKey();
    const activeToken = readToken(app);
    app.services.server.revokeKey(MONTH_KEY);
    await skipTime(app, 6 * HOUR_MS);

    app.store.dispatch(applyLicenceToken(activeToken));

    expect(readAccess(app).state).toBe('revoked');
  });

  test('does not turn the licence time back when it is replayed after a restart', async () => {
    const app = await startOfflineAppWithKey();
    await skipTime(app, 32 * DAY_MS);
    const restartedApp = await restartApp(app);

    restartedApp.store.dispatch(applyLicenceToken(readToken(app)));

    expect(readAccess(restartedApp).state).toBe('expired');
  });
});

describe('a stored token', () => {
  test('gives access after a restart without a network', async () => {
    const app = await restartApp(await startOfflineAppWithKey());

    expect(readAccess(app)).toMatchObject({ state: 'active', remainingMs: 30 * DAY_MS });
  });

  test('grants nothing if it was replaced with a forged one', async () => {
    const app = await startOfflineAppWithKey();
    const { storage, device } = app.services;
    const forgedToken = createToken(device.deviceId, OTHER_PRIVATE_KEY);
    const storedLicence = storage.values.get('persist:licence') ?? '';
    storage.values.set('persist:licence', storedLicence.replace(readToken(app), forgedToken));

    const restartedApp = await restartApp(app);

    expect(readToken(restartedApp)).toBe(forgedToken);
    expect(readAccess(restartedApp).state).toBe('none');
  });

  test('grants nothing if the storage is copied to another phone', async () => {
    const app = await startOfflineAppWithKey();
    app.services.device.deviceId = OTHER_DEVICE_ID;

    expect(readAccess(await restartApp(app)).state).toBe('none');
  });
});

describe('setting the clock back', () => {
  async function setClockBackAfter(durationMs: number) {
    const app = await startOfflineAppWithKey();
    await skipTime(app, durationMs);
    app.services.clock.shiftWallTime(-durationMs);
    await enterForeground(app);
    return app;
  }

  test('does not stop the licence time', async () => {
    const app = await setClockBackAfter(20 * DAY_MS);

    await skipTime(app, 4 * DAY_MS);

    expect(readAccess(app).remainingMs).toBe(6 * DAY_MS);
  });

  test('does not revive a licence after a restart', async () => {
    const app = await setClockBackAfter(32 * DAY_MS);

    expect(readAccess(await restartApp(app)).state).toBe('expired');
  });

  test('does not revive a licence after a reboot', async () => {
    const app = await setClockBackAfter(32 * DAY_MS);

    expect(readAccess(await rebootOfflinePhone(app, START_TIME)).state).toBe('expired');
  });

  test('does not save the time for which the phone is off', async () => {
    const app = await setClockBackAfter(20 * DAY_MS);

    const rebootedApp = await rebootOfflinePhone(app, START_TIME + 4 * DAY_MS);

    expect(readAccess(rebootedApp).remainingMs).toBe(6 * DAY_MS);
  });
});

test('a clock set forward by mistake costs no access while the server is reachable', async () => {
  const app = await startAppWithKey();

  app.services.clock.shiftWallTime(365 * DAY_MS);
  await skipTime(app, DAY_MS);

  expect(readAccess(app)).toMatchObject({ state: 'active', remainingMs: 29 * DAY_MS });
});
