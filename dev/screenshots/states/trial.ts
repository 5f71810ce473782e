import type { ScreenState } from '../ScreenState';

export const trialStates: ScreenState[] = [];
