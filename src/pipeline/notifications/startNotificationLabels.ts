import { getTranslator } from '../../i18n/i18n';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import type { PipelineContext } from '../PipelineContext';

export function startNotificationLabels({ services, observeValue }: PipelineContext): void {
  observeValue(selectLanguage, language => {
    const t = getTranslator(language);
    services.notifications.setLabels({
      statusChannel: t('notifications.channel.status'),
      rideChannel: t('notifications.channel.rides'),
      alertChannel: t('notifications.channel.alerts'),
      serviceOffTitle: t('notifications.status.service_off.title'),
      serviceOffBody: t('notifications.status.service_off.body'),
    });
  });
}
