import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  advanceLicenceClock,
  createLicenceClock,
  type LicenceClock,
} from '../domain/licence/licenceClock';
import { verifyLicenceToken, type LicenceClaims } from '../domain/licence/verifyLicenceToken';
import { SECOND_MS, toIsoString, type ClockReading } from '../domain/time';
import type { Purchase } from '../services/BillingService';
import type { AppThunk } from './AppStore';
import { updateTime } from './sharedActions';

export interface LicenceState {
  token: string | null;
  /** Never stored: only a verified token sets it. */
  claims: LicenceClaims | null;
  /** The server's time of its last verified answer. */
  lastCheckedAt: string | null;
  /** `null` until the first verified answer. */
  clock: LicenceClock | null;
  /** What the store last said of the subscription. */
  isAutoRenewing: boolean;
  /** The last purchase that the server accepted from this phone. */
  acceptedPurchaseToken: string | null;
  hasUsedTrial: boolean;
  /** Identifies the last expiry notice, so that a restart does not repeat it. */
  lastNoticeId: string | null;
}

interface VerifiedAnswer {
  token: string;
  claims: LicenceClaims;
  reading: ClockReading;
}

const initialState: LicenceState = {
  token: null,
  claims: null,
  lastCheckedAt: null,
  clock: null,
  isAutoRenewing: true,
  acceptedPurchaseToken: null,
  hasUsedTrial: false,
  lastNoticeId: null,
};

export const licenceSlice = createSlice({
  name: 'licence',
  initialState,
  reducers: {
    applyAnswer: (
      state,
      { payload: { token, claims, reading } }: PayloadAction<VerifiedAnswer>,
    ) => {
      const serverTime = Math.round(claims.iat * SECOND_MS);
      const lastServerTime = state.lastCheckedAt ? Date.parse(state.lastCheckedAt) : -Infinity;
      if (serverTime < lastServerTime) return;
      if (claims.kind !== 'none') {
        state.token = token;
        state.claims = claims;
      }
      if (claims.kind === 'trial') state.hasUsedTrial = true;
      // A replayed answer must not turn the licence clock back.
      if (serverTime > lastServerTime) {
        state.lastCheckedAt = toIsoString(serverTime);
        state.clock = createLicenceClock(serverTime, reading);
      }
    },
    setClaims: (state, { payload }: PayloadAction<LicenceClaims | null>) => {
      state.claims = payload;
    },
    setAutoRenewing: (state, { payload }: PayloadAction<boolean>) => {
      state.isAutoRenewing = payload;
    },
    acceptPurchase: (state, { payload }: PayloadAction<Purchase>) => {
      state.acceptedPurchaseToken = payload.purchaseToken;
      state.isAutoRenewing = payload.isAutoRenewing;
    },
    markTrialUsed: state => {
      state.hasUsedTrial = true;
    },
    setLastNoticeId: (state, { payload }: PayloadAction<string | null>) => {
      state.lastNoticeId = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(updateTime, (state, { payload: reading }) => {
      state.clock &&= advanceLicenceClock(state.clock, reading);
    });
  },
});

export const { acceptPurchase, markTrialUsed, setAutoRenewing, setLastNoticeId } =
  licenceSlice.actions;

function verifyToken(token: string): AppThunk<LicenceClaims | null> {
  return (_dispatch, _getState, { services, config }) =>
    verifyLicenceToken(token, config.licencePublicKey, services.device.getDeviceId());
}

/** Applies a token from the server. Returns whether it passed verification. */
export function applyLicenceToken(token: string): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const claims = dispatch(verifyToken(token));
    if (claims) {
      dispatch(
        licenceSlice.actions.applyAnswer({ token, claims, reading: services.clock.readTime() }),
      );
    }
    return claims !== null;
  };
}

export function verifyStoredLicence(): AppThunk {
  return (dispatch, getState) => {
    const { token } = getState().licence;
    if (token) dispatch(licenceSlice.actions.setClaims(dispatch(verifyToken(token))));
  };
}
