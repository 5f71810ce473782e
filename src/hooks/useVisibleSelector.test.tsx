import { screen } from '@testing-library/react-native';
import { sendOffer } from '../../test/helpers/offerActions';
import { actAndFlush, pressControl, renderDriverApp } from '../../test/helpers/renderApp';
import { setAppState } from '../../test/helpers/setAppState';
import { selectHistoryDays, selectLatestOffers } from '../redux/selectors/historySelectors';
import { selectFareBuckets, selectRulePreview } from '../redux/selectors/statisticsSelectors';

const SELECTORS_BY_TAB = Object.entries({
  Rules: selectRulePreview,
  History: selectHistoryDays,
  Statistics: selectFareBuckets,
  Home: selectLatestOffers,
});

test.each([
  ['active', ['Home']],
  ['background', []],
] as const)('an offer in the %s app recomputes the tabs %j', async (appState, expectedTabs) => {
  const app = await renderDriverApp();
  await actAndFlush(() => sendOffer(app));
  for (const [tab] of SELECTORS_BY_TAB) await pressControl('tab', tab);
  await setAppState(appState);
  SELECTORS_BY_TAB.forEach(([, selector]) => selector.resetRecomputations());

  await actAndFlush(() => sendOffer(app, { fare: 5, pickup: 'Rainbow Street' }));

  const recomputed = SELECTORS_BY_TAB.filter(([, selector]) => selector.recomputations() > 0);
  expect(recomputed.map(([tab]) => tab)).toEqual(expectedTabs);
});

test('a tab is current when it is shown again', async () => {
  const app = await renderDriverApp();
  await pressControl('tab', 'Rules');
  await actAndFlush(() => sendOffer(app));

  await pressControl('tab', 'Home');

  expect(screen.getByLabelText('Accepted: 1')).toBeOnTheScreen();
});

test('a screen is current when the app returns to the foreground', async () => {
  const app = await renderDriverApp();
  await setAppState('background');
  await actAndFlush(() => sendOffer(app));

  await setAppState('active');

  expect(screen.getByLabelText('Accepted: 1')).toBeOnTheScreen();
});
