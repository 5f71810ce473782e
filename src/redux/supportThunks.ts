import type { CrashReport } from '../domain/crash/createCrashReport';
import { formatCrashReport } from '../domain/crash/formatCrashReport';
import { createSupportLink, getSupportId } from '../domain/support/supportContact';
import { getTranslator } from '../i18n/i18n';
import type { AppThunk } from './AppStore';
import { selectLanguage } from './selectors/settingsSelectors';

/** Opens a draft that the driver still has to send. Rejects if no installed app handles the link. */
export function openSupportChat(crashReport?: CrashReport): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services: { device }, config }) => {
    const t = getTranslator(selectLanguage(getState()));
    const greeting = t('settings.support.draft', {
      supportId: getSupportId(device.getDeviceId()),
      version: device.getAppVersion(),
    });
    const message = crashReport ? `${greeting}\n\n${formatCrashReport(crashReport)}` : greeting;
    return device.openUrl(createSupportLink(config.supportUrl, message));
  };
}
