import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rule, RuleValues } from '../domain/rule/Rule';
import { toIsoString } from '../domain/time';
import type { AppThunk } from './AppStore';
import { changeCountry } from './sharedActions';

/** Incomplete, so nothing is accepted until the driver sets a fare. */
const DEFAULT_RULE: Rule = {
  fareMode: 'min',
  minFare: null,
  maxFare: null,
  maxPickupMin: null,
  updatedAt: null,
};

export const ruleSlice = createSlice({
  name: 'rule',
  initialState: DEFAULT_RULE,
  reducers: {
    setRule: (_state, { payload }: PayloadAction<Rule>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(changeCountry, ({ maxPickupMin }) => ({ ...DEFAULT_RULE, maxPickupMin }));
  },
});

export function saveRule(values: RuleValues): AppThunk {
  return (dispatch, _getState, { services }) => {
    const updatedAt = toIsoString(services.clock.readTime().wallTime);
    dispatch(ruleSlice.actions.setRule({ ...values, updatedAt }));
  };
}
