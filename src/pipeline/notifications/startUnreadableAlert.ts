import { getTranslator } from '../../i18n/i18n';
import { formatSource } from '../../i18n/offerFormat';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import { selectUnreadableSource } from '../../redux/selectors/statusSelectors';
import type { PipelineContext } from '../PipelineContext';

/** Alerts once when a driver app becomes unreadable, and withdraws the alert when it recovers. */
export function startUnreadableAlert({ store, services, observeChanges }: PipelineContext): void {
  observeChanges(selectUnreadableSource, source => {
    if (!source) {
      services.notifications.cancelAlert('app_unreadable');
      return;
    }
    const state = store.getState();
    const t = getTranslator(selectLanguage(state));
    const app = formatSource(t, source, state.device.installedApps);
    const content = {
      title: t('notifications.unreadable.title', { app }),
      body: t('notifications.unreadable.body'),
      buttons: [],
    };
    services.notifications.showAlert('app_unreadable', content, { screen: 'home' });
  });
}
