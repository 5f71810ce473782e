import { AppState, type AppStateStatus } from 'react-native';
import { actAndFlush } from './renderApp';

// React Native's Jest preset replaces AppState with functions that keep no listeners.
const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the app to the background or the foreground. */
export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  return actAndFlush(() => listeners.forEach(listener => listener(appState)));
}
