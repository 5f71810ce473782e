import type { ReactElement } from 'react';
import type { PreviewPhone } from '../phone/PreviewPhone';
import { bindField, Section, Select, Switch } from './controls';

export function PhoneSection({ phone }: { phone: PreviewPhone }): ReactElement {
  const { services, systemSettings } = phone;
  const { accessibility, device, network, permissions, speech } = services;
  return (
    <Section title="Phone">
      {/* A driver changes these outside the app, which reads them when it is in front again. */}
      <div onChange={() => systemSettings.returnToApp()}>
        <Select
          label="Accessibility service"
          options={{ off: 'Off', running: 'On', disconnected: 'Not responding' }}
          value={accessibility.state}
          onChange={state => accessibility.setState(state)}
        />
        <Switch
          label="Allow notifications"
          {...bindField(permissions, 'areNotificationsEnabled')}
        />
        <Switch label="Unrestricted battery" {...bindField(permissions, 'isBatteryExempt')} />
        <Switch
          label="Network"
          value={network.isOnline}
          onChange={isOnline => network.setOnline(isOnline)}
        />
        <Select
          label="Ringer"
          options={{ normal: 'Sound', vibrate: 'Vibrate', silent: 'Silent' }}
          {...bindField(speech, 'ringerMode')}
        />
        <Select
          label="Phone language"
          options={{ en: 'English', ar: 'Arabic' }}
          {...bindField(device, 'language')}
        />
        <details>
          <summary>Voices, apps and more</summary>
          <Switch label="Arabic offline voice" {...bindField(speech.offlineVoices, 'ar')} />
          <Switch label="English offline voice" {...bindField(speech.offlineVoices, 'en')} />
          {Object.values(phone.driverApps).map(({ source }) => (
            <Switch
              key={source}
              label={`Driver App ${source} installed`}
              value={systemSettings.isAppInstalled(source)}
              onChange={isInstalled => systemSettings.setAppInstalled(source, isInstalled)}
            />
          ))}
          <Select
            label="Notification prompt"
            options={{ granted: 'Allowed', denied: 'Denied', blocked: 'Denied for good' }}
            {...bindField(permissions, 'notificationPromptResult')}
          />
          <Select
            label="Manufacturer"
            options={{ Google: 'Google', samsung: 'Samsung', Xiaomi: 'Xiaomi', HUAWEI: 'Huawei' }}
            {...bindField(device, 'manufacturer')}
          />
        </details>
      </div>
    </Section>
  );
}
