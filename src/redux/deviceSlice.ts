import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../domain/settings/Settings';
import type { ServiceState } from '../domain/status/Status';
import type { DriverApp } from '../services/AccessibilityService';
import type { Permissions } from '../services/PermissionService';
import type { AppThunk } from './AppStore';
import { updateTime } from './sharedActions';

/** What the app last observed of the phone. It is not stored. */
export interface DeviceState extends Permissions {
  /** Whether stored state is loaded, the licence verified and the fields below observed. */
  isReady: boolean;
  /** The wall time, updated each minute, so that selectors need no clock. */
  time: number;
  language: Language;
  serviceState: ServiceState;
  installedApps: DriverApp[];
  isOnline: boolean;
}

const initialState: DeviceState = {
  isReady: false,
  time: 0,
  language: 'en',
  serviceState: 'off',
  installedApps: [],
  isOnline: true,
  areNotificationsEnabled: false,
  isBatteryExempt: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDevice: (state, { payload }: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(updateTime, (state, { payload }) => {
      state.time = payload.wallTime;
    });
  },
});

export const { updateDevice } = deviceSlice.actions;

/** Reads again everything that the driver can change outside the app. */
export function refreshDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { accessibility, permissions, device } }) => {
    const [serviceState, installedApps, currentPermissions] = await Promise.all([
      accessibility.getState(),
      accessibility.getInstalledDriverApps(),
      permissions.getPermissions(),
    ]);
    const language = device.getLanguage();
    dispatch(updateDevice({ serviceState, installedApps, language, ...currentPermissions }));
  };
}
