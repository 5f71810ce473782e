import { getTranslator } from '../../i18n/i18n';
import type { RootState } from '../../redux/AppStore';
import { isCaptureActive } from '../../redux/captureSlice';
import { createBoundedSelector } from '../../redux/selectors/createBoundedSelector';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import { selectStatistics } from '../../redux/selectors/statisticsSelectors';
import { selectStatus } from '../../redux/selectors/statusSelectors';
import type { NotificationAction, NotificationContent } from '../../services/NotificationService';
import type { PipelineContext } from '../PipelineContext';

const selectContent = createBoundedSelector(
  [
    selectLanguage,
    selectStatus,
    (state: RootState) => selectStatistics(state, 'today').acceptedCount,
    (state: RootState) => isCaptureActive(state.capture.status),
  ],
  (language, status, acceptedCount, isCapturing): NotificationContent => {
    const t = getTranslator(language);
    const actions: NotificationAction[] = [];
    if (status !== 'service_off' && status !== 'service_not_responding') {
      actions.push(status === 'paused' ? 'resume' : 'pause');
      if (isCapturing) actions.push('capture');
    }
    return {
      title: t(`notifications.status.${status}.title`, { count: acceptedCount }),
      body: actions.includes('capture')
        ? t('notifications.capture.armed')
        : t(`notifications.status.${status}.body`),
      buttons: actions.map(action => ({ action, label: t(`notifications.action.${action}`) })),
    };
  },
);

export function startStatusNotification({ services, observeValue }: PipelineContext): void {
  observeValue(
    state =>
      state.device.isReady && state.settings.disclosureAccepted ? selectContent(state) : null,
    content => {
      if (content) services.notifications.showStatus(content);
    },
  );
}
