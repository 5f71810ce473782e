import type { ScreenState } from '../ScreenState';

export const statisticsStates: ScreenState[] = [];
