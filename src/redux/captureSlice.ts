import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Capture } from '../domain/capture/Capture';
import type { Source } from '../domain/offer/Offer';
import { toIsoString } from '../domain/time';
import type { AppThunk } from './AppStore';
import type { LoadState } from './storageSlice';

export type CaptureStatus =
  | 'idle'
  /** The next offer screen is saved. */
  | 'armed'
  /** After "Capture now": the next screen of a driver app is saved, whatever it shows. */
  | 'triggered'
  | 'saved'
  | 'save_failed'
  | 'timed_out';

export interface CaptureState {
  status: CaptureStatus;
  loadState: LoadState;
  /** Newest first. */
  captures: Capture[];
}

const initialState: CaptureState = { status: 'idle', loadState: 'loading', captures: [] };

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    setCaptureStatus: (state, { payload }: PayloadAction<CaptureStatus>) => {
      state.status = payload;
    },
    dismissCaptureResult: state => {
      if (!isCaptureActive(state.status)) state.status = 'idle';
    },
    setCaptures: (state, { payload }: PayloadAction<Capture[]>) => {
      state.loadState = 'loaded';
      state.captures = [...payload].sort((left, right) =>
        left.createdAt < right.createdAt ? 1 : -1,
      );
    },
    markLoadFailed: state => {
      state.loadState = 'failed';
    },
  },
});

export const { setCaptureStatus, dismissCaptureResult } = captureSlice.actions;

export function isCaptureActive(status: CaptureStatus): boolean {
  return status === 'armed' || status === 'triggered';
}

export function loadCaptures(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(captureSlice.actions.setCaptures(await services.captureStorage.listCaptures()));
    } catch {
      dispatch(captureSlice.actions.markLoadFailed());
    }
  };
}

export function saveCapture(source: Source, nodeTreeJson: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Disarm before the write, so that the next frame is not saved too.
    dispatch(setCaptureStatus('idle'));
    const createdAt = toIsoString(services.clock.readTime().wallTime);
    try {
      await services.captureStorage.saveCapture({ id: nanoid(), createdAt, source, nodeTreeJson });
    } catch {
      dispatch(setCaptureStatus('save_failed'));
      return;
    }
    await dispatch(loadCaptures());
    dispatch(setCaptureStatus('saved'));
  };
}

/** Rejects if the file cannot be deleted. */
export function deleteCapture(captureId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.captureStorage.deleteCapture(captureId);
    dispatch(dismissCaptureResult());
    await dispatch(loadCaptures());
  };
}
