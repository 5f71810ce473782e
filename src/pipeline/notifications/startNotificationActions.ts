import { isCaptureActive, setCaptureStatus } from '../../redux/captureSlice';
import { updateSettings } from '../../redux/settingsSlice';
import { flushWrites } from '../../redux/storageSlice';
import type { NotificationAction } from '../../services/NotificationService';
import type { PipelineContext } from '../PipelineContext';

export function startNotificationActions({ store, services, catchErrors }: PipelineContext): void {
  function applyAction(action: NotificationAction): void {
    if (action !== 'capture') {
      store.dispatch(updateSettings({ running: action === 'resume' }));
    } else if (isCaptureActive(store.getState().capture.status)) {
      store.dispatch(setCaptureStatus('triggered'));
      services.accessibility.requestSnapshot();
    }
  }

  services.notifications.onAction(action => {
    catchErrors(applyAction)(action);
    return store.dispatch(flushWrites());
  });
}
