import type { Status } from '../domain/status/Status';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const STATUS_STYLES: Record<Status, { icon: IconName; tone: Tone }> = {
  service_off: { icon: 'eye-off-outline', tone: 'danger' },
  service_not_responding: { icon: 'alert-outline', tone: 'danger' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  fare_not_set: { icon: 'cash-edit', tone: 'warning' },
  no_access: { icon: 'lock-outline', tone: 'danger' },
  apps_not_installed: { icon: 'cellphone-remove', tone: 'warning' },
  apps_off: { icon: 'toggle-switch-off-outline', tone: 'warning' },
  app_unreadable: { icon: 'text-box-remove-outline', tone: 'danger' },
  running: { icon: 'lightning-bolt', tone: 'success' },
};
