import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { COUNTRIES } from '../domain/country';
import type { Settings } from '../domain/settings/Settings';
import { changeCountry } from './sharedActions';

export const DEFAULT_SETTINGS: Settings = {
  country: 'JO',
  currency: 'JOD',
  ageConfirmed: false,
  running: true,
  appAEnabled: true,
  appBEnabled: false,
  pauseAfterAccept: false,
  voiceEnabled: true,
  voiceLang: null,
  quietOnSilent: true,
  disclosureAccepted: false,
  language: null,
  appearance: 'system',
  skippedSetupSteps: [],
  onboardingCompleted: false,
};

/** The country and its currency change through `changeCountry`. */
export type SettingsUpdate = Partial<Omit<Settings, 'country' | 'currency'>>;

function applyCountryRules(settings: Settings): Settings {
  const { currency, sources } = COUNTRIES[settings.country];
  return { ...settings, currency, appBEnabled: settings.appBEnabled && sources.includes('B') };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<SettingsUpdate>) =>
      applyCountryRules({ ...state, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(changeCountry, (state, { payload: country }) =>
      applyCountryRules({ ...state, country }),
    );
  },
});

export const { updateSettings } = settingsSlice.actions;
