import { flushPromises } from '../../dev/services/flushPromises';
import { createRestartedServices } from '../../dev/services/createRestartedServices';
import { startHeadlessApp, type HeadlessApp } from '../../dev/startHeadlessApp';
import { restartApp, startTestApp } from '../../test/helpers/startTestApp';
import { reportCrash } from './crashSlice';
import { createUncaughtErrorHandler } from './createUncaughtErrorHandler';

const ADDRESS_ERROR = new TypeError('Cannot read pickup "12 Rainbow Street"');

/** Returns the default handler, whose result is what was stored at the time of its call. */
async function throwUncaughtError({ store, services }: HeadlessApp, shouldRedact = true) {
  const defaultHandler = jest.fn<string | undefined, [error: unknown, isFatal?: boolean]>(() =>
    services.storage.values.get('persist:crash'),
  );
  createUncaughtErrorHandler(store, services, { defaultHandler, shouldRedact })(
    ADDRESS_ERROR,
    true,
  );
  await flushPromises();
  return defaultHandler;
}

async function restartWithSuspendedRead() {
  const previousApp = await startTestApp();
  await previousApp.store.dispatch(reportCrash(new RangeError()));
  const services = createRestartedServices(previousApp.services);
  const resumeRead = services.storage.suspendReads(key => key === 'persist:crash');
  return { app: await startHeadlessApp(services), resumeRead };
}

test('stores the report before the default handler ends the process', async () => {
  const defaultHandler = await throwUncaughtError(await startTestApp());

  expect(defaultHandler).toHaveReturnedWith(expect.stringContaining('TypeError'));
});

test('leaves no trace of an address in storage or the log', async () => {
  const app = await startTestApp();

  await throwUncaughtError(app);

  expect(JSON.stringify([...app.services.storage.values, app.services.logger])).not.toContain(
    'Rainbow',
  );
});

test('passes no address to the default handler', async () => {
  const defaultHandler = await throwUncaughtError(await startTestApp());

  const [error] = defaultHandler.mock.lastCall as [Error];
  expect(error.stack).toContain('TypeError (Laqta 1.0.0)');
  expect(error.stack).not.toContain('Rainbow');
});

test('passes the original error on when shouldRedact=false', async () => {
  const defaultHandler = await throwUncaughtError(await startTestApp(), false);

  expect(defaultHandler.mock.calls).toEqual([[ADDRESS_ERROR, true]]);
});

test('calls the default handler after 1 s if storage does not answer', async () => {
  const { app } = await restartWithSuspendedRead();
  const defaultHandler = await throwUncaughtError(app);

  await app.services.clock.advanceTime(1000);

  expect(defaultHandler).toHaveBeenCalledTimes(1);
});

test('replaces an older report that is still being read', async () => {
  const { app, resumeRead } = await restartWithSuspendedRead();
  await throwUncaughtError(app);

  resumeRead();
  await flushPromises();

  const { store } = await restartApp(app);
  expect(store.getState().crash.report?.errorName).toBe('TypeError');
});
