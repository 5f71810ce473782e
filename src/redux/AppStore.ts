import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { LicenceApi } from '../api/createLicenceApi';
import type { Rule } from '../domain/rule/Rule';
import type { Settings } from '../domain/settings/Settings';
import type { BuildConfig } from '../services/BuildConfig';
import type { Services } from '../services/Services';
import type { CaptureState } from './captureSlice';
import type { CrashState } from './crashSlice';
import type { DeviceState } from './deviceSlice';
import type { HistoryState } from './historySlice';
import type { LicenceState } from './licenceSlice';
import type { Persistence } from './persistence/Persistence';
import type { PipelineState } from './pipelineSlice';
import type { PurchaseState } from './purchaseSlice';
import type { StorageState } from './storageSlice';

export interface RootState {
  settings: Settings;
  rule: Rule;
  licence: LicenceState;
  pipeline: PipelineState;
  crash: CrashState;
  history: HistoryState;
  capture: CaptureState;
  device: DeviceState;
  purchase: PurchaseState;
  storage: StorageState;
}

export interface ThunkDependencies {
  services: Services;
  config: BuildConfig;
  api: LicenceApi;
  persistence: Persistence;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
