import { createSelector } from '@reduxjs/toolkit';
import { getStepStatuses, type StepStatuses } from '../../domain/setup/setupSteps';
import type { RootState } from '../AppStore';

export const selectStepStatuses = createSelector(
  [(state: RootState) => state.settings, (state: RootState) => state.device],
  ({ disclosureAccepted, skippedSetupSteps }, device): StepStatuses =>
    getStepStatuses({ ...device, disclosureAccepted, skippedSetupSteps }),
);
