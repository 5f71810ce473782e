import { InvalidSnapshotError } from '../parsing/InvalidSnapshotError';
import { parseSnapshot } from '../parsing/parseSnapshot';
import type { Capture } from './Capture';
import { inspectSnapshot, type SnapshotInspection } from './inspectSnapshot';
import { listNodeRows, type NodeRow } from './listNodeRows';

export interface CaptureInspection extends SnapshotInspection {
  nodeRows: NodeRow[];
}

/** Returns `null` if `nodeTreeJson` is not a valid snapshot. */
export function inspectCapture({ nodeTreeJson }: Capture): CaptureInspection | null {
  try {
    const snapshot = parseSnapshot(nodeTreeJson);
    return { ...inspectSnapshot(snapshot), nodeRows: listNodeRows(snapshot.windows) };
  } catch (error) {
    if (error instanceof InvalidSnapshotError) return null;
    throw error;
  }
}
