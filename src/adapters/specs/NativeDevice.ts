import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getDeviceId(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaDevice');
