import type { Source } from '../domain/offer/Offer';
import type { NodePath, NodeText } from '../domain/parsing/ScreenSnapshot';
import type { ServiceState } from '../domain/status/Status';
import type { Unsubscribe } from './Unsubscribe';

export interface SnapshotEvent {
  snapshotId: number;
  /** A serialised `ScreenSnapshot`. */
  json: string;
}

export interface TapRequest {
  source: Source;
  snapshotId: number;
  nodePath: NodePath;
  /** The nodes that the decision was based on. The tap is `stale` if one has another text now. */
  expectedTexts: NodeText[];
}

export interface TapResult {
  /**
   * `stale`: nothing was clicked, because the screen changed or a Pause action is not yet applied.
   * A newer snapshot of the source has been sent or follows, even if its content is the same.
   */
  status: 'delivered' | 'refused' | 'stale';
  /** Milliseconds since the accessibility event that caused the snapshot. */
  latencyMs: number;
}

export interface DriverApp {
  source: Source;
  label: string;
}

export interface AccessibilityService {
  getState(): Promise<ServiceState>;
  onStateChange(listener: (state: ServiceState) => void): Unsubscribe;
  /** No screen is read until this names its source. */
  setAllowedSources(sources: readonly Source[]): void;
  /** Sends the current screen after subscription, then each changed snapshot. */
  onSnapshot(listener: (event: SnapshotEvent) => void): Unsubscribe;
  /** Sends the next readable screen even if it is unchanged. */
  requestSnapshot(): void;
  /** Polling detects an overlay that closes without an accessibility event. */
  setPolling(isEnabled: boolean): void;
  tap(request: TapRequest): Promise<TapResult>;
  getInstalledDriverApps(): Promise<DriverApp[]>;
}
