import { KEY_PREFIX } from 'redux-persist';
import type { FakeKeyValueStorage } from '../../services/FakeKeyValueStorage';

/** Reads what the app last stored. redux-persist serialises each field, and then the whole. */
export function readStoredSlice<State>(
  storage: FakeKeyValueStorage,
  slice: { name: string; getInitialState: () => State },
): State {
  const json = storage.values.get(KEY_PREFIX + slice.name) ?? '{}';
  const fields = Object.entries(JSON.parse(json) as Record<string, string>).map(
    ([name, value]): [string, unknown] => [name, JSON.parse(value)],
  );
  return { ...slice.getInitialState(), ...Object.fromEntries(fields) };
}
