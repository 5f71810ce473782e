import { refreshDevice, updateDevice } from '../redux/deviceSlice';
import type { PipelineContext } from './PipelineContext';

export function startDeviceMonitor({ store, services, catchErrors }: PipelineContext): void {
  services.accessibility.onStateChange(
    catchErrors(serviceState => store.dispatch(updateDevice({ serviceState }))),
  );
  services.network.onConnectivityChange(
    catchErrors(isOnline => store.dispatch(updateDevice({ isOnline }))),
  );
  services.device.onForeground(catchErrors(() => store.dispatch(refreshDevice())));
}
