import { DAY_MS } from '../../../src/domain/time';
import { addServerGrant, OTHER_DEVICE_ID } from '../../server/addServerGrant';
import type { ScreenState } from '../ScreenState';
import {
  createGrantFormState,
  listCommonInputs,
  type GrantFormInput,
} from './createGrantFormState';

const text = 'DEM0-DAYS-0000-0030';
const pastGrant = { kind: 'key', credential: text, remainingMs: -DAY_MS } as const;

const inputs: GrantFormInput[] = [
  ...listCommonInputs(text),
  { name: 'format-error', text: 'dem0 days 00' },
  { name: 'unknown', text: 'W7MQ-4KXM-9HDW-2RNM' },
  {
    name: 'used-elsewhere',
    text,
    changeServices: services =>
      addServerGrant(services, { ...pastGrant, deviceId: OTHER_DEVICE_ID }),
  },
  { name: 'revoked', text, changeServices: ({ server }) => server.revokeKey(text) },
  { name: 'expired', text, changeServices: services => addServerGrant(services, pastGrant) },
];

export const keyEntryStates: ScreenState[] = inputs.map(input =>
  createGrantFormState('key', input),
);
