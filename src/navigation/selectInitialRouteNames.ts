import { findBlockingStep } from '../domain/setup/setupSteps';
import type { RootState } from '../redux/AppStore';
import { selectStepStatuses } from '../redux/selectors/setupSelectors';
import type { RootStackParamList } from './routes';

/** The stack at launch, bottom first. An unfinished onboarding resumes at its first open step. */
export function selectInitialRouteNames(state: RootState): (keyof RootStackParamList)[] {
  const { onboardingCompleted, ageConfirmed, disclosureAccepted } = state.settings;
  if (onboardingCompleted) return ['Tabs'];
  if (!ageConfirmed) return ['Welcome'];
  if (!disclosureAccepted) return ['Welcome', 'Disclosure'];
  if (findBlockingStep(selectStepStatuses(state))) return ['Welcome', 'Setup'];
  return ['Welcome', 'Setup', 'Access'];
}
