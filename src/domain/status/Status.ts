/** `disconnected`: switched on in system settings, but the system has not bound the service. */
export type ServiceState = 'off' | 'running' | 'disconnected';

/** What Home, the power button and the status notification show. */
export type Status =
  | 'service_off'
  | 'service_not_responding'
  | 'paused'
  | 'fare_not_set'
  | 'no_access'
  | 'apps_not_installed'
  | 'apps_off'
  | 'app_unreadable'
  | 'running';
