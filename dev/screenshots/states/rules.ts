import type { ActContext, ScreenState } from '../ScreenState';
import { BUSY_DRIVER, installDriverWithLongValues, showPendingOffer } from './offerFixtures';

function createState(
  name?: string,
  editForm?: (context: ActContext) => Promise<void>,
): ScreenState {
  return {
    ...BUSY_DRIVER,
    name,
    act: async context => {
      await context.press('tab-Rules');
      await editForm?.(context);
    },
  };
}

const INVALID_FARES = {
  'fare-required': '',
  'fare-not-a-number': '2..5',
  'fare-ambiguous-comma': '2,500',
  'fare-not-positive': '0',
  'fare-too-many-decimals': '2.5555',
  'fare-above-limit': '501',
  'range-reversed': '10',
};

const INVALID_PICKUP_LIMITS = { 'pickup-not-an-integer': '2.5', 'pickup-out-of-range': '61' };

export const rulesStates: ScreenState[] = [
  createState(),
  {
    name: 'fare-not-set',
    driver: { rule: { minFare: null, maxPickupMin: null } },
    act: ({ press }) => press('tab-Rules'),
  },
  { name: 'minimum', driver: {}, act: ({ press }) => press('tab-Rules') },
  createState('any-fare', ({ press, t }) => press(t('rules.fare.mode.any'))),
  createState('typing', ({ typeText, t }) => typeText(t('rules.fare.from'), '3.')),
  createState('interrupted', async context => {
    await context.typeText(context.t('rules.fare.from'), '1');
    await showPendingOffer(context);
    await context.services.clock.advanceTime(500);
  }),
  createState('left-invalid', async ({ typeText, press, t }) => {
    await typeText(t('rules.fare.from'), '0');
    await press('tab-Home');
  }),
  ...Object.entries(INVALID_FARES).map(([name, text]) =>
    createState(name, ({ typeText, t }) => typeText(t('rules.fare.from'), text)),
  ),
  ...Object.entries(INVALID_PICKUP_LIMITS).map(([name, text]) =>
    createState(name, ({ typeText, t }) => typeText(t('rules.pickup.field'), text)),
  ),
  {
    name: 'long-values',
    arrange: installDriverWithLongValues,
    act: ({ press }) => press('tab-Rules'),
  },
];
