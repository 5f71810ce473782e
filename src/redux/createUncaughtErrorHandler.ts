import { createCrashReport } from '../domain/crash/createCrashReport';
import { formatCrashReport } from '../domain/crash/formatCrashReport';
import type { Services } from '../services/Services';
import type { AppStore } from './AppStore';
import { reportCrash } from './crashSlice';

const WRITE_TIMEOUT_MS = 1000;

type ErrorHandler = (error: unknown, isFatal?: boolean) => void;

interface UncaughtErrorOptions {
  /** React Native's own handler, which ends the process after a fatal error. */
  defaultHandler: ErrorHandler;
  /** Android logs a crash's message and can upload it, and a message can contain screen text. */
  shouldRedact: boolean;
}

/** Creates a global error handler that stores a crash report before it calls `defaultHandler`. */
export function createUncaughtErrorHandler(
  store: AppStore,
  { clock, device }: Services,
  { defaultHandler, shouldRedact }: UncaughtErrorOptions,
): ErrorHandler {
  function redactError(error: unknown): Error {
    return new Error(formatCrashReport(createCrashReport(error, device.getAppVersion())));
  }

  return (error, isFatal) => {
    const timeout = new Promise<void>(resolve => clock.scheduleTimeout(resolve, WRITE_TIMEOUT_MS));
    void Promise.race([store.dispatch(reportCrash(error)), timeout]).finally(() =>
      defaultHandler(shouldRedact ? redactError(error) : error, isFatal),
    );
  };
}
