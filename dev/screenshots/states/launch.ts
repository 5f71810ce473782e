import type { ScreenState } from '../ScreenState';

export const launchStates: ScreenState[] = [];
