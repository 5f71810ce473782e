import type { KeyRefusal, TrialRefusal } from '../api/apiTypes';
import type { ApiResult, LicenceApi, RequestFailure } from '../api/createLicenceApi';
import type { AppThunk } from './AppStore';
import { applyLicenceToken, markTrialUsed } from './licenceSlice';
import { selectAccess } from './selectors/statusSelectors';

/** `expired`: the server accepted the request, but its period of access is over. */
export type GrantOutcome<Refusal> = 'granted' | 'expired' | Refusal | RequestFailure;

/** Resolves to whether a verified answer arrived. Without one, the cached licence stays. */
export function checkLicence(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    const result = await api.getLicence();
    return 'token' in result && dispatch(applyLicenceToken(result.token));
  };
}

export function requestGrant<Refusal>(
  sendRequest: (api: LicenceApi) => Promise<ApiResult<Refusal>>,
): AppThunk<Promise<GrantOutcome<Refusal>>> {
  return async (dispatch, getState, { api }) => {
    const result = await sendRequest(api);
    if ('failure' in result) {
      // The grant may exist although its response was lost. The driver does not wait for this check.
      if (result.failure === 'unreachable') void dispatch(checkLicence());
      return result.failure;
    }
    if (!dispatch(applyLicenceToken(result.token))) return 'unreachable';
    return selectAccess(getState()).isGranted ? 'granted' : 'expired';
  };
}

/** `phone` is in E.164. */
export function startTrial(phone: string): AppThunk<Promise<GrantOutcome<TrialRefusal>>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(requestGrant(api => api.startTrial(phone)));
    if (outcome !== 'device_used' && outcome !== 'number_used') return outcome;
    if (outcome === 'device_used') dispatch(markTrialUsed());

    // A repeated request is refused because of the trial that the first one started.
    await dispatch(checkLicence());
    const { kind, isGranted } = selectAccess(getState());
    return kind === 'trial' && isGranted ? 'granted' : outcome;
  };
}

export function activateKey(key: string): AppThunk<Promise<GrantOutcome<KeyRefusal>>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(requestGrant(api => api.activateKey(key)));
    // The answer describes the grant that ends last, and a new key's days follow the trial's.
    const addedNoTime = outcome === 'granted' && selectAccess(getState()).kind === 'trial';
    return addedNoTime ? 'expired' : outcome;
  };
}
