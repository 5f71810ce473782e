import type { Source } from '../../../src/domain/offer/Offer';
import type { ScreenSnapshot } from '../../../src/domain/parsing/ScreenSnapshot';
import type { CancelTimeout } from '../../../src/services/Clock';
import {
  createIdleScreen,
  createOfferScreen,
  createUnavailableScreen,
  type OfferScreenOptions,
} from '../../screens/offerScreens';
import type { FakeServices } from '../../services/createFakeServices';

const OFFER_TIMEOUT_MS = 15_000;
const TAP_RESPONSE_DELAY_MS = 600;

export type TapResponse = 'assign' | 'unavailable' | 'ignore';
export type CardState = 'open' | 'tapped' | 'assigned' | 'unavailable' | 'expired';

export interface OfferCard {
  offer: OfferScreenOptions;
  state: CardState;
}

/** A driver app that shows one offer at a time and responds to a tap. */
export class FakeDriverApp {
  tapResponse: TapResponse = 'assign';
  /** The latest offer, which stays here after it has left the screen. */
  card: OfferCard | null = null;
  private screen: ScreenSnapshot;
  private cancelClosing: CancelTimeout | undefined;

  constructor(
    readonly source: Source,
    private readonly services: Pick<FakeServices, 'accessibility' | 'clock'>,
  ) {
    this.screen = createIdleScreen(source);
    this.showScreen(this.screen);
    services.accessibility.onStateChange(() => this.showScreen(this.screen));
    services.accessibility.tapEvents.addListener(request => {
      if (request.source === source) this.receiveTap();
    });
  }

  showOffer(values: Omit<OfferScreenOptions, 'source'>): void {
    const card: OfferCard = { offer: { ...values, source: this.source }, state: 'open' };
    this.card = card;
    this.scheduleClosing(card, 'expired', OFFER_TIMEOUT_MS);
    this.showScreen(createOfferScreen(card.offer));
  }

  private receiveTap(): void {
    if (this.card?.state !== 'open') return;
    this.card.state = 'tapped';
    if (this.tapResponse === 'ignore') return;
    const finalState = this.tapResponse === 'assign' ? 'assigned' : 'unavailable';
    this.scheduleClosing(this.card, finalState, TAP_RESPONSE_DELAY_MS);
  }

  private scheduleClosing(card: OfferCard, finalState: CardState, delayMs: number): void {
    const createScreen = finalState === 'unavailable' ? createUnavailableScreen : createIdleScreen;
    this.cancelClosing?.();
    this.cancelClosing = this.services.clock.scheduleTimeout(() => {
      card.state = finalState;
      this.showScreen(createScreen(this.source));
    }, delayMs);
  }

  private showScreen(screen: ScreenSnapshot): void {
    const { accessibility } = this.services;
    this.screen = screen;
    if (accessibility.state === 'running') accessibility.showScreen(screen);
  }
}
