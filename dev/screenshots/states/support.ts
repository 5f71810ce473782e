import { reportCrash } from '../../../src/redux/crashSlice';
import type { ScreenState } from '../ScreenState';
import { pressInSettings } from './settings';

const RELEASE_STACK = [482113, 481920, 97344, 96871]
  .map(offset => `    at anonymous (address at index.android.bundle:1:${offset})`)
  .join('\n');

export const supportStates: ScreenState[] = [
  { driver: {}, act: context => pressInSettings(context, 'settings.support.title') },
  {
    name: 'crash-report',
    driver: {},
    act: async context => {
      await context.store.dispatch(
        reportCrash(Object.assign(new TypeError(), { stack: RELEASE_STACK })),
      );
      await pressInSettings(context, 'settings.support.title');
    },
  },
  {
    name: 'open-failed',
    driver: {},
    arrange: ({ services }) => (services.device.canOpenUrls = false),
    act: context => pressInSettings(context, 'settings.support.title', 'settings.support.openChat'),
  },
];
