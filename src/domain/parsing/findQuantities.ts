import { CURRENCIES, roundAmount, type Currency } from '../money';
import type { Phrase } from './readPhrases';
import type { Quantity } from './wording/parseQuantities';

export interface QuantityMatch {
  value: number;
  /** The phrases that show the value. */
  phrases: Phrase[];
}

type QuantityPredicate = (quantity: Quantity) => boolean;

function isFareCandidate({ dimension, marker }: Quantity): boolean {
  return dimension === 'money' && marker !== 'non_fare';
}

function isPickupTimeCandidate({ dimension, marker }: Quantity): boolean {
  return dimension === 'duration' && marker !== 'trip';
}

function isDistance({ dimension, value }: Quantity): boolean {
  return dimension === 'distance' && !Number.isNaN(value);
}

function hasQuantity(phrases: Phrase[], predicate: QuantityPredicate): boolean {
  return phrases.some(({ wording }) => wording.quantities.some(predicate));
}

/** Returns `null` unless all candidates have the same, unambiguous value. */
function findUniqueQuantity(card: Phrase[], isCandidate: QuantityPredicate): QuantityMatch | null {
  const phrases = card.filter(({ wording }) => wording.quantities.some(isCandidate));
  const candidates = phrases.flatMap(({ wording }) => wording.quantities.filter(isCandidate));
  const value = candidates[0]?.value ?? NaN;
  const isUnique = !Number.isNaN(value) && candidates.every(other => other.value === value);
  return isUnique ? { value, phrases } : null;
}

export function hasDurationOrDistance(phrases: Phrase[]): boolean {
  return hasQuantity(phrases, ({ dimension }) => dimension !== 'money');
}

export function hasFareOrPickupTime(phrases: Phrase[]): boolean {
  return hasQuantity(phrases, isFareCandidate) || hasQuantity(phrases, isPickupTimeCandidate);
}

export function findFare(card: Phrase[], currency: Currency): QuantityMatch | null {
  const match = findUniqueQuantity(card, isFareCandidate);
  if (!match) return null;
  const value = roundAmount(match.value, currency);
  const hasOtherCurrency = hasQuantity(
    match.phrases,
    quantity => isFareCandidate(quantity) && quantity.currency !== currency,
  );
  const isValid = !hasOtherCurrency && value > 0 && value <= CURRENCIES[currency].fareLimit;
  return isValid ? { value, phrases: match.phrases } : null;
}

export function findPickupTime(card: Phrase[]): QuantityMatch | null {
  return findUniqueQuantity(card, isPickupTimeCandidate);
}

/** The card's only distance, else the one to the pickup. */
export function findDistance(card: Phrase[]): QuantityMatch | null {
  return (
    findUniqueQuantity(card, isDistance) ??
    findUniqueQuantity(card, quantity => isDistance(quantity) && quantity.marker !== 'trip') ??
    findUniqueQuantity(card, quantity => isDistance(quantity) && quantity.marker === 'pickup') ??
    findUniqueQuantity(findPickupTime(card)?.phrases ?? [], isDistance)
  );
}
