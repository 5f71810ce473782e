import { fireEvent, screen } from '@testing-library/react-native';
import { addServerGrant, OTHER_DEVICE_ID } from '../../../dev/server/addServerGrant';
import type { FakeServices } from '../../../dev/services/createFakeServices';
import { openKeyEntry, submitKey } from '../../../test/helpers/accessActions';
import { countRequests, MONTH_KEY, readAccess } from '../../../test/helpers/licenceActions';
import { pressControl } from '../../../test/helpers/renderApp';
import { DAY_MS } from '../../domain/time';

const ENDED_GRANT = { kind: 'key', credential: MONTH_KEY, remainingMs: -DAY_MS } as const;

test('a key activates, and its end is shown', async () => {
  await openKeyEntry();

  await submitKey('demo days ٠٠٠٠ ٠٠٣٠');

  expect(screen.getByText('Your key is active')).toBeOnTheScreen();
  expect(screen.getByText('8 Feb 2027, 12:00')).toBeOnTheScreen();
});

test('success leads to Rules if no fare is set', async () => {
  await openKeyEntry({ rule: { minFare: null } });
  await submitKey(MONTH_KEY);

  await pressControl('button', 'Set your fare');

  expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
});

test('typed characters are grouped in fours', async () => {
  await openKeyEntry();

  fireEvent.changeText(screen.getByLabelText('Key'), 'w7mq4k');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('W7MQ-4K');
});

test('typed characters are counted', async () => {
  await openKeyEntry();

  fireEvent.changeText(screen.getByLabelText('Key'), 'w7mq4k');

  expect(screen.getByText('6 of 16')).toBeOnTheScreen();
});

test('Paste takes the key out of a copied message', async () => {
  const { services } = await openKeyEntry();
  services.device.clipboardText = 'Your key is dem0-days-0000-0030, for 30 days';

  await pressControl('button', 'Paste');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('DEM0-DAYS-0000-0030');
});

test('Paste with an empty clipboard says what to do', async () => {
  await openKeyEntry();

  await pressControl('button', 'Paste');

  expect(screen.getByText('Copy your key first, then tap Paste')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter your key.'],
  ['W7MQ-4KXM', 'This key is too short. A key has 16 letters and digits.'],
  ['مفتاح', 'A key has only digits and English letters, and never the letter U.'],
])('"%s" is not sent, and shows "%s"', async (text, message) => {
  const app = await openKeyEntry();

  await submitKey(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(countRequests(app, 'POST /keys/activate')).toBe(0);
});

test.each<[string, (services: FakeServices) => unknown]>([
  ['Activating…', ({ server }) => (server.mode = 'slow')],
  ['Key not found', ({ backend }) => (backend.keys = [])],
  ['This key was cancelled', ({ server }) => server.revokeKey(MONTH_KEY)],
  [
    'This key is in use on another phone',
    services => addServerGrant(services, { ...ENDED_GRANT, deviceId: OTHER_DEVICE_ID }),
  ],
  ['This key has ended', services => addServerGrant(services, ENDED_GRANT)],
  ['Too many tries', ({ server }) => (server.mode = 'rate_limited')],
  ['Could not reach the server, try again', ({ server }) => (server.mode = 'down')],
])('"%s" keeps the key and grants nothing', async (text, changeServices) => {
  const app = await openKeyEntry();
  changeServices(app.services);

  await submitKey(MONTH_KEY);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Key')).toHaveDisplayValue(MONTH_KEY);
  expect(readAccess(app).isGranted).toBe(false);
});

test('a refused key leaves the current access unchanged', async () => {
  const app = await openKeyEntry({ licence: { remainingMs: 5 * DAY_MS } });

  await submitKey('W7MQ-4KXM-9HDW-2RNM');

  expect(readAccess(app)).toMatchObject({ state: 'active', remainingMs: 5 * DAY_MS });
});

test('a refusal leads to Support', async () => {
  await openKeyEntry();
  await submitKey('W7MQ-4KXM-9HDW-2RNM');

  await pressControl('button', 'Message support');

  expect(screen.getByRole('heading', { name: 'Message support' })).toBeOnTheScreen();
});
