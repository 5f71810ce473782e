import type { Unsubscribe } from './Unsubscribe';

export type NotificationAction = 'pause' | 'resume' | 'capture';

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  { screen: 'home' | 'access' | 'capture' } | { screen: 'offer'; offerId: string };

export interface NotificationContent {
  title: string;
  body: string;
  buttons: { action: NotificationAction; label: string }[];
}

/** A new alert replaces the previous one with the same ID. */
export type AlertId = 'access' | 'app_unreadable' | 'capture';

/** Translations that native code needs when JavaScript is not running. */
export interface NotificationLabels {
  statusChannel: string;
  rideChannel: string;
  alertChannel: string;
  serviceOffTitle: string;
  serviceOffBody: string;
}

export interface NotificationService {
  setLabels(labels: NotificationLabels): void;
  /** Shows or replaces the persistent status notification, which opens Home. */
  showStatus(content: NotificationContent): void;
  /** Shows or replaces the notification of one offer, which opens that offer. */
  showRide(offerId: string, content: NotificationContent): void;
  cancelRides(): void;
  showAlert(alertId: AlertId, content: NotificationContent, target: NotificationTarget): void;
  cancelAlert(alertId: AlertId): void;
  /**
   * An action from before the subscription is delivered synchronously, during this call. An action
   * stays stored, and a Pause blocks taps, until the listener's promise resolves.
   */
  onAction(listener: (action: NotificationAction) => Promise<void>): Unsubscribe;
  /** Also delivers, once, the target of the notification that launched the UI. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}
