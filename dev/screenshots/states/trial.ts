import { DAY_MS } from '../../../src/domain/time';
import { addServerGrant } from '../../server/addServerGrant';
import type { ScreenState } from '../ScreenState';
import {
  createGrantFormState,
  listCommonInputs,
  type GrantFormInput,
} from './createGrantFormState';

const text = '079 000 0001';

const inputs: GrantFormInput[] = [
  ...listCommonInputs(text),
  { name: 'format-error', text: '06 500 0000' },
  { name: 'number-used', text, changeServices: ({ server }) => (server.mode = 'refuse') },
  {
    name: 'device-used',
    text,
    changeServices: services =>
      addServerGrant(services, {
        kind: 'trial',
        credential: '+962790000002',
        remainingMs: -DAY_MS,
      }),
  },
  {
    name: 'invalid-number',
    text,
    changeServices: ({ server }) => {
      server.mode = 'refuse';
      server.trialRefusal = 'invalid_number';
    },
  },
];

export const trialStates: ScreenState[] = inputs.map(input => createGrantFormState('trial', input));
