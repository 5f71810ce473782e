import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './AppStore';
import { acceptPurchase } from './licenceSlice';

/**
 * - `pending`: the store awaits the payment.
 * - `confirming`: paid, but not yet accepted by the server.
 * - `refused`: paid, but refused by the server.
 * - `owned`: accepted by the server, for this phone or another.
 */
export type PurchaseStatus = 'none' | 'pending' | 'confirming' | 'refused' | 'owned';

/** The store account's subscription. It is not stored, because the store lists it at each start. */
export interface PurchaseState {
  status: PurchaseStatus;
}

const initialState: PurchaseState = { status: 'none' };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    setPurchaseStatus: (state, { payload }: PayloadAction<PurchaseStatus>) => {
      state.status = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(acceptPurchase, state => {
      state.status = 'owned';
    });
  },
});

export const { setPurchaseStatus } = purchaseSlice.actions;

export function selectPurchaseStatus(state: RootState): PurchaseStatus {
  return state.purchase.status;
}
