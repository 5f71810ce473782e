import { InvalidSnapshotError } from './InvalidSnapshotError';
import type { ScreenSnapshot } from './ScreenSnapshot';

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The engine's own message quotes the input.
    throw new InvalidSnapshotError(`snapshot with length=${json.length} is not valid JSON`);
  }
}

/** Validates the top level only. `collectTexts` validates each node as it traverses the tree. */
export function parseSnapshot(json: string): ScreenSnapshot {
  const { source, windows } = (parseJson(json) ?? {}) as Partial<ScreenSnapshot>;
  if (source !== 'A' && source !== 'B') {
    throw new InvalidSnapshotError("snapshot.source is not 'A' or 'B'");
  }
  if (!Array.isArray(windows)) {
    throw new InvalidSnapshotError('snapshot.windows is not an array');
  }
  return { source, windows };
}
