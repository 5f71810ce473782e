import { showState } from './showState';
import { STATES_BY_SCREEN } from './states';
import { waitUntilStable } from './waitUntilStable';

const states = Object.entries(STATES_BY_SCREEN).flatMap(([screen, screenStates]) =>
  screenStates.map(state => ({
    ...state,
    screen,
    id: state.name ? `${screen}-${state.name}` : screen,
  })),
);

window.listStates = () =>
  states.map(({ id, screen, windowHeight }) => ({ id, screen, windowHeight }));

window.showState = (stateId, language) => {
  const [state, duplicate] = states.filter(({ id }) => id === stateId);
  if (!state || duplicate) throw new Error(`stateId=${stateId} must name exactly one state`);
  return showState(state, language);
};

window.waitUntilStable = waitUntilStable;
