import { devConfig } from '../dev/devConfig';
import { flushPromises } from '../dev/services/flushPromises';
import { createTestServices } from '../test/helpers/startTestApp';
import { registerApp } from './registerApp';

const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('stores a crash report for an error that reaches the global handler', async () => {
  const services = createTestServices();
  ErrorUtils.setGlobalHandler(() => undefined);
  registerApp(services, devConfig);

  ErrorUtils.getGlobalHandler()(new RangeError(), true);
  await flushPromises();

  expect(services.storage.values.get('persist:crash')).toContain('RangeError');
});
