import type { Settings, SkippableSetupStep } from '../settings/Settings';
import type { ServiceState } from '../status/Status';

export const SETUP_STEPS = ['accessibility', 'notifications', 'battery'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export type StepStatus = 'done' | 'pending' | 'skipped' | 'not_responding';
export type StepStatuses = Record<SetupStep, StepStatus>;

export interface SetupInput extends Pick<Settings, 'disclosureAccepted' | 'skippedSetupSteps'> {
  serviceState: ServiceState;
  areNotificationsEnabled: boolean;
  isBatteryExempt: boolean;
}

/** Without consent the service reads nothing, even if its switch is on. */
function getAccessibilityStatus({ disclosureAccepted, serviceState }: SetupInput): StepStatus {
  if (!disclosureAccepted || serviceState === 'off') return 'pending';
  return serviceState === 'running' ? 'done' : 'not_responding';
}

export function getStepStatuses(input: SetupInput): StepStatuses {
  function getSkippableStatus(step: SkippableSetupStep, isDone: boolean): StepStatus {
    if (isDone) return 'done';
    return input.skippedSetupSteps.includes(step) ? 'skipped' : 'pending';
  }
  return {
    accessibility: getAccessibilityStatus(input),
    notifications: getSkippableStatus('notifications', input.areNotificationsEnabled),
    battery: getSkippableStatus('battery', input.isBatteryExempt),
  };
}

/** The first step that is neither done nor skipped. Onboarding continues only without one. */
export function findBlockingStep(statuses: StepStatuses): SetupStep | undefined {
  return SETUP_STEPS.find(step => statuses[step] !== 'done' && statuses[step] !== 'skipped');
}

export function countDoneSteps(statuses: StepStatuses): number {
  return SETUP_STEPS.filter(step => statuses[step] === 'done').length;
}
