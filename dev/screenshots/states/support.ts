import type { ScreenState } from '../ScreenState';

export const supportStates: ScreenState[] = [];
