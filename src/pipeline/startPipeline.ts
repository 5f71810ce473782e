import type { AppStore, RootState } from '../redux/AppStore';
import { refreshDevice, updateDevice } from '../redux/deviceSlice';
import { verifyStoredLicence } from '../redux/licenceSlice';
import { waitUntil } from '../redux/observeStore';
import { REQUIRED_KEYS } from '../redux/persistence/persistConfigs';
import type { Services } from '../services/Services';
import { startCapture } from './capture/startCapture';
import { startLicenceTasks } from './licence/startLicenceTasks';
import { startNotificationActions } from './notifications/startNotificationActions';
import { startNotificationLabels } from './notifications/startNotificationLabels';
import { startStatusNotification } from './notifications/startStatusNotification';
import { startUnreadableAlert } from './notifications/startUnreadableAlert';
import { startOfferProcessing } from './offers/startOfferProcessing';
import { createPipelineContext, type PipelineContext } from './PipelineContext';
import { startDeviceMonitor } from './startDeviceMonitor';
import { startReadRetries } from './startReadRetries';
import { startStorageMaintenance } from './startStorageMaintenance';
import { startTimeUpdates } from './startTimeUpdates';

/** History is not among these keys: no decision waits for it. */
function isStoredStateLoaded({ storage: { loadStates } }: RootState): boolean {
  return (
    REQUIRED_KEYS.every(key => loadStates[key] === 'loaded') && loadStates.pipeline !== 'loading'
  );
}

async function startTasks(context: PipelineContext): Promise<void> {
  const { store } = context;
  startReadRetries(context);
  await waitUntil(store, isStoredStateLoaded);
  try {
    store.dispatch(verifyStoredLicence());
    startTimeUpdates(context);
    startNotificationLabels(context);
    // A Pause from before the process started must apply before the first snapshot.
    startNotificationActions(context);
    startUnreadableAlert(context);
    startOfferProcessing(context);
    startCapture(context);
    startDeviceMonitor(context);
    startStorageMaintenance(context);
    startStatusNotification(context);
    context.catchErrors(startLicenceTasks)(context);
    await store.dispatch(refreshDevice());
  } finally {
    store.dispatch(updateDevice({ isReady: true }));
  }
}

/** Starts everything that runs without a UI, for the lifetime of the process. */
export function startPipeline(store: AppStore, services: Services): void {
  const context = createPipelineContext(store, services);
  context.catchErrors(startTasks)(context);
}
