import { addServerGrant } from '../../dev/server/addServerGrant';
import {
  MONTH_KEY,
  PHONE_NUMBER,
  readAccess,
  startUnlicensedApp,
} from '../../test/helpers/licenceActions';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { activateKey, requestGrant, startTrial } from './licenceThunks';

jest.useFakeTimers();

test.each([
  ['the same number', PHONE_NUMBER],
  ['another number', '+966500000001'],
])('a retry with %s finds the trial whose response was lost', async (_description, phone) => {
  const app = await startUnlicensedApp();
  addServerGrant(app.services, {
    kind: 'trial',
    credential: PHONE_NUMBER,
    remainingMs: 23 * HOUR_MS,
  });

  const outcome = await app.store.dispatch(startTrial(phone));

  expect(outcome).toBe('granted');
  expect(readAccess(app)).toMatchObject({ kind: 'trial', remainingMs: 23 * HOUR_MS });
});

test('a success response with an unverifiable token grants nothing', async () => {
  const app = await startUnlicensedApp();

  const outcome = await app.store.dispatch(requestGrant(() => Promise.resolve({ token: 'a.b.c' })));

  expect(outcome).toBe('unreachable');
  expect(readAccess(app).state).toBe('none');
});

test('a key that has ended is reported as expired during a trial', async () => {
  const app = await startUnlicensedApp();
  addServerGrant(app.services, { kind: 'key', credential: MONTH_KEY, remainingMs: -DAY_MS });
  await app.store.dispatch(startTrial(PHONE_NUMBER));

  expect(await app.store.dispatch(activateKey(MONTH_KEY))).toBe('expired');
});
