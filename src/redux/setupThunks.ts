import type { Country } from '../domain/country';
import type { SkippableSetupStep } from '../domain/settings/Settings';
import type { AppThunk } from './AppStore';
import { updateSettings } from './settingsSlice';
import { changeCountry } from './sharedActions';

export function confirmCountryAndAge(country: Country): AppThunk {
  return (dispatch, getState) => {
    if (country !== getState().settings.country) dispatch(changeCountry(country));
    dispatch(updateSettings({ ageConfirmed: true }));
  };
}

export function skipSetupStep(step: SkippableSetupStep): AppThunk {
  return (dispatch, getState) => {
    const { skippedSetupSteps } = getState().settings;
    dispatch(updateSettings({ skippedSetupSteps: [...skippedSetupSteps, step] }));
  };
}
