import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore, RootState } from './AppStore';

type ObservableStore = Pick<AppStore, 'getState' | 'subscribe'>;

/** Calls `onChange` after each action that changes the selected value. It may dispatch. */
export function observeStore<Value>(
  store: ObservableStore,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) onChange(value, previousValue);
  });
}

export function waitUntil(
  store: ObservableStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = observeStore(store, predicate, () => {
      unsubscribe();
      resolve();
    });
  });
}
