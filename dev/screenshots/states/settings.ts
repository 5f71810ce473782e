import type { ParseKeys } from 'i18next';
import type { ActContext, ScreenState } from '../ScreenState';

/** Opens Settings from Home, then presses the text of each translation key. */
export async function pressInSettings(
  { press, t }: ActContext,
  ...keys: ParseKeys[]
): Promise<void> {
  await press(t('home.settings'));
  for (const key of keys) await press(t(key));
}

function createState(name: string, ...keys: ParseKeys[]): ScreenState {
  return { name, driver: {}, act: context => pressInSettings(context, ...keys) };
}

export const settingsStates: ScreenState[] = [
  { driver: {}, act: pressInSettings },
  { ...createState('full'), windowHeight: 1050 },
  createState('voice-test', 'settings.voice.test'),
  {
    ...createState('no-voice'),
    arrange: ({ services, language }) => (services.speech.offlineVoices[language] = false),
  },
  createState('country', 'settings.country.title'),
  createState('country-confirmation', 'settings.country.title', 'settings.country.SA.name'),
  createState('language', 'settings.language.title'),
  createState('appearance', 'settings.appearance.title'),
  createState('clear-confirmation', 'settings.clearHistory.title'),
  {
    ...createState('clear-failed', 'settings.clearHistory.title', 'settings.clearHistory.confirm'),
    arrange: ({ services }) => (services.captureStorage.isFailing = true),
  },
];
