import type { Locator, Page } from '@playwright/test';

/** The panel beside the app. Its controls are addressed by their visible labels. */
export class PreviewPanel {
  readonly root: Locator;
  readonly offerCard: Locator;
  /** `Not tapped`, `Tapped`, `Tapped, ride assigned`, `Tapped, ride gone` or `Expired`. */
  readonly offerState: Locator;
  readonly statusNotification: Locator;
  /** Newest first. */
  readonly rideNotifications: Locator;
  readonly alertNotifications: Locator;
  readonly spokenText: Locator;
  /** Shown while a system screen is open, with `Turn on and return` and `Return unchanged`. */
  readonly systemSettings: Locator;

  constructor(private readonly page: Page) {
    this.root = page.getByRole('complementary', { name: 'Preview panel' });
    this.offerCard = this.root.getByRole('article', { name: 'Offer card' });
    this.offerState = this.offerCard.getByRole('status');
    this.statusNotification = this.root.getByRole('article', { name: 'Status notification' });
    this.rideNotifications = this.root.getByRole('article', { name: 'Ride notification' });
    this.alertNotifications = this.root.getByRole('article', { name: 'Alert notification' });
    this.spokenText = this.root.getByRole('blockquote');
    this.systemSettings = this.root.getByRole('region', { name: 'System settings' });
  }

  pressButton(name: string): Promise<void> {
    return this.root.getByRole('button', { name, exact: true }).click();
  }

  setSwitch(name: string, isOn: boolean): Promise<void> {
    return this.root.getByRole('switch', { name, exact: true }).setChecked(isOn);
  }

  async selectOption(name: string, label: string): Promise<void> {
    await this.root.getByRole('combobox', { name, exact: true }).selectOption({ label });
  }

  sendOffer(kind: 'Matching' | 'Cheap' | 'Far' | 'Unreadable'): Promise<void> {
    return this.pressButton(kind);
  }

  loadDemoDriver(): Promise<void> {
    return this.replacePhone('Load demo driver');
  }

  /** Gives a new phone with a new device ID, and the same store account. */
  resetPhone(): Promise<void> {
    return this.replacePhone('Reset to fresh install');
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilReady();
  }

  waitUntilReady(): Promise<void> {
    return this.root.getByRole('heading', { name: 'Laqta preview' }).waitFor();
  }

  private async replacePhone(buttonName: string): Promise<void> {
    await Promise.all([this.page.waitForEvent('load'), this.pressButton(buttonName)]);
    await this.waitUntilReady();
  }
}
