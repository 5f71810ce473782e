const MAX_FRAME_COUNT = 12;
const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;
/** Captures the file name and the `line:column` of a Hermes or V8 stack frame. */
const STACK_FRAME = /^\s*at .*?([\w.-]+\.(?:bundle|[jt]sx?))\S*?:(\d+:\d+)\)?$/;

/** An allowlist. It has no message and no state, because either can contain screen text. */
export interface CrashReport {
  errorName: string;
  /** `file:line:column`, innermost first. */
  frameLocations: string[];
  appVersion: string;
}

function listFrameLocations({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines could otherwise pass for frames.
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap(line => STACK_FRAME.exec(line)?.slice(1).join(':') ?? [])
    .slice(0, MAX_FRAME_COUNT);
}

export function createCrashReport(error: unknown, appVersion: string): CrashReport {
  if (!(error instanceof Error)) return { errorName: 'NonError', frameLocations: [], appVersion };
  return {
    errorName: ERROR_NAME.test(error.name) ? error.name : 'Error',
    frameLocations: listFrameLocations(error),
    appVersion,
  };
}
