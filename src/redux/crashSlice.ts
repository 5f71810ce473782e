import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createCrashReport, type CrashReport } from '../domain/crash/createCrashReport';
import type { AppThunk } from './AppStore';

export interface CrashState {
  /** The latest report. It leaves the phone only when the driver sends it to support. */
  report: CrashReport | null;
}

const initialState: CrashState = { report: null };

export const crashSlice = createSlice({
  name: 'crash',
  initialState,
  reducers: {
    setCrashReport: (_state, { payload }: PayloadAction<CrashReport>) => ({ report: payload }),
    deleteCrashReport: () => initialState,
  },
});

export const { deleteCrashReport } = crashSlice.actions;

/** Resolves when the report is stored. */
export function reportCrash(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence }) => {
    const report = createCrashReport(error, services.device.getAppVersion());
    services.logger.warn(`Caught ${report.errorName} at ${report.frameLocations.join(', ')}`);
    // A read that finished later would replace this report with the stored one.
    await persistence.waitUntilRead('crash');
    dispatch(crashSlice.actions.setCrashReport(report));
    await persistence.flushWrites();
  };
}
