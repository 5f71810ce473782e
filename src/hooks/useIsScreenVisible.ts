import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/Unsubscribe';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Whether this screen is the focused route and the app is in front. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return isFocused && isInForeground;
}
