import type { ReactElement } from 'react';
import type { FakeSystemSettings, SettingsScreen } from '../phone/FakeSystemSettings';

const SCREEN_NAMES: Record<SettingsScreen, string> = {
  accessibility: 'Accessibility',
  notifications: 'Notifications',
  battery: 'Unrestricted battery',
  appInfo: 'App info',
  voices: 'Offline voices',
};

interface Props {
  systemSettings: FakeSystemSettings;
}

export function SystemSettingsPrompt({ systemSettings }: Props): ReactElement | null {
  const screen = systemSettings.getOpenScreen();
  if (!screen) return null;
  return (
    <section className="prompt" aria-label="System settings">
      <p className="hint">Laqta opened Android’s settings</p>
      <h2>{SCREEN_NAMES[screen]}</h2>
      <div className="buttons">
        {screen !== 'appInfo' && (
          <button className="primary" onClick={() => systemSettings.enableAndReturn()}>
            Turn on and return
          </button>
        )}
        <button onClick={() => systemSettings.returnToApp()}>Return unchanged</button>
      </div>
    </section>
  );
}
