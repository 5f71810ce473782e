import type { ScreenState } from '../ScreenState';

export const launchStates: ScreenState[] = [
  { arrange: ({ services }) => services.storage.suspendReads(() => true) },
  {
    name: 'storage-failed',
    arrange: ({ services }) => (services.storage.shouldFailRead = () => true),
  },
  {
    name: 'crashed',
    driver: {},
    arrange: ({ services }) => {
      // React logs each error that a boundary catches, which would fail the picture.
      console.error = () => undefined;
      services.notifications.onOpen = () => {
        throw new Error('Simulated UI failure');
      };
    },
  },
];
