import { z } from 'zod';
import type { Logger } from '../services/Logger';
import type { NotificationService, NotificationTarget } from '../services/NotificationService';
import type { Spec } from './specs/NativeNotifications';
import { subscribeToNativeEvent } from './subscribeToNativeEvent';

// Any app can start the launcher Activity, so a target is untrusted input.
const targetSchema: z.ZodType<NotificationTarget> = z.union([
  z.object({ screen: z.enum(['home', 'access', 'capture']) }),
  z.object({ screen: z.literal('offer'), offerId: z.string() }),
]);

export function createNotificationService(nativeModule: Spec, logger: Logger): NotificationService {
  return {
    setLabels: labels => nativeModule.setLabels(labels),
    showStatus: content => nativeModule.showStatus(content),
    showRide: (offerId, content) => nativeModule.showRide(offerId, content),
    cancelRides: () => nativeModule.cancelRides(),
    showAlert: (alertId, content, target) => nativeModule.showAlert(alertId, content, target),
    cancelAlert: alertId => nativeModule.cancelAlert(alertId),

    onAction(listener) {
      let lastDeliveredId = 0;
      function deliverActions(): void {
        for (const { actionId, action } of nativeModule.getPendingActions()) {
          if (actionId <= lastDeliveredId) continue;
          lastDeliveredId = actionId;
          listener(action).then(
            () => nativeModule.completeAction(actionId),
            () => logger.warn(`The listener rejected action=${action}, which stays pending`),
          );
        }
      }
      const unsubscribe = subscribeToNativeEvent('LaqtaNotificationAction', deliverActions);
      deliverActions();
      return unsubscribe;
    },

    onOpen(listener) {
      function deliverTarget(): void {
        const target = targetSchema.safeParse(nativeModule.takeOpenedTarget());
        if (target.success) listener(target.data);
      }
      const unsubscribe = subscribeToNativeEvent('LaqtaNotificationOpen', deliverTarget);
      deliverTarget();
      return unsubscribe;
    },
  };
}
