import type { ScreenState } from '../ScreenState';

export const welcomeStates: ScreenState[] = [];
