import type { ComponentType } from 'react';
import { findBlockingStep } from '../domain/setup/setupSteps';
import type { RootState } from '../redux/AppStore';
import { selectStepStatuses } from '../redux/selectors/setupSelectors';
import { CaptureDetailScreen } from '../screens/capture/CaptureDetailScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { DisclosureScreen } from '../screens/disclosure/DisclosureScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { RootStackParamList } from './routes';

export const SETUP_SCREENS: [keyof RootStackParamList, ComponentType][] = [
  ['Welcome', WelcomeScreen],
  ['Disclosure', DisclosureScreen],
  ['Setup', SetupScreen],
  ['Settings', SettingsScreen],
  ['Privacy', PrivacyScreen],
  ['Support', SupportScreen],
  ['Capture', CaptureScreen],
  ['CaptureDetail', CaptureDetailScreen],
];

/** The stack at launch, bottom first. An unfinished onboarding resumes at its first open step. */
export function selectInitialRouteNames(state: RootState): (keyof RootStackParamList)[] {
  const { onboardingCompleted, ageConfirmed, disclosureAccepted } = state.settings;
  if (onboardingCompleted) return ['Tabs'];
  if (!ageConfirmed) return ['Welcome'];
  if (!disclosureAccepted) return ['Welcome', 'Disclosure'];
  if (findBlockingStep(selectStepStatuses(state))) return ['Welcome', 'Setup'];
  return ['Welcome', 'Setup', 'Access'];
}
