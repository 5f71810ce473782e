import type { ScreenState } from '../ScreenState';

export const setupStates: ScreenState[] = [];
