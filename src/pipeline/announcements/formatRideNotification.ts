import type { TFunction } from 'i18next';
import type { Offer } from '../../domain/offer/Offer';
import { formatMoney, formatTimeAndDistance } from '../../i18n/offerFormat';
import type { NotificationContent } from '../../services/NotificationService';

/** The title has no address, because a locked phone can show it. */
export function formatRideNotification(
  t: TFunction,
  offer: Offer,
  appName: string,
  isPaused: boolean,
): NotificationContent {
  const { pickup, destination } = offer;
  const isAccepted = offer.outcome === 'accepted';
  const fare = offer.fare === null ? '' : formatMoney(t, offer.fare, offer.currency);
  const summary = [!isAccepted && fare, formatTimeAndDistance(t, offer), appName];
  const lines = [
    summary.filter(Boolean).join(' · '),
    pickup && t('notifications.ride.pickup', { pickup }),
    destination && t('notifications.ride.destination', { destination }),
    isPaused && t('notifications.ride.paused'),
  ];
  return {
    title: isAccepted
      ? t('notifications.ride.accepted', { fare })
      : t('notifications.ride.unconfirmed'),
    body: lines.filter(Boolean).join('\n'),
    buttons: isPaused ? [{ action: 'resume', label: t('notifications.action.resume') }] : [],
  };
}
