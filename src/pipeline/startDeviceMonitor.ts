import { refreshDevice, updateDevice } from '../redux/deviceSlice';
import { selectStatus } from '../redux/selectors/statusSelectors';
import type { PipelineContext } from './PipelineContext';

export function startDeviceMonitor(context: PipelineContext): void {
  const { store, services, catchErrors, observeChanges } = context;
  services.accessibility.onStateChange(
    catchErrors(serviceState => store.dispatch(updateDevice({ serviceState }))),
  );
  services.network.onConnectivityChange(
    catchErrors(isOnline => store.dispatch(updateDevice({ isOnline }))),
  );
  services.device.onForeground(catchErrors(() => store.dispatch(refreshDevice())));
  // A driver app can be installed while this app stays in the background.
  observeChanges(
    state => state.device.time,
    () => selectStatus(store.getState()) !== 'running' && store.dispatch(refreshDevice()),
  );
}
