import type { CrashReport } from './createCrashReport';

/** The driver reads and sends the same text, so both come from this function. */
export function formatCrashReport({ errorName, frameLocations, appVersion }: CrashReport): string {
  const frames = frameLocations.map(location => `at ${location}`);
  return [`${errorName} (Laqta ${appVersion})`, ...frames].join('\n');
}
