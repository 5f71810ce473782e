import { installDemoDriver } from '../../demo/installDemoDriver';
import type { FakeServices } from '../../services/createFakeServices';
import { createNewPhone } from './createNewPhone';
import { FakeDriverApp } from './FakeDriverApp';
import { FakeSystemSettings } from './FakeSystemSettings';
import { fromPhoneState, toPhoneState, type PhoneState } from './PhoneState';

const STORAGE_KEY = 'laqta-preview-phone';
const TICK_INTERVAL_MS = 50;

/** The stand-ins as one phone in the browser. A page reload restarts the app on the same phone. */
export class PreviewPhone {
  readonly services: FakeServices;
  readonly driverApps: { A: FakeDriverApp; B: FakeDriverApp };
  readonly systemSettings: FakeSystemSettings;
  /** The real time up to which the clock has advanced. */
  private tickTime = Date.now();
  private replacementState: PhoneState | null = null;

  constructor() {
    const json = localStorage.getItem(STORAGE_KEY);
    this.services = json
      ? fromPhoneState(JSON.parse(json) as PhoneState, this.tickTime)
      : createNewPhone();
    this.driverApps = {
      A: new FakeDriverApp('A', this.services),
      B: new FakeDriverApp('B', this.services),
    };
    this.systemSettings = new FakeSystemSettings(this.services);
    setInterval(() => this.advanceClock(), TICK_INTERVAL_MS);
    window.addEventListener('pagehide', () => this.saveState());
  }

  resetToFreshInstall(): void {
    this.replacePhone(createNewPhone(this.services));
  }

  async loadDemoDriver(): Promise<void> {
    const services = createNewPhone(this.services);
    await installDemoDriver(services);
    this.replacePhone(services);
  }

  private replacePhone(services: FakeServices): void {
    this.replacementState = toPhoneState(services, services.clock.readTime().wallTime);
    window.parent.location.reload();
  }

  private saveState(): void {
    const state = this.replacementState ?? toPhoneState(this.services, this.tickTime);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  private advanceClock(): void {
    const previousTickTime = this.tickTime;
    this.tickTime = Date.now();
    void this.services.clock.advanceTime(this.tickTime - previousTickTime);
  }
}
