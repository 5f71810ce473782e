import type { Unit } from './quantityVocabulary';
import type { Token } from './tokenizeText';

/** A number with its unit. Either is `null` if the text lacks it. */
export interface Measure {
  kind: 'measure';
  count: number | null;
  unit: Unit | null;
}

export type Term = Measure | Exclude<Token, { kind: 'number' | 'unit' }>;

type MergeMeasures = (left: Measure, right: Measure) => Measure | null;

function canPrecedeNumber(unit: Unit | null): boolean {
  return unit?.dimension === 'money' || unit?.dimension === 'scalar';
}

/** Pairs each number with the currency before it, else with the unit after it. */
function bindUnits(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  for (const token of tokens) {
    const lastTerm = terms.at(-1);
    const measure = lastTerm?.kind === 'measure' ? lastTerm : undefined;
    if (token.kind === 'number') {
      if (measure?.count === null && canPrecedeNumber(measure.unit)) measure.count = token.value;
      else terms.push({ kind: 'measure', count: token.value, unit: null });
    } else if (token.kind === 'unit') {
      if (measure?.unit === null) measure.unit = token.unit;
      else
        terms.push({ kind: 'measure', count: token.unit.impliedCount ?? null, unit: token.unit });
    } else {
      terms.push(token);
    }
  }
  return terms;
}

/** `1 hr 5 min`, or `3 دنانير و45 قرش`. */
function mergeSum(left: Measure, right: Measure): Measure | null {
  if (left.count === null || right.count === null || !left.unit || !right.unit) return null;
  const isSubunit =
    left.unit.dimension === right.unit.dimension &&
    left.unit.currency === right.unit.currency &&
    left.unit.factor > right.unit.factor;
  if (!isSubunit) return null;
  return { ...left, count: left.count + (right.count * right.unit.factor) / left.unit.factor };
}

/** An estimate gives the bound that is worse for the driver: the lower fare, the longer time. */
function mergeRange(left: Measure, right: Measure): Measure | null {
  const leftUnit = left.unit ?? right.unit;
  const rightUnit = right.unit ?? left.unit;
  if (left.count === null || right.count === null || !leftUnit || !rightUnit) return null;
  if (leftUnit.dimension !== rightUnit.dimension || leftUnit.currency !== rightUnit.currency) {
    return null;
  }
  const selectBound = leftUnit.dimension === 'money' ? Math.min : Math.max;
  const count = selectBound((left.count * leftUnit.factor) / rightUnit.factor, right.count);
  return { kind: 'measure', count, unit: rightUnit };
}

/** Merges two measures that `connector` joins; with `null`, two that are adjacent. */
function mergeTerms(terms: Term[], connector: Term['kind'] | null, merge: MergeMeasures): Term[] {
  const mergedTerms: Term[] = [];
  const leftOffset = connector ? -2 : -1;
  for (const term of terms) {
    const left = mergedTerms.at(leftOffset);
    const isJoined = !connector || mergedTerms.at(-1)?.kind === connector;
    const measure =
      isJoined && left?.kind === 'measure' && term.kind === 'measure' ? merge(left, term) : null;
    if (measure) mergedTerms.splice(leftOffset);
    mergedTerms.push(measure ?? term);
  }
  return mergedTerms;
}

/** Replaces the numbers and units among `tokens` with measures. */
export function combineTokens(tokens: Token[]): Term[] {
  const adjacentSums = mergeTerms(bindUnits(tokens), null, mergeSum);
  const sums = mergeTerms(adjacentSums, 'conjunction', mergeSum);
  return mergeTerms(sums, 'dash', mergeRange);
}
