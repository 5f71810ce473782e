import { useEffect, useState } from 'react';
import type { SetupStep, StepStatuses } from '../../domain/setup/setupSteps';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { updateDevice } from '../../redux/deviceSlice';
import { useOpenSystemScreen } from '../../hooks/useOpenSystemScreen';

export type SetupProblem = 'stillOff' | 'notResponding' | 'notificationsBlocked';

interface SetupActions {
  openStep: (step: SetupStep) => void;
  /** Why a step that the driver has attempted is not done. */
  findProblem: (step: SetupStep) => SetupProblem | null;
}

export function useSetupActions(statuses: StepStatuses): SetupActions {
  const dispatch = useAppDispatch();
  const { device, permissions } = useServices();
  const openSystemScreen = useOpenSystemScreen();
  const disclosureAccepted = useAppSelector(state => state.settings.disclosureAccepted);
  const [hasReturnedSinceConsent, setHasReturnedSinceConsent] = useState(false);
  const [isPromptBlocked, setIsPromptBlocked] = useState(false);

  useEffect(
    () => device.onForeground(() => setHasReturnedSinceConsent(disclosureAccepted)),
    [device, disclosureAccepted],
  );

  async function requestNotifications(): Promise<void> {
    // If the prompt cannot be shown, the settings screen is also the only way left.
    const result = await permissions.requestNotifications().catch(() => 'blocked');
    setIsPromptBlocked(result === 'blocked');
    dispatch(updateDevice({ areNotificationsEnabled: result === 'granted' }));
  }

  function openStep(step: SetupStep): void {
    const canPrompt = step === 'notifications' && statuses[step] !== 'done' && !isPromptBlocked;
    if (canPrompt) void requestNotifications();
    else openSystemScreen(step);
  }

  function findProblem(step: SetupStep): SetupProblem | null {
    if (statuses[step] === 'done') return null;
    if (statuses[step] === 'not_responding') return 'notResponding';
    if (step === 'accessibility' && hasReturnedSinceConsent) return 'stillOff';
    return step === 'notifications' && isPromptBlocked ? 'notificationsBlocked' : null;
  }

  return { openStep, findProblem };
}
