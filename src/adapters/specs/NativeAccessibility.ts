import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen cannot follow imports, so each spec declares its own types.
type Source = 'A' | 'B';
type NodeText = { nodePath: number[]; text: string };
type TapResult = { status: 'delivered' | 'refused' | 'stale'; latencyMs: number };
type DriverApp = { source: Source; label: string };

export interface Spec extends TurboModule {
  getState(): Promise<'off' | 'running' | 'disconnected'>;
  setAllowedSources(sources: readonly string[]): void;
  /** No screen is read, and no `LaqtaSnapshot` event is sent, while `isSubscribed` is false. */
  setSubscribed(isSubscribed: boolean): void;
  requestSnapshot(): void;
  setPolling(isEnabled: boolean): void;
  tap(
    source: Source,
    snapshotId: number,
    nodePath: number[],
    expectedTexts: NodeText[],
  ): Promise<TapResult>;
  getInstalledDriverApps(): Promise<DriverApp[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LaqtaAccessibility');
