import type { ScreenState } from '../ScreenState';

export const launchStates: ScreenState[] = [
  { arrange: ({ services }) => services.storage.suspendReads(() => true) },
  {
    name: 'storage-failed',
    arrange: ({ services }) => (services.storage.shouldFailRead = () => true),
  },
];
