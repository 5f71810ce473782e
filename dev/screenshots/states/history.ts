import type { ActContext, ScreenState } from '../ScreenState';
import {
  BUSY_DRIVER,
  failHistoryRead,
  installDriverWithLongValues,
  recordLatestOffer,
  showPendingOffer,
  suspendHistoryRead,
  UNREADABLE_OFFER,
} from './offerFixtures';

function openHistory({ press }: ActContext): Promise<void> {
  return press('tab-History');
}

export const historyStates: ScreenState[] = [
  { ...BUSY_DRIVER, act: openHistory },
  { ...BUSY_DRIVER, name: 'loading', arrange: suspendHistoryRead, act: openHistory },
  { ...BUSY_DRIVER, name: 'load-failed', arrange: failHistoryRead, act: openHistory },
  { name: 'empty', driver: {}, act: openHistory },
  { name: '90-days', history: { offerCount: 27_000, dayCount: 90 }, act: openHistory },
  { name: 'several-days', history: { offerCount: 8, dayCount: 6 }, act: openHistory },
  {
    name: 'no-match',
    driver: {},
    act: async context => {
      recordLatestOffer(context, {});
      await openHistory(context);
      await context.press(context.t('offer.outcome.failed'));
    },
  },
  {
    ...BUSY_DRIVER,
    name: 'unreadable-pages',
    arrange: ({ services }) =>
      (services.storage.shouldFailRead = key => key.includes('2027-03-10')),
    act: openHistory,
  },
  {
    ...BUSY_DRIVER,
    name: 'missing-fields',
    act: context => {
      recordLatestOffer(context, UNREADABLE_OFFER);
      return openHistory(context);
    },
  },
  {
    ...BUSY_DRIVER,
    name: 'pending',
    act: context => showPendingOffer(context).then(() => openHistory(context)),
  },
  { name: 'long-values', arrange: installDriverWithLongValues, act: openHistory },
];
