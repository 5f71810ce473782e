import { normalizeKey } from '../../src/domain/licence/licenceKey';
import type { FakeServices } from '../services/createFakeServices';
import { getBackendTime } from './BackendState';

export const OTHER_DEVICE_ID = '9d4e6a70-1c52-3b8f-a7d3-60f5b2c8e914';

interface GrantOptions {
  kind: 'trial' | 'key';
  /** The phone number in E.164, or the key. */
  credential: string;
  /** Negative for a grant that has ended. */
  remainingMs: number;
  /** Defaults to this phone's. */
  deviceId?: string;
}

/** Records on the in-memory server a grant from the past, of which the app knows nothing. */
export function addServerGrant(
  { backend, clock, device }: FakeServices,
  { kind, credential, remainingMs, deviceId = device.deviceId }: GrantOptions,
): void {
  backend.grants.push({
    kind,
    credential: kind === 'key' ? normalizeKey(credential) : credential,
    deviceId,
    expiryTime: getBackendTime(backend, clock) + remainingMs,
    revocationTime: null,
  });
}
