import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Action = 'pause' | 'resume' | 'capture';
type Button = { action: Action; label: string };
type Content = { title: string; body: string; buttons: Button[] };
type Labels = {
  statusChannel: string;
  rideChannel: string;
  alertChannel: string;
  serviceOffTitle: string;
  serviceOffBody: string;
};
type Target = { screen: string; offerId?: string | null };
type PendingAction = { actionId: number; action: Action };

export interface Spec extends TurboModule {
  setLabels(labels: Labels): void;
  showStatus(content: Content): void;
  showRide(offerId: string, content: Content): void;
  cancelRides(): void;
  showAlert(alertId: string, content: Content, target: Target): void;
  cancelAlert(alertId: string): void;
  /** Oldest first. `actionId` is positive and increases within one process. */
  getPendingActions(): PendingAction[];
  completeAction(actionId: number): void;
  /** Returns and clears the target of the last notification that the driver opened. */
  takeOpenedTarget(): Target | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaNotifications');
