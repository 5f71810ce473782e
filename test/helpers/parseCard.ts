import { createButton, createGroup } from '../../dev/screens/nodes';
import type { Currency } from '../../src/domain/money';
import type { OfferScreen } from '../../src/domain/parsing/ParsedScreen';
import { parseScreen } from '../../src/domain/parsing/parseScreen';
import type { ScreenNode } from '../../src/domain/parsing/ScreenSnapshot';

export function parseWindow(window: ScreenNode, currency: Currency = 'JOD') {
  return parseScreen({ source: 'A', windows: [window] }, currency);
}

export function parseOfferWindow(window: ScreenNode, currency?: Currency): OfferScreen {
  const screen = parseWindow(window, currency);
  if (screen.kind !== 'offer') throw new Error(`Expected an offer screen, but kind=${screen.kind}`);
  return screen;
}

/** The fields of a card that consists of `children` and an Accept button. */
export function parseCardFields(children: (ScreenNode | string)[], currency?: Currency) {
  return parseOfferWindow(createGroup(...children, createButton('Accept')), currency).fields;
}
