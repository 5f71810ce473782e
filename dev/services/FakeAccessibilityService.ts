import type { Source } from '../../src/domain/offer/Offer';
import type { ScreenSnapshot } from '../../src/domain/parsing/ScreenSnapshot';
import type { ServiceState } from '../../src/domain/status/Status';
import type {
  AccessibilityService,
  DriverApp,
  SnapshotEvent,
  TapRequest,
  TapResult,
} from '../../src/services/AccessibilityService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

/** Unlike the phone, it also delivers disallowed sources, so that the app's own check is tested. */
export class FakeAccessibilityService implements AccessibilityService {
  state: ServiceState = 'off';
  installedApps: DriverApp[] = [
    { source: 'A', label: '' },
    { source: 'B', label: '' },
  ];
  allowedSources: readonly Source[] = [];
  isPolling = false;
  /** The result of a tap on the latest snapshot. */
  tapResult: TapResult = { status: 'delivered', latencyMs: 24 };
  /** The delivered taps. */
  readonly taps: TapRequest[] = [];
  readonly tapEvents = new Emitter<TapRequest>();

  private readonly stateEvents = new Emitter<ServiceState>();
  private readonly snapshotEvents = new Emitter<SnapshotEvent>();
  private readonly latestSnapshots = new Map<Source, SnapshotEvent>();
  private snapshotCount = 0;

  getState(): Promise<ServiceState> {
    return Promise.resolve(this.state);
  }

  onStateChange(listener: (state: ServiceState) => void): Unsubscribe {
    return this.stateEvents.addListener(listener);
  }

  setAllowedSources(sources: readonly Source[]): void {
    this.allowedSources = sources;
  }

  onSnapshot(listener: (event: SnapshotEvent) => void): Unsubscribe {
    const unsubscribe = this.snapshotEvents.addListener(listener);
    this.requestSnapshot();
    return unsubscribe;
  }

  requestSnapshot(): void {
    [...this.latestSnapshots].forEach(([source, { json }]) => this.sendJson(source, json));
  }

  setPolling(isEnabled: boolean): void {
    this.isPolling = isEnabled;
  }

  tap(request: TapRequest): Promise<TapResult> {
    const isLatest = this.latestSnapshots.get(request.source)?.snapshotId === request.snapshotId;
    const result: TapResult = isLatest ? this.tapResult : { status: 'stale', latencyMs: 0 };
    if (result.status === 'delivered') {
      this.tapEvents.emit(request);
      this.taps.push(request);
    }
    return Promise.resolve(result);
  }

  getInstalledDriverApps(): Promise<DriverApp[]> {
    return Promise.resolve([...this.installedApps]);
  }

  setState(state: ServiceState): void {
    this.state = state;
    this.stateEvents.emit(state);
  }

  showScreen(snapshot: ScreenSnapshot): void {
    this.sendJson(snapshot.source, JSON.stringify(snapshot));
  }

  sendJson(source: Source, json: string): void {
    this.snapshotCount += 1;
    const event = { snapshotId: this.snapshotCount, json };
    this.latestSnapshots.set(source, event);
    this.snapshotEvents.emit(event);
  }
}
