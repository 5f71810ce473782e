import type { Period } from '../../../src/domain/statistics/period';
import type { ActContext, ScreenState } from '../ScreenState';
import {
  BUSY_DRIVER,
  failHistoryRead,
  installDriverWithLongValues,
  suspendHistoryRead,
} from './offerFixtures';

const FULL_HEIGHT = 940;

function createPeriodAction(period: Period): (context: ActContext) => Promise<void> {
  return async ({ press, t }) => {
    await press('tab-Statistics');
    await press(t(`statistics.period.${period}`));
  };
}

export const statisticsStates: ScreenState[] = [
  { ...BUSY_DRIVER, act: createPeriodAction('today') },
  {
    ...BUSY_DRIVER,
    name: '7-days',
    windowHeight: FULL_HEIGHT,
    act: createPeriodAction('last7Days'),
  },
  {
    ...BUSY_DRIVER,
    name: '30-days',
    windowHeight: FULL_HEIGHT,
    act: createPeriodAction('last30Days'),
  },
  { name: 'empty', driver: {}, act: createPeriodAction('today') },
  {
    ...BUSY_DRIVER,
    name: 'loading',
    arrange: suspendHistoryRead,
    act: createPeriodAction('today'),
  },
  {
    ...BUSY_DRIVER,
    name: 'load-failed',
    arrange: failHistoryRead,
    act: createPeriodAction('today'),
  },
  {
    name: 'long-values',
    windowHeight: FULL_HEIGHT,
    arrange: installDriverWithLongValues,
    act: createPeriodAction('last30Days'),
  },
];
