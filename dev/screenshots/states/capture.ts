import type { ScreenSnapshot } from '../../../src/domain/parsing/ScreenSnapshot';
import { HOUR_MS, MINUTE_MS, toIsoString } from '../../../src/domain/time';
import { formatDateTime } from '../../../src/i18n/dateFormat';
import { createIdleScreen, createOfferScreen } from '../../screens/offerScreens';
import type { ActContext, ArrangeContext, ScreenState } from '../ScreenState';
import { pressInSettings } from './settings';

const ROUTE = {
  pickup: 'بوليفارد العبدلي',
  destination: 'سيتي مول، شارع الملك عبدالله الثاني، قرب المدينة الطبية، عمّان',
};

/** The first snapshot is the newest, and has the clock's start as its time. */
function storeCaptures({ services, now }: ArrangeContext, ...snapshots: ScreenSnapshot[]): void {
  services.captureStorage.captures = snapshots.map((snapshot, index) => ({
    id: `capture-${index}`,
    createdAt: toIsoString(now - index * 20 * HOUR_MS),
    source: snapshot.source,
    nodeTreeJson: JSON.stringify(snapshot),
  }));
}

function openCaptures(context: ActContext): Promise<void> {
  return pressInSettings(context, 'capture.title');
}

function createArmedState(name: string, actWhileArmed?: ScreenState['act']): ScreenState {
  return {
    name,
    driver: {},
    act: async context => {
      await pressInSettings(context, 'capture.title', 'capture.start');
      await actWhileArmed?.(context);
    },
  };
}

function createDetailState(name: string, snapshot: ScreenSnapshot): ScreenState {
  return {
    name,
    driver: {},
    arrange: context => storeCaptures(context, snapshot),
    act: async context => {
      await openCaptures(context);
      await context.press(formatDateTime(context.language, context.now));
    },
  };
}

const list: ScreenState = {
  driver: {},
  arrange: context =>
    storeCaptures(
      context,
      createOfferScreen(),
      createOfferScreen({ source: 'B' }),
      createIdleScreen(),
    ),
  act: openCaptures,
};

export const captureStates: ScreenState[] = [
  list,
  { name: 'empty', driver: {}, act: openCaptures },
  {
    ...list,
    name: 'service-off',
    arrange: ({ services }) => services.accessibility.setState('off'),
  },
  {
    ...list,
    name: 'load-failed',
    arrange: ({ services }) => (services.captureStorage.isFailing = true),
  },
  {
    ...list,
    name: 'delete',
    act: async context => {
      const { press, t, language, now } = context;
      await openCaptures(context);
      await press(t('capture.deletion.action', { time: formatDateTime(language, now) }));
    },
  },
  createArmedState('armed'),
  createArmedState('triggered', ({ services }) => services.notifications.pressAction('capture')),
  createArmedState('timed-out', ({ services }) => services.clock.advanceTime(5 * MINUTE_MS)),
  createArmedState('saved', ({ services }) =>
    services.accessibility.showScreen(createOfferScreen()),
  ),
  createArmedState('save-failed', ({ services }) => {
    services.captureStorage.isFailing = true;
    services.accessibility.showScreen(createOfferScreen());
  }),
  { ...createDetailState('detail', createOfferScreen(ROUTE)), windowHeight: 1300 },
  createDetailState('detail-incomplete', createOfferScreen({ source: 'B', fare: null })),
  createDetailState('detail-no-offer', createIdleScreen()),
];
