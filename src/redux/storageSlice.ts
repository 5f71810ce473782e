import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import type { AppThunk } from './AppStore';
import type { PersistKey } from './persistence/persistConfigs';

export type LoadState = 'loading' | 'loaded' | 'failed';

export interface StorageState {
  loadStates: Record<PersistKey, LoadState>;
  hasFailedWrite: boolean;
}

/** redux-persist's action. `isPartial` enables writes of a key whose read is still in progress. */
export interface RehydrateAction extends UnknownAction {
  type: typeof REHYDRATE;
  key: PersistKey;
  payload?: unknown;
  err?: unknown;
  isPartial?: boolean;
}

const initialState: StorageState = {
  loadStates: {
    settings: 'loading',
    rule: 'loading',
    licence: 'loading',
    pipeline: 'loading',
    crash: 'loading',
    history: 'loading',
  },
  hasFailedWrite: false,
};

function isRehydrateAction(action: UnknownAction): action is RehydrateAction {
  return action.type === REHYDRATE;
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    markKeyLoading: (state, { payload: key }: PayloadAction<PersistKey>) => {
      state.loadStates[key] = 'loading';
    },
    setFailedWrite: (state, { payload }: PayloadAction<boolean>) => {
      state.hasFailedWrite = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isRehydrateAction, (state, { key, err, isPartial }) => {
      if (!isPartial) state.loadStates[key] = err ? 'failed' : 'loaded';
    });
  },
});

export const { markKeyLoading, setFailedWrite } = storageSlice.actions;

/** Repeats every failed read and write. The result appears in the state. */
export function retryStorage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { persistence }) => {
    await Promise.all([persistence.retryFailedReads(), persistence.retryFailedWrites()]);
  };
}

export function retryFailedWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.retryFailedWrites();
}

/** Resolves when the writes of all earlier actions have finished. */
export function flushWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}
