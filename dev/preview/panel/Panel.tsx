import { useEffect, useReducer, type ReactElement } from 'react';
import type { PreviewPhone } from '../phone/PreviewPhone';
import { ClockSection } from './ClockSection';
import { DriverAppsSection } from './DriverAppsSection';
import { NotificationsSection } from './NotificationsSection';
import { OutputSections } from './OutputSections';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';
import { StoreSection } from './StoreSection';
import { SystemSettingsPrompt } from './SystemSettingsPrompt';

const REFRESH_INTERVAL_MS = 200;

/** Plays everything outside the app. */
export function Panel({ phone }: { phone: PreviewPhone }): ReactElement {
  const { services, systemSettings } = phone;

  // The stand-ins are plain mutable objects, so the panel reads them after input and periodically.
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div onChange={refresh}>
      <header>
        <div>
          <h1>Laqta preview</h1>
          <p className="hint">This panel plays everything outside the app.</p>
        </div>
        <div className="buttons">
          <button className="primary" onClick={() => void phone.loadDemoDriver()}>
            Load demo driver
          </button>
          <button onClick={() => phone.resetToFreshInstall()}>Reset to fresh install</button>
        </div>
      </header>
      <div className="columns">
        <div>
          <DriverAppsSection phone={phone} />
          <NotificationsSection services={services} />
          <OutputSections services={services} />
        </div>
        <div>
          <PhoneSection phone={phone} />
          <ClockSection services={services} />
          <StoreSection billing={services.billing} />
          <ServerSection services={services} />
        </div>
      </div>
      <SystemSettingsPrompt systemSettings={systemSettings} />
    </div>
  );
}
