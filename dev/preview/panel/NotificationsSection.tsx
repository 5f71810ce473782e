import type { ReactElement } from 'react';
import type {
  NotificationContent,
  NotificationTarget,
} from '../../../src/services/NotificationService';
import type { FakeServices } from '../../services/createFakeServices';
import type { FakeNotificationService } from '../../services/FakeNotificationService';
import { Section } from './controls';

const MAX_RIDE_COUNT = 2;

interface PostedNotification extends NotificationContent {
  id: string;
  kind: 'Status' | 'Alert' | 'Ride';
  target: NotificationTarget;
}

function listNotifications(service: FakeNotificationService): PostedNotification[] {
  const { status, alerts, rides } = service;
  const posted: PostedNotification[] = [];
  if (status) posted.push({ ...status, id: 'status', kind: 'Status', target: { screen: 'home' } });
  for (const [id, alert] of alerts) posted.push({ ...alert, id, kind: 'Alert' });
  for (const [id, ride] of [...rides].slice(-MAX_RIDE_COUNT).reverse()) {
    posted.push({ ...ride, id, kind: 'Ride', target: { screen: 'offer', offerId: id } });
  }
  return posted;
}

export function NotificationsSection({ services }: { services: FakeServices }): ReactElement {
  const { notifications, permissions } = services;
  if (!permissions.areNotificationsEnabled) {
    return (
      <Section title="Notifications">
        <p className="hint">Laqta is not allowed to show notifications.</p>
      </Section>
    );
  }
  return (
    <Section title="Notifications">
      {listNotifications(notifications).map(({ id, kind, title, body, buttons, target }) => (
        <article key={id} className="notification" aria-label={`${kind} notification`} dir="auto">
          <button className="content" onClick={() => notifications.openNotification(target)}>
            <strong>{title}</strong>
            <span className="hint">{body}</span>
          </button>
          {buttons.map(({ action, label }) => (
            <button key={action} onClick={() => notifications.pressAction(action)}>
              {label}
            </button>
          ))}
        </article>
      ))}
    </Section>
  );
}
