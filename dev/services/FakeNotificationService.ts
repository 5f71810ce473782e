import type {
  AlertId,
  NotificationAction,
  NotificationContent,
  NotificationLabels,
  NotificationService,
  NotificationTarget,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class FakeNotificationService implements NotificationService {
  labels: NotificationLabels | null = null;
  status: NotificationContent | null = null;
  /** By offer ID. */
  readonly rides = new Map<string, NotificationContent>();
  readonly alerts = new Map<AlertId, NotificationContent & { target: NotificationTarget }>();

  private actionListener: ((action: NotificationAction) => Promise<void>) | null = null;
  private storedAction: NotificationAction | null = null;
  private openListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

  setLabels(labels: NotificationLabels): void {
    this.labels = labels;
  }

  showStatus(content: NotificationContent): void {
    this.status = content;
  }

  showRide(offerId: string, content: NotificationContent): void {
    this.rides.set(offerId, content);
  }

  cancelRides(): void {
    this.rides.clear();
  }

  showAlert(alertId: AlertId, content: NotificationContent, target: NotificationTarget): void {
    this.alerts.set(alertId, { ...content, target });
  }

  cancelAlert(alertId: AlertId): void {
    this.alerts.delete(alertId);
  }

  onAction(listener: (action: NotificationAction) => Promise<void>): Unsubscribe {
    this.actionListener = listener;
    if (this.storedAction) this.pressAction(this.storedAction);
    return () => (this.actionListener = null);
  }

  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe {
    this.openListener = listener;
    if (this.launchTarget) this.openNotification(this.launchTarget);
    return () => (this.openListener = null);
  }

  pressAction(action: NotificationAction): void {
    this.storedAction = this.actionListener ? null : action;
    void this.actionListener?.(action);
  }

  openNotification(target: NotificationTarget): void {
    this.launchTarget = this.openListener ? null : target;
    this.openListener?.(target);
  }
}
