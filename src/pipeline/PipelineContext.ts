import type { AppStore, RootState } from '../redux/AppStore';
import { reportCrash } from '../redux/crashSlice';
import { observeStore } from '../redux/observeStore';
import type { CancelTimeout } from '../services/Clock';
import type { Services } from '../services/Services';

/**
 * What each background task receives. An uncaught error would end the process and the accessibility
 * service, so every entry point goes through one of these functions, which store a crash report.
 */
export interface PipelineContext {
  store: AppStore;
  services: Services;
  /** Wraps a listener. `callback` runs synchronously, and the result never throws or rejects. */
  catchErrors: <Arguments extends unknown[]>(
    callback: (...args: Arguments) => unknown,
  ) => (...args: Arguments) => void;
  scheduleTimeout: (callback: () => unknown, delayMs: number) => CancelTimeout;
  /** Calls `onChange` whenever the selected value changes. */
  observeChanges: <Value>(
    selectValue: (state: RootState) => Value,
    onChange: (value: Value, previousValue: Value) => unknown,
  ) => void;
  /** Calls `onValue` now, and whenever the selected value changes. */
  observeValue: <Value>(
    selectValue: (state: RootState) => Value,
    onValue: (value: Value) => unknown,
  ) => void;
}

export function createPipelineContext(store: AppStore, services: Services): PipelineContext {
  function reportError(error: unknown): void {
    void store.dispatch(reportCrash(error));
  }

  const catchErrors: PipelineContext['catchErrors'] =
    callback =>
    (...args) => {
      try {
        const result = callback(...args);
        if (result instanceof Promise) result.catch(reportError);
      } catch (error) {
        reportError(error);
      }
    };

  return {
    store,
    services,
    catchErrors,
    scheduleTimeout: (callback, delayMs) =>
      services.clock.scheduleTimeout(catchErrors(callback), delayMs),
    observeChanges: (selectValue, onChange) => {
      observeStore(store, selectValue, catchErrors(onChange));
    },
    observeValue: (selectValue, onValue) => {
      observeStore(store, selectValue, catchErrors(onValue));
      catchErrors(onValue)(selectValue(store.getState()));
    },
  };
}
