import { createFakeServices, type FakeServices } from '../../services/createFakeServices';
import { FakeClock } from '../../services/FakeClock';
import { fromPhoneState, toPhoneState, type PhoneState } from './PhoneState';

function reloadPhone(services: FakeServices, downtimeMs = 0) {
  const json = JSON.stringify(toPhoneState(services, 1000));
  return fromPhoneState(JSON.parse(json) as PhoneState, 1000 + downtimeMs);
}

test('stored values survive a reload', () => {
  const services = createFakeServices();
  services.storage.values.set('key', 'value');

  expect([...reloadPhone(services).storage.values]).toEqual([['key', 'value']]);
});

test('system switches survive a reload', () => {
  const services = createFakeServices();
  services.accessibility.state = 'running';
  services.permissions.isBatteryExempt = true;
  services.speech.ringerMode = 'silent';

  expect(reloadPhone(services)).toMatchObject({
    accessibility: { state: 'running' },
    permissions: { isBatteryExempt: true },
    speech: { ringerMode: 'silent' },
  });
});

test('both clocks keep running while the page is closed', () => {
  const services = createFakeServices(new FakeClock(50_000, 7000));

  expect(reloadPhone(services, 300).clock.readTime()).toEqual({
    wallTime: 50_300,
    elapsedTime: 7300,
  });
});
