export type FareMode = 'min' | 'range' | 'any';

export interface RuleValues {
  fareMode: FareMode;
  minFare: number | null;
  maxFare: number | null;
  maxPickupMin: number | null;
}

export interface Rule extends RuleValues {
  /** ISO 8601; `null` until the driver first saves a rule. */
  updatedAt: string | null;
}

export const PICKUP_LIMIT_RANGE = { min: 1, max: 60 } as const;

/** Whether the rule has the fare values that its mode needs. An incomplete rule accepts nothing. */
export function isRuleComplete({ fareMode, minFare, maxFare }: RuleValues): boolean {
  switch (fareMode) {
    case 'any':
      return true;
    case 'min':
      return minFare !== null;
    case 'range':
      return minFare !== null && maxFare !== null;
  }
}
