import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush, pressControl } from '../../../test/helpers/renderApp';
import { openSettings } from '../../../test/helpers/setupActions';

function openSettingsWithoutVoice() {
  return openSettings({}, ({ speech }) => (speech.offlineVoices.en = false));
}

test.each([
  ['Read rides aloud', { voiceEnabled: false }],
  ['Quiet on silent or vibrate', { quietOnSilent: false }],
  ['Pause after each ride', { pauseAfterAccept: true }],
])('the switch "%s" saves %j', async (name, expectedSettings) => {
  const { store } = await openSettings();

  await pressControl('switch', name);

  expect(store.getState().settings).toMatchObject(expectedSettings);
});

test('the picker changes the voice language but not the interface language', async () => {
  const { store } = await openSettings();
  const picker = screen.getByLabelText('Voice language: English');

  await actAndFlush(() => fireEvent(picker, 'select', { nativeEvent: { position: 0 } }));

  expect(store.getState().settings).toMatchObject({ voiceLang: 'ar', language: null });
});

test.each([
  [
    'JO',
    'en',
    '3 dinars and 45 piastres. Ride accepted. 4 minutes away. From Abdali Boulevard. To City Mall.',
  ],
  [
    'SA',
    'ar',
    '18 ريالاً و50 هللة. تم قبول الرحلة. الراكب على بعد 4 دقائق. من شارع العليا. إلى مطار الملك خالد.',
  ],
] as const)(
  'the voice test speaks a ride in country=%s with voiceLang=%s',
  async (country, voiceLang, text) => {
    const { services } = await openSettings({ country, settings: { voiceLang } });

    await pressControl('button', 'Test the voice');

    expect(services.speech.utterances).toEqual([{ text, language: voiceLang }]);
  },
);

test('the voice test explains its silence while the phone is on vibrate', async () => {
  const { services } = await openSettings();
  services.speech.ringerMode = 'vibrate';

  await pressControl('button', 'Test the voice');

  expect(services.speech.utterances).toEqual([]);
  expect(screen.getByText(/so Laqta stays quiet/)).toBeOnTheScreen();
});

test('the voice test reports a failure of the speech engine', async () => {
  const { services } = await openSettings();
  services.speech.speak = () => Promise.reject(new Error('engine_unavailable'));

  await pressControl('button', 'Test the voice');

  expect(screen.getByText('Could not play the voice. Try again.')).toBeOnTheScreen();
});

test('a warning replaces the voice test when there is no offline voice', async () => {
  await openSettingsWithoutVoice();

  expect(screen.getByText('No English voice on this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Test the voice')).toBeNull();
});

test('the warning opens the voice installer', async () => {
  const { services } = await openSettingsWithoutVoice();

  await pressControl('button', 'Download a voice');

  expect(services.speech.isVoiceInstallerOpen).toBe(true);
});

test('the warning disappears when the driver returns with a voice', async () => {
  const { services } = await openSettingsWithoutVoice();
  services.speech.offlineVoices.en = true;

  await actAndFlush(() => services.device.enterForeground());

  expect(screen.queryByText('No English voice on this phone')).toBeNull();
});
