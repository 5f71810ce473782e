import type { Currency } from '../../money';
import { combineTokens, type Measure, type Term } from './combineTokens';
import { MINUTES_PER_SECOND, type Dimension, type Marker } from './quantityVocabulary';
import type { Token } from './tokenizeText';

export interface Quantity {
  dimension: Exclude<Dimension, 'scalar'>;
  /** In dinars or riyals, minutes, or kilometres. `NaN` if the wording is ambiguous. */
  value: number;
  currency: Currency | undefined;
  marker: Marker | null;
}

/** A marker that excludes a quantity outranks `pickup`, so that mixed wording causes no tap. */
export function findMarker(terms: (Term | Token)[], dimension: Dimension): Marker | null {
  const hasMarker = (marker: Marker): boolean =>
    terms.some(term => term.kind === 'marker' && term.marker === marker);
  if (dimension === 'money') {
    return hasMarker('non_fare') || terms.some(term => term.kind === 'plus') ? 'non_fare' : null;
  }
  if (hasMarker('trip')) return 'trip';
  return hasMarker('pickup') ? 'pickup' : null;
}

function isMeasure(term: Term | undefined): term is Measure {
  return term?.kind === 'measure';
}

function splitClauses(terms: Term[]): Term[][] {
  let clause: Term[] = [];
  const clauses = [clause];
  for (const term of terms) {
    if (term.kind === 'separator' || term.kind === 'conjunction' || term.kind === 'plus') {
      clause = [];
      clauses.push(clause);
    }
    clause.push(term);
  }
  return clauses;
}

/** `JOD 0.34/km` and `-2.50 JOD` are neither a fare nor a distance. */
function isRateOrDeduction(clause: Term[]): boolean {
  return (
    clause.some(term => isMeasure(term) && term.unit?.dimension === 'money') &&
    (clause[0]?.kind === 'dash' ||
      clause.some((term, index) => term.kind === 'per' && isMeasure(clause[index + 1])))
  );
}

function parseClause(clause: Term[]): Quantity[] {
  if (isRateOrDeduction(clause)) return [];
  const measures = clause.filter(isMeasure);
  // In `4.92 JOD 3.20`, the unpaired number may be the one that the unit belongs to.
  const isAmbiguous = measures.some(({ count, unit }) => count === null || unit === null);

  return measures.flatMap(({ count, unit }) => {
    if (count === null || unit === null || unit.dimension === 'scalar') return [];
    const marker = findMarker(clause, unit.dimension);
    const isDuration = unit.dimension === 'duration';
    const isCountdown = isDuration && unit.factor === MINUTES_PER_SECOND && marker !== 'pickup';
    if (isCountdown) return [];
    // `5+ min` has no upper bound.
    const isOpenEnded = isDuration && clause[0]?.kind === 'plus';
    // Rounding to six decimals removes the floating-point error of the unit conversion.
    const value = isAmbiguous || isOpenEnded ? NaN : Math.round(count * unit.factor * 1e6) / 1e6;
    return [{ dimension: unit.dimension, value, currency: unit.currency, marker }];
  });
}

/**
 * A quantity takes the marker of its own clause. Failing that, it takes another clause's
 * (`Trip: 18 min • 9.4 km`), unless that could be a second quantity's (`4 min • 18 min trip`).
 */
export function parseQuantities(tokens: Token[]): Quantity[] {
  const clauses = splitClauses(combineTokens(tokens));
  const quantities = clauses.flatMap(parseClause);
  if (clauses.length === 1) return quantities;
  return quantities.map(quantity =>
    quantity.marker !== null ||
    quantities.some(other => other !== quantity && other.dimension === quantity.dimension)
      ? quantity
      : { ...quantity, marker: findMarker(tokens, quantity.dimension) },
  );
}
