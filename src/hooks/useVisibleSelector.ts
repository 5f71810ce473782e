import { useCallback, useSyncExternalStore } from 'react';
import type { RootState } from '../redux/AppStore';
import { useAppStore } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * `useAppSelector` for values that change with offers or the time. The UI shares its thread with
 * the pipeline, so a hidden screen unsubscribes, and reads the store again when it is shown.
 * `freezeOnBlur` would still run selectors, and does not apply while the app is in the background.
 * `selector` must return the same reference for the same state.
 */
export function useVisibleSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isVisible = useIsScreenVisible();
  const subscribeWhileVisible = useCallback(
    (listener: () => void) => (isVisible ? store.subscribe(listener) : () => undefined),
    [isVisible, store],
  );
  return useSyncExternalStore(subscribeWhileVisible, () => selector(store.getState()));
}
