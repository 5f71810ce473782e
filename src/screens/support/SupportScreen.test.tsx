import { screen } from '@testing-library/react-native';
import type { HeadlessApp } from '../../../dev/startHeadlessApp';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openSettings } from '../../../test/helpers/setupActions';
import { reportCrash } from '../../redux/crashSlice';

const GREETING = 'Hello, I need help with Laqta.\nSupport ID: 5f2b8c1e\nApp version: 1.0.0';
const REPORT =
  'TypeError (Laqta 1.0.0)\nat index.android.bundle:1:4821\nat index.android.bundle:1:977';
const RELEASE_ERROR = Object.assign(new TypeError('Invalid pickup'), {
  stack: [
    'TypeError: Invalid pickup',
    '    at parseScreen (address at index.android.bundle:1:4821)',
    '    at anonymous (address at index.android.bundle:1:977)',
  ].join('\n'),
});

async function openSupport() {
  const app = await openSettings();
  await pressControl('button', /^Message support/);
  return app;
}

async function openSupportAfterCrash(error: Error) {
  const app = await openSupport();
  await actAndFlush(() => app.store.dispatch(reportCrash(error)));
  return app;
}

function listDrafts({ services }: HeadlessApp) {
  return services.device.openedUrls.map(url => new URL(url).searchParams.get('text'));
}

test('shows the first 8 characters of the device ID as the support ID', async () => {
  await openSupport();

  expect(screen.getByText('5f2b8c1e')).toBeOnTheScreen();
});

test('opens the configured link with the support ID and the app version', async () => {
  const { services } = await openSupport();

  await pressControl('button', 'Write a message');

  expect(services.device.openedUrls.map(decodeURIComponent)).toEqual([
    `https://support.example/chat?text=${GREETING}`,
  ]);
});

test('shows an error when no app can open the link', async () => {
  const { services } = await openSupport();
  services.device.canOpenUrls = false;

  await pressControl('button', 'Write a message');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No app could open the chat/);
});

test('shows a crash report in full without sending it', async () => {
  const app = await openSupportAfterCrash(RELEASE_ERROR);

  expect(screen.getByText(REPORT)).toBeOnTheScreen();
  expect(listDrafts(app)).toEqual([]);
});

test.each([
  ['Write with this report', `${GREETING}\n\n${REPORT}`],
  ['Write without the report', GREETING],
])('"%s" opens the matching draft', async (buttonName, expectedDraft) => {
  const app = await openSupportAfterCrash(RELEASE_ERROR);

  await pressControl('button', buttonName);

  expect(listDrafts(app)).toEqual([expectedDraft]);
});

test('omits an address from the report and the support link', async () => {
  const app = await openSupportAfterCrash(
    new RangeError('Invalid pickup: 12 Rainbow Street\n    at Rainbow.js:12:1\nشارع الرينبو'),
  );

  await pressControl('button', 'Write with this report');

  expect(listDrafts(app)).toEqual([expect.stringContaining('RangeError')]);
  expect(JSON.stringify([listDrafts(app), app.store.getState().crash])).not.toMatch(
    /Rainbow|الرينبو/,
  );
});

test('deletes the crash report on request', async () => {
  const { store } = await openSupportAfterCrash(RELEASE_ERROR);

  await pressControl('button', 'Delete the report');

  expect(store.getState().crash.report).toBeNull();
});

test.each([
  [/^An offer was not accepted/, 'History'],
  [/^Laqta stops by itself/, 'Set up your phone'],
  [/^Offers are not being read/, 'Captures'],
])('the quick answer %s opens "%s"', async (rowName, expectedHeading) => {
  await openSupport();

  await pressControl('button', rowName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
