import { MINUTE_MS } from '../../domain/time';
import { getTranslator } from '../../i18n/i18n';
import { isCaptureActive, setCaptureStatus, type CaptureStatus } from '../../redux/captureSlice';
import { selectLanguage } from '../../redux/selectors/settingsSelectors';
import type { CancelTimeout } from '../../services/Clock';
import type { PipelineContext } from '../PipelineContext';

const CAPTURE_TIMEOUT_MS = 5 * MINUTE_MS;

function startCaptureTimeout(context: PipelineContext): void {
  const { store, services } = context;
  let deadline = Infinity;
  let cancelTimeout: CancelTimeout | undefined;

  function checkDeadline(): void {
    if (services.clock.readTime().elapsedTime >= deadline) {
      store.dispatch(setCaptureStatus('timed_out'));
    }
  }

  context.observeChanges(
    state => isCaptureActive(state.capture.status),
    isActive => {
      cancelTimeout?.();
      deadline = isActive ? services.clock.readTime().elapsedTime + CAPTURE_TIMEOUT_MS : Infinity;
      if (isActive) cancelTimeout = context.scheduleTimeout(checkDeadline, CAPTURE_TIMEOUT_MS);
    },
  );
  context.observeChanges(state => state.device.time, checkDeadline);
}

/** The driver is in another app when a capture ends, so an alert gives the result. */
function showCaptureResult({ store, services }: PipelineContext, status: CaptureStatus): void {
  if (status === 'idle' || status === 'armed' || status === 'triggered') {
    services.notifications.cancelAlert('capture');
    return;
  }
  const t = getTranslator(selectLanguage(store.getState()));
  const content = {
    title: t(`notifications.capture.${status}.title`),
    body: t(`notifications.capture.${status}.body`),
    buttons: [],
  };
  services.notifications.showAlert('capture', content, { screen: 'capture' });
}

export function startCapture(context: PipelineContext): void {
  startCaptureTimeout(context);
  context.observeChanges(
    state => state.capture.status,
    status => showCaptureResult(context, status),
  );
}
